import { loadBundledCatalogue } from '../../src/catalogue/bundled';
import type { Puzzle } from '../../src/catalogue/puzzle';
import { parseLine } from '../../src/chess/line';
import { MoveFlag } from '../../src/chess/move';
import { checkingMoves, isCheckmate, legalMoves } from '../../src/chess/rules';
import { formatUci } from '../../src/chess/uci';
import { piecesIn } from './drawnBoard';

export const catalogue = loadBundledCatalogue();

let byPieces: Map<string, Puzzle> | undefined;

export function findPuzzle(fits: (puzzle: Puzzle) => boolean): Puzzle {
  const puzzle = catalogue.puzzles.find(fits);
  if (!puzzle) throw new Error(`No bundled puzzle fits ${String(fits)}`);
  return puzzle;
}

/** A first move that fails, a check if there is one. */
export function wrongMoveIn(puzzle: Puzzle): string {
  const { before, move: right } = parseLine(puzzle.fen, puzzle.moves)[1];
  const fails = (move: number): boolean =>
    move !== right && !(move & MoveFlag.Promotion) && !isCheckmate(before.after(move));
  return formatUci([...checkingMoves(before), ...legalMoves(before)].filter(fails)[0]);
}

/** Tells a puzzle from its pieces after the set-up move. */
export function puzzleWith(pieces: readonly string[]): Puzzle | undefined {
  byPieces ??= new Map(
    catalogue.puzzles.map((puzzle) => [
      piecesIn(parseLine(puzzle.fen, puzzle.moves.slice(0, 1))[0].after).join(),
      puzzle,
    ]),
  );
  return byPieces.get(pieces.join());
}
