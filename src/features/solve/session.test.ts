import { PITFALLS } from '../../../test/pitfallPuzzles';
import { formatUci, parseUci } from '../../chess/uci';
import { PAUSE_MS, Session, shownPosition } from './session';

jest.useFakeTimers();

function begin({ hintsAllowed = false } = {}) {
  const record = jest.fn();
  const clock = { now: () => Date.now(), monotonic: () => performance.now() };
  const session = new Session(PITFALLS.backRankInTwo, clock, { ticket: { hintsAllowed }, record });
  const state = session.store.getState;
  session.start();
  jest.advanceTimersByTime(PAUSE_MS.setup);
  return {
    session,
    record,
    state,
    play: (uci) => session.move(parseUci(shownPosition(state()), uci)),
    played: () => state().play.played.map(({ move }) => formatUci(move)),
  };
}

test('nothing that the player does while a reply is pending changes the attempt', () => {
  const { session, record, state, play, played } = begin();
  play('e2e8');
  session.move(state().play.solution[1].move);
  session.move(state().play.solution[3].move);
  play('d8e8');
  session.stepTo(0);
  session.showSolution();
  session.giveUp();
  expect(played()).toEqual(['a7a6', 'e2e8']);
  expect(state().study).toBeUndefined();
  jest.advanceTimersByTime(PAUSE_MS.replying);
  play('e1e8');
  expect(record.mock.calls).toEqual([[{ result: 'solved', activeMs: PAUSE_MS.replying, hinted: false }]]);
});

test('leaving drops the pending reply and records one abandoned attempt', () => {
  const { session, record, play, played } = begin();
  jest.advanceTimersByTime(3000);
  play('e2e8');
  session.leave();
  jest.runAllTimers();
  expect(played()).toHaveLength(2);
  expect(record.mock.calls).toEqual([[{ result: 'abandoned', activeMs: 3000 }]]);
});

test('a wrong move is recorded before its search starts, and leaving stops the search', () => {
  const { session, record, state, play } = begin();
  play('e2e7');
  session.leave();
  jest.runAllTimers();
  expect(record.mock.calls).toEqual([[{ result: 'failed', activeMs: 0, hinted: false }]]);
  expect(state().refutation).toBeUndefined();
});

test('a defence that arrives while the solution is shown waits in the mistake', () => {
  const { session, state, play } = begin();
  play('e2e7');
  session.showSolution();
  jest.runAllTimers();
  expect(state().study.line).toBe(state().play.solution);
  session.showMistake();
  expect(state().study.line[2]).toBe(state().refutation.defence);
});

test('the clock counts only the foreground, from the set-up move to the result', () => {
  const { session, play } = begin();
  jest.advanceTimersByTime(5000);
  session.setForeground(false);
  jest.advanceTimersByTime(60_000);
  session.setForeground(true);
  jest.setSystemTime(0);
  jest.advanceTimersByTime(2000);
  play('e2e7');
  session.setForeground(true);
  jest.advanceTimersByTime(9000);
  expect(session.activeMs()).toBe(7000);
});

test('a rated attempt gives no hint, and on a repeat each move has its own', () => {
  const rated = begin();
  rated.session.hint();
  expect(rated.state().play.hinted).toBe(false);

  const { session, state, play } = begin({ hintsAllowed: true });
  session.hint();
  expect(state().play.hint).toBe('piece');
  session.hint();
  expect(state().play.hint).toBe('move');
  play('e2e8');
  expect(state().play).toMatchObject({ hint: undefined, hinted: true });
});
