import { formatFen } from '../../../src/chess/fen';
import { parseLine } from '../../../src/chess/line';
import { isCheckmate } from '../../../src/chess/rules';
import { formatUci } from '../../../src/chess/uci';
import type { PuzzleLine } from '../puzzleLine';
import { readRows } from './readRows';

const COLUMNS = ['PuzzleId', 'FEN', 'Moves'];
const HIGHEST_RATING = 4000;

interface LichessPuzzle extends PuzzleLine {
  readonly id: string;
  /** The solver's last move gives checkmate. Most official puzzles only win material. */
  readonly isMate: boolean;
}

export interface RatedMate extends PuzzleLine {
  readonly id: string;
  readonly rating: number;
}

function parsePuzzle([id, fen, moves]: readonly string[]): LichessPuzzle {
  if (!id) throw new Error('PuzzleId is empty');
  if (!moves) throw new Error('Moves is empty');
  // Word processors turn a FEN's lone hyphens into dashes.
  const plies = parseLine(fen.replace(/\p{Dash}/gu, '-'), moves.split(/\s+/));
  return {
    id,
    fen: formatFen(plies[0].before),
    moves: plies.map(({ move }) => formatUci(move)),
    isMate: plies.length % 2 === 0 && isCheckmate(plies[plies.length - 1].after),
  };
}

function parseRating(text: string): number {
  // At most two decimals, since 1.000 may be a thousand.
  if (/^[1-9]\d*(\.00?)?$/.test(text) && Number(text) <= HIGHEST_RATING) return Number(text);
  throw new Error(`Rating "${text}" is not a whole number from 1 to ${HIGHEST_RATING}, written like 1500`);
}

export function readPuzzles(path: string): AsyncGenerator<LichessPuzzle> {
  return readRows(path, COLUMNS, parsePuzzle);
}

export function readThemedPuzzles(path: string): AsyncGenerator<LichessPuzzle & { themes: string[] }> {
  return readRows(path, [...COLUMNS, 'Themes'], (fields) => ({
    ...parsePuzzle(fields),
    themes: fields[COLUMNS.length].split(/\s+/),
  }));
}

/** The file's mates with their human ratings. Every row is checked, mate or not. */
export async function readRatedMates(path: string): Promise<RatedMate[]> {
  const rows = readRows(path, [...COLUMNS, 'Rating'], (fields) => ({
    ...parsePuzzle(fields),
    rating: parseRating(fields[COLUMNS.length]),
  }));
  const mates: RatedMate[] = [];
  for await (const { isMate, ...mate } of rows) if (isMate) mates.push(mate);
  return mates;
}
