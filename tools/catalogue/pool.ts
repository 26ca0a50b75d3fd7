import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { parseLine } from '../../src/chess/line';
import { messageOf } from './errors';
import type { PuzzleLine } from './puzzleLine';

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
  parse(readFileSync(path), {
    bom: true,
    recordDelimiter: ['\r\n', '\n'],
    relaxColumnCount: true,
    skipEmptyLines: true,
    onRecord: (fields, { lines }) => {
      try {
        entries.push(parseEntry(fields));
        return null;
      } catch (error) {
        throw new Error(`${path}, line ${lines}: ${messageOf(error)}`);
      }
    },
  });
  return entries;
}

function formatEntry({ fen, moves, lichess }: PoolEntry): string {
  const origin = lichess ? `,"${lichess.id.replaceAll('"', '""')}",${lichess.rating}` : '';
  return `${fen},${moves.join(' ')}${origin}\n`;
}

/** Makes the file if need be. One write, so that a miner that is killed leaves whole rows. */
export function appendToPool(path: string, entries: readonly PoolEntry[]): void {
  const lastCharacter = existsSync(path) ? readFileSync(path).subarray(-1).toString() : '';
  appendFileSync(path, (lastCharacter.trim() ? '\n' : '') + entries.map(formatEntry).join(''));
}
