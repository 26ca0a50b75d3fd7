import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Gives a function that saves a file, for as long as the test file runs, and returns its path. */
export function scratchFiles() {
  const folder = mkdtempSync(join(tmpdir(), 'remate-test-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  return (name: string, content: string | Buffer) => {
    const path = join(folder, name);
    writeFileSync(path, content);
    return path;
  };
}
