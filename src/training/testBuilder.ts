import { type Puzzle, type Theme, THEMES } from '../catalogue/puzzle';
import { deal } from './deal';
import { isBeginner, nearestFew, withStatus } from './nearest';
import type { Player } from './player';
import { countsOf, type Progress } from './progress';
import type { RunRequest, TestSource } from './runPlan';
import { isUnseen } from './status';

export const TEST_SIZES = [5, 10, 20] as const;
export type TestSize = (typeof TEST_SIZES)[number];

const MISTAKES_FOR_A_TEST = 5;
/** New puzzles come from this many per theme around the rating, so that a score says something. */
const CANDIDATES_PER_THEME = 60;

export interface TestRequest {
  readonly source: TestSource;
  /** Ignored for a test from mistakes. */
  readonly themes: readonly Theme[];
  readonly size: TestSize;
}

export interface TestPreview {
  /** How many puzzles the test would have: fewer than asked when fewer are eligible, 0 with a problem. */
  readonly size: number;
  readonly problem?: 'tooFewMistakes' | 'noThemes' | 'noNewPuzzles';
}

/** How many more mistakes it takes before a test can be built from them. */
export function mistakesNeeded(progress: Progress): number {
  return Math.max(0, MISTAKES_FOR_A_TEST - progress.mistakes.length);
}

const chosenThemes = (request: TestRequest): Theme[] =>
  THEMES.filter((theme) => request.themes.includes(theme));

export function previewTest({ profile, progress }: Player, request: TestRequest): TestPreview {
  if (request.source === 'mistakes') {
    if (mistakesNeeded(progress) > 0) return { size: 0, problem: 'tooFewMistakes' };
    return { size: Math.min(request.size, progress.mistakes.length) };
  }
  const themes = chosenThemes(request);
  if (themes.length === 0) return { size: 0, problem: 'noThemes' };
  const unseen = themes.reduce((sum, theme) => sum + countsOf(progress, profile.level, theme).unseen, 0);
  return unseen === 0 ? { size: 0, problem: 'noNewPuzzles' } : { size: Math.min(request.size, unseen) };
}

export function testOf(source: TestSource, puzzles: readonly Puzzle[]): RunRequest<'test'> {
  return {
    kind: 'test',
    source,
    themes: THEMES.filter((theme) => puzzles.some((puzzle) => puzzle.theme === theme)),
    puzzleIds: puzzles.map((puzzle) => puzzle.id),
  };
}

/** Undefined when `previewTest` names a problem. */
export function drawTest(
  player: Player,
  request: TestRequest,
  random: () => number,
): RunRequest<'test'> | undefined {
  const { size, problem } = previewTest(player, request);
  if (problem) return undefined;
  const { profile, progress } = player;
  const piles =
    request.source === 'mistakes'
      ? [progress.mistakes.map((mistake) => mistake.puzzle)]
      : chosenThemes(request).map((theme) =>
          nearestFew(
            progress,
            withStatus(progress, { level: profile.level, theme }, isUnseen),
            CANDIDATES_PER_THEME,
          ),
        );
  const puzzles = deal(piles, size, random);
  return testOf(request.source, isBeginner(progress) ? nearestFew(progress, puzzles, size) : puzzles);
}
