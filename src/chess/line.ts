import { parseFen } from './fen';
import type { Move } from './move';
import type { Position } from './position';
import { parseUci } from './uci';

/** One move with the positions on either side of it. */
export interface Ply {
  readonly before: Position;
  readonly move: Move;
  readonly after: Position;
}

export function makePly(before: Position, move: Move): Ply {
  return { before, move, after: before.after(move) };
}

/** Plays UCI moves from a FEN. Throws an error that names the cause. */
export function parseLine(fen: string, moves: readonly string[]): Ply[] {
  let position = parseFen(fen);
  return moves.map((uci) => {
    const ply = makePly(position, parseUci(position, uci));
    position = ply.after;
    return ply;
  });
}

/** The solver's share of a puzzle's moves or plies, which start with the opponent's set-up move. */
export function solverTurns<Turn>(line: readonly Turn[]): Turn[] {
  return line.filter((_, index) => index % 2 === 1);
}

/** The number of the attacker's moves in a line that starts with one and ends in mate. */
export function movesIn(line: readonly Ply[]): number {
  return (line.length + 1) / 2;
}
