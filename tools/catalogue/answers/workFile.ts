import { appendFileSync, existsSync, mkdirSync, readFileSync, truncateSync } from 'node:fs';
import { dirname } from 'node:path';
import type { Score } from './score';

/** For each of the solver's turns, the reply to each wrong move and its score. Moves are in UCI. */
export type Findings = Record<string, [reply: string, score: Score]>[];

/** The findings so far, by the content id of their puzzle. A last line that a kill cut short is dropped. */
export function openWorkFile(path: string): Map<string, Findings> {
  mkdirSync(dirname(path), { recursive: true });
  if (!existsSync(path)) return new Map();
  truncateSync(path, readFileSync(path).lastIndexOf('\n') + 1);
  const lines = readFileSync(path, 'utf8').split('\n').slice(0, -1);
  return new Map(lines.map((line) => JSON.parse(line)));
}

export function appendFindings(path: string, key: string, findings: Findings): void {
  appendFileSync(path, `${JSON.stringify([key, findings])}\n`);
}
