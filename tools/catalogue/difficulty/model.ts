import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { replaceFile } from '../replaceFile';
import type { ForestRecord } from './forest';

export const MODEL_PATH = resolve(__dirname, '../data/model.json.gz');

/** Three forests, each of which feeds the next. */
export interface Model {
  /** From a move's looks to the log-odds that it is right. */
  readonly instinct: ForestRecord;
  /** From one of the solver's turns to the rating of a puzzle that holds it. */
  readonly turn: ForestRecord;
  /** From all the turns to the puzzle's rating. */
  readonly puzzle: ForestRecord;
}

export function readModel(path: string): Model {
  return JSON.parse(gunzipSync(readFileSync(path)).toString());
}

export function writeModel(path: string, model: Model): void {
  replaceFile(path, gzipSync(JSON.stringify(model)));
}
