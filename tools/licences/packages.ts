import { execFileSync } from 'node:child_process';
import path from 'node:path';
import * as v from 'valibot';

export interface Package {
  name: string;
  folder: string;
}

const INNERMOST_PACKAGE = /^\/(.*node_modules\/((?:@[^/]+\/)?[^/]+))\//;
const LinkedModules = v.record(v.string(), v.object({ path: v.string() }));

/** The packages that a bundle's sources come from. */
export function packagesOf(sources: readonly string[]): Package[] {
  const byFolder = new Map<string, Package>();
  for (const source of sources) {
    const [, folder, name] = INNERMOST_PACKAGE.exec(source) ?? [];
    if (folder) byFolder.set(folder, { name, folder });
  }
  return [...byFolder.values()];
}

/** Expo modules whose native code is built into the app, whether or not any script imports them. */
export function linkedPackages(): Package[] {
  return ['android', 'apple'].flatMap((platform) => {
    const search = [require.resolve('expo/bin/autolinking'), 'search', '--platform', platform, '--json'];
    const found = v.parse(
      LinkedModules,
      JSON.parse(execFileSync(process.execPath, search, { encoding: 'utf8' })),
    );
    return Object.entries(found).map(([name, linked]) => ({ name, folder: path.relative('.', linked.path) }));
  });
}
