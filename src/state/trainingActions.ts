import type { Problem, Puzzle } from '../catalogue/puzzle';
import { bookmarksAfterOpening } from '../training/bookmarks';
import type { PracticeSource } from '../training/practiceSource';
import type { RunEvent, RunRequest } from '../training/runPlan';
import { findRun, type Run, withRunEvent } from '../training/runs';
import {
  closeAttempt,
  type Ending,
  type OpenAttempt,
  openAttempt,
  type Outcome,
  type Rules,
  scoreAttempt,
} from '../training/scoring';
import { drawTest, type TestRequest } from '../training/testBuilder';
import { openTest } from '../training/tests';
import type { Player } from '../training/player';
import { type ActionContext, findPlayer, withPlayer } from './appData';
import { partActions } from './partActions';

export interface TrainingActions {
  /** Stores the puzzle as the one that Continue, and its source, return to. */
  rememberPuzzle(puzzle: Puzzle, source: PracticeSource): void;
  /** Changes nothing, so a state initialiser may call it. Retry begins a new one. */
  beginAttempt(problem: Problem, rules: Rules): OpenAttempt;
  /** An attempt ends once: later calls, such as "abandoned" on leaving, only return the same outcome. */
  recordAttempt(open: OpenAttempt, ending: Ending): Outcome;
  /** `draw` plans it for the active player. Undefined when that finds nothing to play. */
  startRun(draw: (player: Player, random: () => number) => RunRequest | undefined): Run | undefined;
  /** Its answers so far keep their effect on the puzzles and the rating. */
  closeRun(runId: string): void;
  /** While a test is open it returns that one. */
  startTest(request: TestRequest): Run | undefined;
}

export function trainingActions(context: ActionContext): TrainingActions {
  const { get, set, store, clock, newId, random } = context;
  const { savePart } = partActions(context);
  const outcomes = new WeakMap<OpenAttempt, Outcome>();

  function addRunEvent(player: Player, event: RunEvent): Run {
    const runs = withRunEvent(player.runs, event, get().catalogue);
    store.savePart(player.profile.id, 'runEvents', event);
    set(withPlayer(get(), { ...player, runs }));
    return runs[0];
  }

  const startRun: TrainingActions['startRun'] = (draw) => {
    const { player } = get();
    const request = player && draw(player, random);
    return request && addRunEvent(player, { id: newId(), createdAt: clock.now(), ...request });
  };

  return {
    rememberPuzzle: (puzzle, source) =>
      savePart('bookmarks', (_, player) => bookmarksAfterOpening(player, puzzle, source)),

    beginAttempt(problem, rules) {
      const { player } = get();
      if (!player) throw new Error('An attempt needs an active profile');
      return openAttempt(player, { id: newId(), problem, startedAt: clock.now() }, rules);
    },

    recordAttempt(open, ending) {
      const known = outcomes.get(open);
      if (known) return known;
      // Solve may be left after its profile has been left or deleted.
      const owner = findPlayer(get().players, open.profileId);
      if (!owner) return { ...open, attempt: closeAttempt(open, ending, clock.now()), newBest: false };
      const { player, outcome } = scoreAttempt(owner, open, ending, clock.now());
      outcomes.set(open, outcome);
      store.savePart(open.profileId, 'attempts', outcome.attempt);
      if (player !== owner) set(withPlayer(get(), player));
      return outcome;
    },

    startRun,

    closeRun(runId) {
      const { player } = get();
      if (player && findRun(player.runs, runId)?.isClosed === false) addRunEvent(player, { closed: runId });
    },

    startTest: (request) =>
      openTest(get().player?.runs ?? []) ?? startRun((player) => drawTest(player, request, random)),
  };
}
