import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import { CsvError, parse } from 'csv-parse/sync';
import { parseLine } from '../../src/chess/line';
import { csvField } from './csvField';
import { errorAt } from './errors';
import type { PuzzleLine } from './puzzleLine';
import { replaceFile } from './replaceFile';

/** A proved puzzle. It is rated when the bundle is built, so that a better model only regroups the pool. */
export interface PoolEntry extends PuzzleLine {
  /** An imported puzzle keeps its id and its human rating. */
  readonly lichess?: { readonly id: string; readonly rating: number };
}

function parseEntry([fen, moveList = '', id, rating]: string[]): PoolEntry {
  const moves = moveList.split(' ');
  parseLine(fen, moves);
  if (!id) return { fen, moves };
  if (!/^\d+$/.test(rating)) throw new Error('The rating is not a whole number');
  return { fen, moves, lichess: { id, rating: Number(rating) } };
}

/** The pool is a CSV file with no header: `fen,moves` or `fen,moves,id,rating`. */
export function readPool(path: string): PoolEntry[] {
  const entries: PoolEntry[] = [];
  const text = readFileSync(path);
  let line = 0;
  try {
    parse(text, {
      bom: true,
      recordDelimiter: ['\r\n', '\n'],
      relaxColumnCount: true,
      skipEmptyLines: true,
      onRecord: (fields, { lines }) => {
        line = lines;
        entries.push(parseEntry(fields));
        return null;
      },
    });
  } catch (error) {
    throw errorAt(path, error instanceof CsvError ? error.lines : line, error);
  }
  return entries;
}

function formatEntry({ fen, moves, lichess }: PoolEntry): string {
  const origin = lichess ? `,${csvField(lichess.id)},${lichess.rating}` : '';
  return `${fen},${moves.join(' ')}${origin}\n`;
}

function textOf(path: string): string {
  return existsSync(path) ? readFileSync(path, 'utf8') : '';
}

/** An editor may have left the last row without its line break. */
function rowsAfter(text: string, entries: readonly PoolEntry[]): string {
  return (text.slice(-1).trim() ? '\n' : '') + entries.map(formatEntry).join('');
}

/** Makes the file if need be. One write, so that a miner that is killed leaves whole rows. */
export function appendToPool(path: string, entries: readonly PoolEntry[]): void {
  appendFileSync(path, rowsAfter(textOf(path), entries));
}

/** For thousands of rows, which are too many to trust to one append. */
export function appendAllOrNone(path: string, entries: readonly PoolEntry[]): void {
  const text = textOf(path);
  replaceFile(path, text + rowsAfter(text, entries));
}
