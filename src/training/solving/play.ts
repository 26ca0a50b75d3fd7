import type { Puzzle } from '../../catalogue/puzzle';
import { makePly, parseLine, type Ply } from '../../chess/line';
import type { Move } from '../../chess/move';
import { isCheckmate, legalMoves } from '../../chess/rules';

export type Stage = 'setup' | 'thinking' | 'replying' | 'solved' | 'wrongMove' | 'gaveUp';

/** One attempt, move by move. An event that does not fit the stage returns the same object. */
export interface Play {
  /** Both lines start with the opponent's set-up move. */
  readonly solution: readonly Ply[];
  readonly played: readonly Ply[];
  readonly stage: Stage;
  /** What has been given away about the move to find now. */
  readonly hint?: 'piece' | 'move';
  readonly hinted: boolean;
}

export function startPlay({ fen, moves }: Pick<Puzzle, 'fen' | 'moves'>): Play {
  return { solution: parseLine(fen, moves), played: [], stage: 'setup', hinted: false };
}

export function resultOf({ stage }: Play): 'solved' | 'failed' | undefined {
  if (stage === 'wrongMove' || stage === 'gaveUp') return 'failed';
  return stage === 'solved' ? stage : undefined;
}

/** The solver's moves that remain after so many plies. */
export function movesLeftAfter({ solution }: Play, plies: number): number {
  return Math.ceil((solution.length - plies) / 2);
}

export function opponentMoves(play: Play): Play {
  if (play.stage !== 'setup' && play.stage !== 'replying') return play;
  return { ...play, played: play.solution.slice(0, play.played.length + 1), stage: 'thinking' };
}

export function playerMoves(play: Play, move: Move): Play {
  const expected = play.solution[play.played.length];
  if (play.stage !== 'thinking' || !legalMoves(expected.before).includes(move)) return play;
  const ply = move === expected.move ? expected : makePly(expected.before, move);
  const stageShortOfMate = ply === expected ? 'replying' : 'wrongMove';
  return {
    ...play,
    played: [...play.played, ply],
    stage: isCheckmate(ply.after) ? 'solved' : stageShortOfMate,
    hint: undefined,
  };
}

export function giveUp(play: Play): Play {
  return play.stage === 'thinking' ? { ...play, stage: 'gaveUp', hint: undefined } : play;
}

export function takeHint(play: Play): Play {
  return play.stage === 'thinking' ? { ...play, hint: play.hint ? 'move' : 'piece', hinted: true } : play;
}
