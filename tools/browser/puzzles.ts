import { loadBundledCatalogue } from '../../src/catalogue/bundled';
import type { Puzzle } from '../../src/catalogue/puzzle';
import { parseLine } from '../../src/chess/line';
import { MoveFlag } from '../../src/chess/move';
import { checkingMoves, isCheckmate, legalMoves } from '../../src/chess/rules';
import { squareName, SQUARES } from '../../src/chess/square';
import { formatUci } from '../../src/chess/uci';

export const catalogue = loadBundledCatalogue();

let byOccupiedSquares: Map<string, Puzzle> | undefined;

function occupiedSquares(puzzle: Puzzle): string {
  const { board } = parseLine(puzzle.fen, puzzle.moves.slice(0, 1))[0].after;
  return SQUARES.filter((square) => board[square] !== 0)
    .map(squareName)
    .sort()
    .join();
}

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

/** Tells a puzzle from where its pieces stand after the set-up move. */
export function puzzleOccupying(squares: string[]): Puzzle {
  byOccupiedSquares ??= new Map(catalogue.puzzles.map((puzzle) => [occupiedSquares(puzzle), puzzle]));
  const puzzle = byOccupiedSquares.get(squares.sort().join());
  if (!puzzle) throw new Error(`No puzzle starts with pieces on ${squares.join()}`);
  return puzzle;
}
