import { type Finish, finishOf, type Round } from '../../chess/endings/round';
import type { Ply } from '../../chess/line';
import type { Position } from '../../chess/position';

/** One ending, played out by White from one position. */
export interface Chase {
  readonly start: Position;
  readonly rounds: readonly Round[];
  /** A reply is chosen with the player's move and only shown later, so it cannot land on another board. */
  readonly isReplyHidden: boolean;
  readonly isHintShown: boolean;
  /** Hints and take-backs. Nothing lowers it. */
  readonly aids: number;
}

export function chaseFrom(start: Position): Chase {
  return { start, rounds: [], isReplyHidden: false, isHintShown: false, aids: 0 };
}

export function shownPly({ rounds, isReplyHidden }: Chase): Ply | undefined {
  const round = rounds.at(-1);
  return (!isReplyHidden && round?.defence) || round?.attack;
}

export function shownPosition(chase: Chase): Position {
  return shownPly(chase)?.after ?? chase.start;
}

export function shownFinish({ rounds, isReplyHidden }: Chase): Finish | undefined {
  const round = rounds.at(-1);
  return round && !isReplyHidden ? finishOf(round) : undefined;
}

export function isPlayersTurn(chase: Chase): boolean {
  return !chase.isReplyHidden && !shownFinish(chase);
}

export function canTakeBack(chase: Chase): boolean {
  return chase.rounds.length > 0 && shownFinish(chase) !== 'mate';
}

export function withRound(chase: Chase, round: Round): Chase {
  const isReplyHidden = round.defence !== undefined;
  return { ...chase, rounds: [...chase.rounds, round], isReplyHidden, isHintShown: false };
}

export function withHint(chase: Chase): Chase {
  return chase.isHintShown || !isPlayersTurn(chase)
    ? chase
    : { ...chase, isHintShown: true, aids: chase.aids + 1 };
}

export function withTakeBack(chase: Chase): Chase {
  if (!canTakeBack(chase)) return chase;
  return { ...chaseFrom(chase.start), rounds: chase.rounds.slice(0, -1), aids: chase.aids + 1 };
}
