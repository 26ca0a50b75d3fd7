import { packagesOf } from '../licences/packages';
import { androidSizeOf, PLATFORMS, sourcesOf } from './bundles';

const ANDROID_LIMIT_BYTES = 14_000_000;
const NEVER_SHIPPED = [
  /^\/(dev|test|tools|e2e|bench)\//,
  /^\/src\/.*\.test\.tsx?$/,
  /\/node_modules\/(chess\.js|chessops)\//,
];

export const megabytes = (bytes: number): string => `${(bytes / 1_000_000).toFixed(2)} MB`;

/** Why an export must not be released. `credited` names the packages on the Licences screen. */
export function faultsOf(folder: string, credited: readonly string[]): string[] {
  const faults = PLATFORMS.flatMap((platform) => {
    const sources = sourcesOf(folder, platform);
    const strays = sources.filter((source) => NEVER_SHIPPED.some((pattern) => pattern.test(source)));
    if (strays.length > 0) return strays.map((source) => `The ${platform} bundle holds ${source}.`);
    return packagesOf(sources)
      .filter(({ name }) => !credited.includes(name))
      .map(({ name }) => `The ${platform} bundle holds ${name} without its licence: run "npm run licences".`);
  });
  const { codeBytes, assetBytes } = androidSizeOf(folder);
  if (codeBytes + assetBytes >= ANDROID_LIMIT_BYTES) {
    faults.push(`The android bundle and its assets must stay under ${megabytes(ANDROID_LIMIT_BYTES)}.`);
  }
  return faults;
}
