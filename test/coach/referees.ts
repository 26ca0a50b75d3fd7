import type { Chess } from 'chess.js';
import type { Move } from '../../src/chess/move';
import type { Position } from '../../src/chess/position';
import { checkingMoves, isCheckmate, legalMoves } from '../../src/chess/rules';

/** Whether the side to move forces mate, by chess.js alone. Too slow past two moves. */
export function chessJsMates(game: Chess, moves: number): boolean {
  const holdsAfter = (san: string, claim: () => boolean): boolean => {
    game.move(san);
    const holds = claim();
    game.undo();
    return holds;
  };
  const isLost = (): boolean => {
    const defences = game.moves();
    return (
      defences.length > 0 && defences.every((san) => holdsAfter(san, () => chessJsMates(game, moves - 1)))
    );
  };
  const attacks = moves > 0 ? game.moves() : [];
  return (
    attacks.some((san) => san.endsWith('#')) || (moves > 1 && attacks.some((san) => holdsAfter(san, isLost)))
  );
}

/** The definition of a forced mate, with none of the search's tables or short cuts. */
export function plainlyMates(position: Position, moves: number): boolean {
  const leadsTo =
    (claim: () => boolean) =>
    (move: Move): boolean => {
      position.play(move);
      const holds = claim();
      position.undo();
      return holds;
    };
  const isLost = (): boolean => {
    const defences = moves > 1 ? [...checkingMoves(position), ...legalMoves(position)] : [];
    return defences.length > 0
      ? defences.every(leadsTo(() => plainlyMates(position, moves - 1)))
      : isCheckmate(position);
  };
  return (moves > 1 ? legalMoves : checkingMoves)(position).some(leadsTo(isLost));
}
