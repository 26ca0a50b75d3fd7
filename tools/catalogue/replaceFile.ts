import { renameSync, writeFileSync } from 'node:fs';

/** By renaming a draft, so that a kill or a full disk leaves the old file whole. */
export function replaceFile(path: string, content: string | Uint8Array): void {
  const draft = `${path}.draft`;
  writeFileSync(draft, content);
  renameSync(draft, path);
}
