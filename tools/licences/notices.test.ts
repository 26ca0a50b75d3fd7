import { statSync } from 'node:fs';

import shipped from '../../assets/licences.json';
import { EMBEDDED } from './embedded';
import { mergeNotices, noticeOf } from './notices';
import { packagesOf } from './packages';

test('finds each bundled package once, nested and scoped ones too', () => {
  const sources = [
    '/src/App.tsx',
    '/node_modules/a/x.js',
    '/node_modules/a/lib/y.js',
    '/node_modules/a/node_modules/@b/c/z.js',
  ];
  expect(packagesOf(sources)).toEqual([
    { name: 'a', folder: 'node_modules/a' },
    { name: '@b/c', folder: 'node_modules/a/node_modules/@b/c' },
  ]);
});

test('merges texts that differ only in layout, and keeps copyright holders apart', () => {
  const merged = mergeNotices([
    { licence: 'MIT', text: 'MIT License\r\n\r\nCopyright A\r\n\r\nUse it\r\nfreely.\r\n', packages: ['c'] },
    { licence: 'MIT', text: 'Copyright B\n\nUse it freely.', packages: ['b'] },
    { licence: 'MIT', text: 'Copyright A\n\n  Use\n  it freely.', packages: ['a', 'c'] },
  ]);
  expect(merged).toEqual([
    { licence: 'MIT', text: 'Copyright A\n\nUse it freely.', packages: ['a', 'c'] },
    { licence: 'MIT', text: 'Copyright B\n\nUse it freely.', packages: ['b'] },
  ]);
});

test('refuses a package with no licence file', () => {
  expect(() => noticeOf({ name: 'unknown', folder: 'assets/sounds' })).toThrow('holds no licence file');
});

describe('the list on the Licences screen', () => {
  test.each(['Space Grotesk', 'JetBrains Mono'])('holds the font licence of %s', (font) => {
    const notice = shipped.find(({ text }) => text.includes(`The ${font} Project Authors`));
    expect(notice?.text).toContain('SIL OPEN FONT LICENSE');
  });

  test('holds every library that ships inside another', () => {
    const named = (notices) => notices.flatMap(({ packages }) => packages);
    expect(named(shipped)).toEqual(expect.arrayContaining(named(EMBEDDED)));
  });

  test('holds only permissive licences', () => {
    const permissive = /^(MIT|ISC|0BSD|NCSA|dtoa|BSD-[23]-Clause|Apache-2\.0|MIT AND OFL-1\.1)$/;
    expect(shipped.filter(({ licence }) => !permissive.test(licence))).toEqual([]);
  });

  test('is under 150 KB', () => {
    expect(statSync('assets/licences.json').size).toBeLessThan(150_000);
  });
});
