import type { Problem } from '../../catalogue/puzzle';
import { makePly, type Ply } from '../../chess/line';
import type { Move } from '../../chess/move';
import type { Position } from '../../chess/position';
import { legalMoves } from '../../chess/rules';
import type { Judgement } from './judgement';
import type { Play } from './play';

/**
 * What there is to look at once an attempt is over. Every line starts with the set-up move, so the solver's
 * moves have odd indexes, and shares the solution's own plies for as long as it follows it. An event that
 * does not fit returns the same object.
 */
export interface Study {
  readonly problem: Problem;
  readonly solution: readonly Ply[];
  /** False after a wrong move, until the player asks. Nothing may give a move of the solution away. */
  readonly knowsSolution: boolean;
  /** The moves played and then the defence; `at` is the index of the wrong one. */
  readonly mistake?: { readonly line: readonly Ply[]; readonly at: number };
  readonly view: 'mistake' | 'solution';
  /** What the player plays on, having left the view when it showed `from` plies. */
  readonly own?: { readonly line: readonly Ply[]; readonly from: number; readonly isUnanswered: boolean };
  /** Of the player's moves. */
  readonly judgements: ReadonlyMap<Ply, Judgement>;
  /** How many plies of the line are on the board. */
  readonly shown: number;
  /** The player asked "What if?" here. */
  readonly isInvited?: boolean;
}

export function lineOf({ own, view, mistake, solution }: Study): readonly Ply[] {
  return own?.line ?? (view === 'mistake' && mistake ? mistake.line : solution);
}

/** None before the set-up move. */
export function shownPly(study: Study): Ply | undefined {
  return lineOf(study)[study.shown - 1];
}

export function shownPosition(study: Study): Position {
  return shownPly(study)?.after ?? study.solution[0].before;
}

/** Opens on the mate, the wrong move or the move given up on; before the first move if none was played. */
export function beginStudy(problem: Problem, { stage, played, solution }: Play): Study {
  const isWrong = stage === 'wrongMove';
  return {
    problem,
    solution: stage === 'solved' ? played : solution,
    knowsSolution: !isWrong,
    mistake: isWrong ? { line: played, at: played.length - 1 } : undefined,
    view: isWrong ? 'mistake' : 'solution',
    judgements: new Map(),
    shown: played.length + (isWrong || stage === 'solved' ? 0 : 1),
  };
}

export function stepTo(study: Study, shown: number): Study {
  return shown < 0 || shown > lineOf(study).length ? study : { ...study, shown, isInvited: false };
}

/** From the player's own line it returns to where they left; from the other view, to where the two part. */
export function turnTo(study: Study, view: Study['view']): Study {
  const shown = view === study.view ? study.own?.from : study.mistake && study.mistake.at + 1;
  if (shown === undefined) return study;
  const knowsSolution = study.knowsSolution || view === 'solution';
  return stepTo({ ...study, view, knowsSolution, own: undefined }, shown);
}

/** The board shows a move of the player's that the app has yet to answer. */
export function awaitsAnswer({ own, shown }: Study): boolean {
  return own !== undefined && own.isUnanswered && shown === own.line.length;
}

/** A defence that the line or the solution already has is only a step, which leaves the next move to the player. */
export function tryMove(study: Study, move: Move): Study {
  const { solution, shown, own } = study;
  const line = lineOf(study);
  const position = shownPosition(study);
  if (awaitsAnswer(study) || !legalMoves(position).includes(move)) return study;
  const isDefence = shown % 2 === 0;
  if (isDefence && line[shown]?.move === move) return stepTo(study, shown + 1);
  const isSolution = solution[shown]?.before === position && solution[shown].move === move;
  const tried = {
    line: [...line.slice(0, shown), isSolution ? solution[shown] : makePly(position, move)],
    from: own?.from ?? shown,
    isUnanswered: !(isDefence && isSolution),
  };
  return stepTo({ ...study, own: tried }, shown + 1);
}

/** Goes where a player asks "What if?": to the next choice of defence, or after the defence to their move. */
export function invite(study: Study): Study {
  const line = lineOf(study);
  const open = line.flatMap(({ after }, index) => (legalMoves(after).length > 1 ? index + 1 : []));
  const defences = open.filter((shown) => shown % 2 === 0);
  const upTo = (limit: number): number | undefined => open.filter((shown) => shown <= limit).pop();
  const inSolution = defences.find((shown) => shown > study.shown - (study.isInvited ? 0 : 1)) ?? defences[0];
  const inView = study.view === 'mistake' ? upTo(line.length) : inSolution;
  return { ...study, shown: (study.own ? undefined : inView) ?? upTo(study.shown) ?? 1, isInvited: true };
}

/** A line that ends in a move of the player's that has not been judged. */
export function lineToJudge({ mistake, own, judgements }: Study): readonly Ply[] | undefined {
  if (mistake && !judgements.has(mistake.line[mistake.at])) return mistake.line;
  return own?.isUnanswered ? own.line : undefined;
}

/** The defence to the wrong move joins its line; a reply in the player's own line is played too. */
export function withJudgement(study: Study, judged: readonly Ply[], judgement: Judgement): Study {
  const { mistake, own } = study;
  const line = [...judged, ...judgement.sequel];
  const judgements = new Map(study.judgements).set(judged[judged.length - 1], judgement);
  if (mistake?.line === judged) return { ...study, judgements, mistake: { ...mistake, line } };
  if (own?.line !== judged) return study;
  const shown = awaitsAnswer(study) ? Math.min(judged.length + 1, line.length) : study.shown;
  return { ...study, judgements, shown, own: { ...own, line, isUnanswered: false } };
}
