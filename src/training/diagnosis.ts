import { type Tag, TAGS } from '../chess/patterns/tags';
import type { Progress } from './progress';
import { chanceOfSolving } from './rating';
import { recordOf } from './recordOf';

/** Only the latest rated puzzles count, so that a weakness that has been mended is forgotten. */
export const PUZZLES_JUDGED = 1_000;
const TRIES_TO_JUDGE = 8;
/** For each pattern that is judged, a verdict must make the results this many times likelier. */
const ODDS_PER_PATTERN = 3;
/** A smaller gap in the share solved is not worth a word, however certain it is. */
const SMALLEST_GAP = 0.08;

/** In the order in which they are listed. */
const GRADES = ['weak', 'strong', 'asExpected', undefined] as const;
export type Grade = NonNullable<(typeof GRADES)[number]>;

interface Tally {
  tried: number;
  solved: number;
  /** How many a player of this strength would have solved. */
  expected: number;
  /** How much the number solved varies by chance. */
  variance: number;
}

export interface PatternDiagnosis extends Readonly<Omit<Tally, 'variance'>> {
  readonly tag: Tag;
  /** Undefined while there are too few tries to tell. */
  readonly grade: Grade | undefined;
}

const emptyTally = (): Tally => ({ tried: 0, solved: 0, expected: 0, variance: 0 });

function addTry(tally: Tally, isSolved: boolean, chance: number): void {
  tally.tried++;
  if (isSolved) tally.solved++;
  tally.expected += chance;
  tally.variance += chance * (1 - chance);
}

function tallyLatest({ rated, startRating }: Progress): { all: Tally; byTag: Record<Tag, Tally> } {
  const all = emptyTally();
  const byTag = recordOf(TAGS, emptyTally);
  for (let index = Math.max(0, rated.length - PUZZLES_JUDGED); index < rated.length; index++) {
    const { puzzle, solved } = rated[index];
    if (!puzzle) continue;
    const chance = chanceOfSolving(index === 0 ? startRating : rated[index - 1].rating, puzzle.difficulty);
    addTry(all, solved, chance);
    puzzle.tags?.forEach((tag) => addTry(byTag[tag], solved, chance));
  }
  return { all, byTag };
}

const oddsOf = (part: number, whole: number): number => part / (whole - part);

/** Above 1 when the player beats a rating that has yet to catch up. Half a result each way keeps it finite. */
const surplusOf = ({ tried, solved, expected }: Tally): number =>
  oddsOf(solved + 0.5, tried + 1) / oddsOf(expected + 0.5, tried + 1);

/** The logarithm of how much likelier the results are at their own rate than at the expected one. */
function surpriseOf(tried: number, solved: number, expected: number): number {
  const term = (seen: number, foreseen: number): number =>
    seen === 0 ? 0 : seen * Math.log(seen / foreseen);
  return term(solved, expected) + term(tried - solved, tried - expected);
}

/** Every pattern: the weak, the strong and then the rest, the surest or most tried first. See docs/progress.md. */
export function diagnose(progress: Progress): PatternDiagnosis[] {
  const { all, byTag } = tallyLatest(progress);
  const isJudged = (tag: Tag): boolean =>
    byTag[tag].tried >= TRIES_TO_JUDGE && all.tried - byTag[tag].tried >= TRIES_TO_JUDGE;
  const evidenceNeeded = Math.log(ODDS_PER_PATTERN * (TAGS.filter(isJudged).length + 1));

  const ranked = TAGS.map((tag): PatternDiagnosis & { weight: number } => {
    const { tried, solved, variance } = byTag[tag];
    const raised = byTag[tag].expected * surplusOf(all);
    const expected = tried && (tried * raised) / (raised + tried - byTag[tag].expected);
    const pattern = { tag, tried, solved, expected, weight: tried };
    if (!isJudged(tag)) return { ...pattern, grade: undefined };

    // A pattern's own results are part of the surplus, which hides that share of its gap.
    const shown = 1 - variance / all.variance;
    const evidence = surpriseOf(tried, solved, expected) / shown;
    const gap = (solved - expected) / tried / shown;
    // A pattern that the player solves more often than the rest is never called weak, nor the reverse.
    const isPlainToSee = gap * (solved / tried - all.solved / all.tried) > 0;
    return evidence >= evidenceNeeded && Math.abs(gap) >= SMALLEST_GAP && isPlainToSee
      ? { ...pattern, grade: gap < 0 ? 'weak' : 'strong', weight: evidence }
      : { ...pattern, grade: 'asExpected' };
  });
  return ranked
    .sort(
      (one, other) => GRADES.indexOf(one.grade) - GRADES.indexOf(other.grade) || other.weight - one.weight,
    )
    .map(({ weight, ...pattern }) => pattern);
}
