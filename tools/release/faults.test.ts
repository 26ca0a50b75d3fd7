import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PLATFORMS } from './bundles';
import { faultsOf } from './faults';

const APP = [
  '/index.ts',
  '/src/features/tests/TestsScreen.tsx',
  '/node_modules/react/dev/index.js',
  '\0polyfill',
];
let folder: string;

function write(file: string, content: string | Buffer) {
  mkdirSync(path.dirname(path.join(folder, file)), { recursive: true });
  writeFileSync(path.join(folder, file), content);
}

const writeMap = (platform: string, sources: string[]) =>
  write(`_expo/static/js/${platform}/index.map`, JSON.stringify({ sources }));
const faults = () => faultsOf(folder, ['react']);

beforeEach(() => {
  folder = mkdtempSync(path.join(tmpdir(), 'remate-bundles-'));
  for (const platform of PLATFORMS) writeMap(platform, APP);
  write(
    'metadata.json',
    JSON.stringify({ fileMetadata: { android: { bundle: 'code', assets: [{ path: 'font' }] } } }),
  );
  write('code', Buffer.alloc(1000));
  write('font', Buffer.alloc(1000));
});

afterEach(() => rmSync(folder, { recursive: true }));

test('passes bundles that hold only the app', () => {
  expect(faults()).toEqual([]);
});

test.each([
  ['android', '/dev/demoProfiles.ts'],
  ['ios', '/test/fakes/memoryStorage.ts'],
  ['web', '/tools/catalogue/data/weights.json'],
  ['ios', '/src/chess/notation.test.ts'],
  ['android', '/node_modules/chess.js/dist/chess.js'],
  ['ios', '/node_modules/other/node_modules/chessops/index.js'],
])('fails when the %s bundle holds %s', (platform, stray) => {
  writeMap(platform, [...APP, stray]);
  expect(faults()).toEqual([`The ${platform} bundle holds ${stray}.`]);
});

test('fails when a package ships without its licence', () => {
  writeMap('ios', [...APP, '/node_modules/react/node_modules/@scope/inner/index.js']);
  expect(faults()).toEqual([expect.stringContaining('@scope/inner without its licence')]);
});

test('fails from 14 MB, counting the assets', () => {
  write('code', Buffer.alloc(13_998_999));
  expect(faults()).toEqual([]);
  write('font', Buffer.alloc(1001));
  expect(faults()).toEqual([expect.stringContaining('under 14.00 MB')]);
});

test('refuses a map whose paths it would not recognise', () => {
  writeMap('android', ['/home/remate/index.ts', '/home/remate/dev/demoProfiles.ts']);
  expect(faults).toThrow('lists /index.ts');
});
