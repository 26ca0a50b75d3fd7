import { PITFALLS } from '../../../../test/pitfallPuzzles';
import { formatUci, parseUci } from '../../../chess/uci';
import { LiveAttempt, PAUSE_MS } from './liveAttempt';

jest.useFakeTimers();

function begin({ hintsAllowed = false } = {}) {
  const record = jest.fn();
  const clock = { now: () => Date.now(), monotonic: () => performance.now() };
  const attempt = new LiveAttempt({ problem: PITFALLS.backRankInTwo, hintsAllowed }, clock, record);
  const play = () => attempt.state.getState().play;
  attempt.setWatched(true);
  jest.advanceTimersByTime(PAUSE_MS.setup);
  return {
    attempt,
    record,
    play,
    move: (uci) => attempt.move(parseUci(play().played.at(-1).after, uci)),
    played: () => play().played.map(({ move }) => formatUci(move)),
  };
}

test('nothing that the player does while a reply is pending changes the attempt', () => {
  const { attempt, record, play, move, played } = begin();
  move('e2e8');
  attempt.move(play().solution[1].move);
  attempt.move(play().solution[3].move);
  move('d8e8');
  attempt.giveUp();
  expect(played()).toEqual(['a7a6', 'e2e8']);
  jest.advanceTimersByTime(PAUSE_MS.replying);
  move('e1e8');
  expect(record.mock.calls).toEqual([[{ result: 'solved', activeMs: PAUSE_MS.replying, hinted: false }]]);
});

test('leaving drops the pending reply and records one abandoned attempt', () => {
  const { attempt, record, move, played } = begin();
  jest.advanceTimersByTime(3000);
  move('e2e8');
  attempt.abandon();
  attempt.setWatched(true);
  attempt.abandon();
  jest.runAllTimers();
  expect(played()).toHaveLength(2);
  expect(record.mock.calls).toEqual([[{ result: 'abandoned', activeMs: 3000 }]]);
});

test('a move on a screen that is sliding away is not played', () => {
  const { attempt, record, move } = begin();
  attempt.abandon();
  move('e2e7');
  expect(record.mock.calls).toEqual([[{ result: 'abandoned', activeMs: 0 }]]);
});

test('a wrong move is recorded with its step, and leaving then records nothing more', () => {
  const { attempt, record, move } = begin();
  move('e2e8');
  jest.runAllTimers();
  move('e1e7');
  attempt.abandon();
  expect(record.mock.calls).toMatchObject([[{ result: 'failed', wrongMove: { step: 3, uci: 'e1e7' } }]]);
});

test('out of sight the clock stands and the reply waits, and the result stops the clock for good', () => {
  const { attempt, move, played } = begin();
  jest.advanceTimersByTime(5000);
  move('e2e8');
  attempt.setWatched(false);
  jest.advanceTimersByTime(60_000);
  expect(played()).toHaveLength(2);
  attempt.setWatched(true);
  jest.setSystemTime(0);
  jest.advanceTimersByTime(2000);
  move('e1e8');
  attempt.setWatched(true);
  jest.advanceTimersByTime(9000);
  expect(attempt.activeMs()).toBe(7000);
});

test('a rated attempt gives no hint; on a repeat each move has its idea, its piece and itself', () => {
  const rated = begin();
  rated.attempt.hint();
  expect(rated.play().hinted).toBe(false);

  const { attempt, play, move } = begin({ hintsAllowed: true });
  for (const hint of ['idea', 'piece', 'move', 'move']) {
    attempt.hint();
    expect(play().hint).toBe(hint);
  }
  move('e2e8');
  expect(play()).toMatchObject({ hint: undefined, hinted: true });
});
