import type { Problem } from '../../catalogue/puzzle';
import { makePly, parseLine, type Ply } from '../../chess/line';
import type { Move } from '../../chess/move';
import { isCheckmate, legalMoves } from '../../chess/rules';
import { formatUci } from '../../chess/uci';
import type { WrongMove } from '../attempt';

const NEXT_HINT = { idea: 'piece', piece: 'move', move: 'move' } as const;

type Stage = 'setup' | 'thinking' | 'replying' | 'solved' | 'wrongMove' | 'gaveUp';

/** One attempt, move by move. An event that does not fit the stage returns the same object. */
export interface Play {
  /** Both lines start with the opponent's set-up move. */
  readonly solution: readonly Ply[];
  readonly played: readonly Ply[];
  readonly stage: Stage;
  /** What has been given away about the move to find now. */
  readonly hint?: keyof typeof NEXT_HINT;
  readonly hinted: boolean;
}

export function startPlay({ fen, moves }: Pick<Problem, 'fen' | 'moves'>): Play {
  return { solution: parseLine(fen, moves), played: [], stage: 'setup', hinted: false };
}

export function resultOf({ stage }: Play): 'solved' | 'failed' | undefined {
  if (stage === 'wrongMove' || stage === 'gaveUp') return 'failed';
  return stage === 'solved' ? stage : undefined;
}

/** The solver's moves that remain after so many plies. */
export function movesLeftAfter({ solution }: Pick<Play, 'solution'>, plies: number): number {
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
  if (play.stage !== 'thinking') return play;
  return { ...play, hint: play.hint ? NEXT_HINT[play.hint] : 'idea', hinted: true };
}

export function wrongMoveOf({ stage, played }: Play): WrongMove | undefined {
  const step = played.length - 1;
  return stage === 'wrongMove' ? { step, uci: formatUci(played[step].move) } : undefined;
}

/** A stored attempt as it stood after its wrong move. Without one that can be played there, at its start. */
export function replay(problem: Problem, wrongMove: WrongMove | undefined): Play {
  const play = startPlay(problem);
  const missed = wrongMove && wrongMove.step % 2 === 1 && play.solution[wrongMove.step];
  if (!missed) return play;
  const move = legalMoves(missed.before).find((legal) => formatUci(legal) === wrongMove.uci);
  const played = play.solution.slice(0, wrongMove.step);
  return move === undefined ? play : playerMoves({ ...play, played, stage: 'thinking' }, move);
}
