import { createHash } from 'node:crypto';
import { parseLine, solverTurns } from '../../src/chess/line';
import { Color, colorOf, makePiece, roleOf } from '../../src/chess/piece';
import type { Position } from '../../src/chess/position';
import { SQUARES } from '../../src/chess/square';
import type { PuzzleLine } from './puzzleLine';

const FLIP_FILES = 7;
const FLIP_RANKS = 56;
/** Longer than Lichess's five, so that a mined id never equals an imported one. */
const ID_LENGTH = 8;

/** From the position and the moves alone: players' progress is stored under it. */
export function contentId({ fen, moves }: PuzzleLine): string {
  const content = [...fen.split(' ').slice(0, 4), ...moves].join(' ');
  const digest = createHash('sha256').update(content).digest('hex');
  return BigInt(`0x${digest}`).toString(36).slice(-ID_LENGTH);
}

/** The same for a position, its mirror image, and either of them with the colours swapped. */
function positionKey({ board, turn }: Position): string {
  const view = turn === Color.White ? 0 : FLIP_RANKS;
  const images = [view, view ^ FLIP_FILES].map((flip) =>
    SQUARES.map((square) => {
      const piece = board[square ^ flip];
      return piece && makePiece(colorOf(piece) === turn ? Color.White : Color.Black, roleOf(piece));
    }),
  );
  return images.map((pieces) => String.fromCharCode(...pieces)).sort()[0];
}

function keysOf({ fen, moves }: PuzzleLine): string[] {
  return solverTurns(parseLine(fen, moves)).map(({ before }) => positionKey(before));
}

/** Keeps a position from coming twice, at any of the solver's turns. */
export class SeenPositions {
  private readonly keys = new Set<string>();

  constructor(lines: readonly PuzzleLine[] = []) {
    for (const line of lines) this.claim(line);
  }

  hasAnyOf(line: PuzzleLine): boolean {
    return keysOf(line).some((key) => this.keys.has(key));
  }

  /** Takes the line's positions, unless one of them is taken already. */
  claim(line: PuzzleLine): boolean {
    const keys = keysOf(line);
    if (keys.some((key) => this.keys.has(key))) return false;
    for (const key of keys) this.keys.add(key);
    return true;
  }
}
