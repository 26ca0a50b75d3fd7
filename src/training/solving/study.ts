import { makePly, type Ply } from '../../chess/line';
import type { Move } from '../../chess/move';
import { legalMoves } from '../../chess/rules';
import type { Play } from './play';

/** A line to step through once the attempt is over. */
export interface Study {
  readonly view: 'mistake' | 'solution' | 'whatIf';
  /** From the set-up move on, so the solver's moves have odd indexes. */
  readonly line: readonly Ply[];
  /** How many of its plies are on the board. */
  readonly shown: number;
}

/** Opens on the move that the player missed, or on the mate that they found. */
export function studySolution({ stage, played, solution }: Play): Study {
  if (stage === 'solved') return { view: 'solution', line: played, shown: played.length };
  return { view: 'solution', line: solution, shown: played.length + (stage === 'wrongMove' ? 0 : 1) };
}

/** `answer` is what follows the wrong move. */
export function studyMistake({ played }: Play, answer: readonly Ply[] = []): Study {
  return { view: 'mistake', line: [...played, ...answer], shown: played.length };
}

export function stepTo(study: Study, shown: number): Study {
  return shown < 0 || shown > study.line.length ? study : { ...study, shown };
}

export function canTryDefence({ view, line, shown }: Study): boolean {
  return view !== 'mistake' && shown > 0 && shown % 2 === 0 && legalMoves(line[shown - 1].after).length > 1;
}

/** The next position, wrapping round, in which the defender has a choice. */
export function nextChoiceOfDefence(study: Study): number | undefined {
  const choices = study.line.map((_, shown) => shown).filter((shown) => canTryDefence({ ...study, shown }));
  return choices.find((shown) => shown > study.shown) ?? choices[0];
}

/** The line's own defence is only a step. Any other starts a new line, which still lacks its answer. */
export function tryDefence(study: Study, move: Move): Study {
  const { line, shown } = study;
  if (!canTryDefence(study) || !legalMoves(line[shown].before).includes(move)) return study;
  if (line[shown].move === move) return stepTo(study, shown + 1);
  return {
    view: 'whatIf',
    line: [...line.slice(0, shown), makePly(line[shown].before, move)],
    shown: shown + 1,
  };
}
