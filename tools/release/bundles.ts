import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { sum } from 'simple-statistics';
import * as v from 'valibot';

export const PLATFORMS = ['android', 'ios', 'web'] as const;
type Platform = (typeof PLATFORMS)[number];

const SourceMap = v.object({ sources: v.array(v.string()) });
const Metadata = v.object({
  fileMetadata: v.object({
    android: v.object({ bundle: v.string(), assets: v.array(v.object({ path: v.string() })) }),
  }),
});

export function parseJsonFile<Schema extends v.GenericSchema>(
  schema: Schema,
  ...file: string[]
): v.InferOutput<Schema> {
  return v.parse(schema, JSON.parse(readFileSync(path.join(...file), 'utf8')));
}

/** Writes every platform's production bundle and source map, and returns their folder. */
export function exportBundles(): string {
  const folder = 'build/bundles';
  const options = ['--platform', 'all', '--source-maps', '--output-dir', folder];
  // Hermes ships no compiler for Arm Linux.
  if (process.platform === 'linux' && process.arch === 'arm64') options.push('--no-bytecode');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return folder;
}

/** The files in a bundle, as `/src/...` and `/node_modules/...`. Maps of bytecode leave JSON files out. */
export function sourcesOf(folder: string, platform: Platform): string[] {
  const scripts = path.join(folder, '_expo/static/js', platform);
  const sources = readdirSync(scripts)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => parseJsonFile(SourceMap, scripts, name).sources);
  if (!sources.includes('/index.ts')) throw new Error(`No source map in ${scripts} lists /index.ts.`);
  return sources;
}

export function androidSizeOf(folder: string): { codeBytes: number; assetBytes: number } {
  const { bundle, assets } = parseJsonFile(Metadata, folder, 'metadata.json').fileMetadata.android;
  const bytesOf = (file: string): number => statSync(path.join(folder, file)).size;
  return { codeBytes: bytesOf(bundle), assetBytes: sum(assets.map((asset) => bytesOf(asset.path))) };
}
