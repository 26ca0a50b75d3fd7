import type { Puzzle } from '../catalogue/puzzle';
import { bookmarkAt } from '../training/continue';
import { type Ending, issueTicket, type Outcome, scoreAttempt, type Ticket } from '../training/scoring';
import { drawTest, type TestRequest } from '../training/testBuilder';
import { beginTest, type Test } from '../training/tests';
import { type ActionContext, findPlayer, withPlayer } from './appData';

export interface TrainingActions {
  /** Stores the puzzle as the one that Continue returns to. For practice, not for tests. */
  rememberPuzzle(puzzle: Puzzle): void;
  /** Changes nothing, so a state initialiser may call it. Retry takes a new ticket. */
  beginAttempt(puzzle: Puzzle, testId?: string): Ticket;
  /** A ticket ends once: later calls, such as "abandoned" on leaving, only return the same outcome. */
  recordAttempt(ticket: Ticket, ending: Ending): Outcome;
  /** While a test is open it returns that one. Undefined when no test can be built. */
  startTest(request: TestRequest): Test | undefined;
  /** The test's answers so far keep their effect on the puzzles and the rating. */
  discardTest(testId: string): void;
}

export function trainingActions({ get, set, store, clock, newId, random }: ActionContext): TrainingActions {
  const outcomes = new WeakMap<Ticket, Outcome>();

  return {
    rememberPuzzle(puzzle) {
      const { player } = get();
      if (!player) return;
      const bookmark = bookmarkAt(player.progress, puzzle);
      if (player.bookmark?.puzzleId === puzzle.id && player.bookmark.results === bookmark.results) return;
      store.saveBookmark(player.profile.id, bookmark);
      set(withPlayer(get(), { ...player, bookmark }));
    },

    beginAttempt(puzzle, testId) {
      const { player } = get();
      if (!player) throw new Error('An attempt needs an active profile');
      return issueTicket(player, { id: newId(), puzzle, testId, startedAt: clock.now() });
    },

    recordAttempt(ticket, ending) {
      const known = outcomes.get(ticket);
      if (known) return known;
      // Solve may unmount after its profile has been left or deleted.
      const owner = findPlayer(get().players, ticket.profileId);
      if (!owner)
        return { rated: false, ratingDelta: 0, rating: ticket.rating, bestMs: undefined, newBest: false };
      const { attempt, player, outcome } = scoreAttempt(owner, ticket, ending);
      outcomes.set(ticket, outcome);
      store.addAttempt(ticket.profileId, attempt);
      if (attempt.result !== 'abandoned') set(withPlayer(get(), player));
      return outcome;
    },

    startTest(request) {
      const { player, catalogue } = get();
      if (!player || player.tests.open) return player?.tests.open;
      const drawn = drawTest(player, request, random);
      if (!drawn) return undefined;
      const plan = { id: newId(), ...drawn, createdAt: clock.now() };
      const open = beginTest(plan, catalogue);
      store.addTestEvent(player.profile.id, plan);
      set(withPlayer(get(), { ...player, tests: { ...player.tests, open } }));
      return open;
    },

    discardTest(testId) {
      const { player } = get();
      if (!player || player.tests.open?.id !== testId) return;
      store.addTestEvent(player.profile.id, { discarded: testId });
      set(withPlayer(get(), { ...player, tests: { ...player.tests, open: undefined } }));
    },
  };
}
