import { loadBundledCatalogue } from '../../src/catalogue/bundled';
import { menIn, type Problem, type Puzzle } from '../../src/catalogue/puzzle';
import { parseLine } from '../../src/chess/line';
import { MoveFlag } from '../../src/chess/move';
import { checkingMoves, isCheckmate, legalMoves } from '../../src/chess/rules';
import { formatUci } from '../../src/chess/uci';
import { piecesIn } from './drawnBoard';

export const catalogue = loadBundledCatalogue();

export function findPuzzle(fits: (puzzle: Puzzle) => boolean): Puzzle {
  const puzzle = catalogue.puzzles.find(fits);
  if (!puzzle) throw new Error(`No bundled puzzle fits ${String(fits)}`);
  return puzzle;
}

/** A first move that fails, a check if there is one. */
export function wrongMoveIn({ fen, moves }: Problem): string {
  const { before, move: right } = parseLine(fen, moves)[1];
  const fails = (move: number): boolean =>
    move !== right && !(move & MoveFlag.Promotion) && !isCheckmate(before.after(move));
  return formatUci([...checkingMoves(before), ...legalMoves(before)].filter(fails)[0]);
}

/** Tells a problem from its pieces after the set-up move, which takes one man at most. */
export function problemWith<Found extends Problem>(
  pieces: readonly string[],
  among: readonly Found[],
): Found | undefined {
  return among.find(
    ({ fen, moves }) =>
      [0, 1].includes(menIn({ fen }) - pieces.length) &&
      piecesIn(parseLine(fen, moves.slice(0, 1))[0].after).join() === pieces.join(),
  );
}
