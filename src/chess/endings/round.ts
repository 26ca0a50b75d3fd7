import { makePly, type Ply } from '../line';
import type { Move } from '../move';
import type { Position } from '../position';
import { capturedBy } from '../rules';
import { longestDefences, movesStillNeeded } from './bestPlay';
import type { Chooser } from './setUp';
import { type EndingTables, movesToMate, NEVER } from './table';

const FIFTY_MOVES = 50;

/** A move of the player's and the lone king's answer. */
export interface Round {
  readonly attack: Ply;
  /** None after checkmate and stalemate. */
  readonly defence: Ply | undefined;
  /** How many moves later the mate now comes; `NEVER` if the move gave the win away. */
  readonly cost: number;
}

/** After `doomedPiece` nothing has been taken yet, but no mate can be forced. */
export type Finish = 'mate' | 'stalemate' | 'lostPiece' | 'doomedPiece' | 'fiftyMoves';

export function playRound(tables: EndingTables, position: Position, move: Move, choose: Chooser): Round {
  const attack = makePly(position, move);
  const defences = longestDefences(tables, attack.after);
  const captures = defences.filter((defence) => capturedBy(attack.after, defence) !== 0);
  return {
    attack,
    defence:
      defences.length > 0
        ? makePly(attack.after, choose(captures.length > 0 ? captures : defences))
        : undefined,
    cost: 1 + movesStillNeeded(tables, attack.after) - movesToMate(tables, position),
  };
}

/** How many more moves the fifty-move rule gives the side to move. A mate on the last of them stands. */
export function movesAllowed({ halfmoves }: Position): number {
  return FIFTY_MOVES - Math.floor(halfmoves / 2);
}

export function finishOf({ attack, defence, cost }: Round): Finish | undefined {
  if (!defence) return attack.after.isCheck() ? 'mate' : 'stalemate';
  if (cost === NEVER) return capturedBy(defence.before, defence.move) === 0 ? 'doomedPiece' : 'lostPiece';
  return movesAllowed(defence.after) > 0 ? undefined : 'fiftyMoves';
}
