import type { Puzzle } from '../catalogue/puzzle';
import { inNewOrder } from './deal';
import type { Player } from './player';
import type { RunRequest } from './runPlan';
import { isFinished, openRunOf, type Run, type Runs, runsOf } from './runs';
import { finishedTests, type Test } from './tests';

// Each round has an order of its own, so that the player learns the positions and not their sequence.

const firstRoundOf = ({ plan }: Test): string => plan.repeats ?? plan.id;

export function nextRoundOf(test: Test, random: () => number): RunRequest<'test'> {
  const { kind, source, themes, puzzleIds } = test.plan;
  return { kind, source, themes, puzzleIds: inNewOrder(puzzleIds, random), repeats: firstRoundOf(test) };
}

/** Its finished rounds, oldest first. */
export function roundsOfTest(runs: Runs, test: Test): Test[] {
  return finishedTests(runs)
    .filter((other) => firstRoundOf(other) === firstRoundOf(test))
    .reverse();
}

/** Newest first. */
export function savedPuzzles({ saved, progress }: Pick<Player, 'saved' | 'progress'>): Puzzle[] {
  return [...new Set(saved)].flatMap((id) => progress.catalogue.find(id) ?? []);
}

export function nextSavedRound(player: Player, random: () => number): RunRequest<'saved'> | undefined {
  const ids = savedPuzzles(player).map(({ id }) => id);
  return ids.length === 0 ? undefined : { kind: 'saved', puzzleIds: inNewOrder(ids, random) };
}

/** The finished ones, oldest first. */
export function savedRounds(runs: Runs): Run[] {
  return runsOf(runs, 'saved').filter(isFinished).reverse();
}

export function openSavedRound(runs: Runs): Run | undefined {
  return openRunOf(runs, 'saved');
}
