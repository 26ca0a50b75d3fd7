import { pupilsGame, TEXTBOOK } from '../../../test/endings/pupils';
import { ENDING_IDS, type EndingId } from '../../chess/endings/material';
import { chaseFrom, shownFinish, withHint, withRound, withTakeBack } from './chase';
import { meritOf } from './merit';

function chaseOf(id: EndingId, seed: number) {
  const rounds = pupilsGame(id, TEXTBOOK[id], seed);
  return { ...chaseFrom(rounds[0].attack.before), rounds };
}

test.each(ENDING_IDS)('%s: a sound method earns three stars in most games', (id) => {
  const chases = Array.from({ length: 12 }, (_, seed) => chaseOf(id, seed));
  const best = chases.filter((chase) => shownFinish(chase) === 'mate' && meritOf(chase, id) === 3);
  expect(best.length).toBeGreaterThanOrEqual(9);
});

test('stars fall with the moves used, and with hints and take-backs', () => {
  const chase = chaseOf('twoRooks', 0);
  const lasting = (length: number) => ({ ...chase, rounds: Array(length).fill(chase.rounds[0]) });
  expect([11, 14, 20].map((length) => meritOf(lasting(length), 'twoRooks'))).toEqual([3, 2, 1]);
  expect([0, 1, 3, 4].map((aids) => meritOf({ ...lasting(6), aids }, 'twoRooks'))).toEqual([3, 2, 2, 1]);
});

test('taking a move back forgives no hint, and a hint already shown costs no more', () => {
  const { start, rounds } = chaseOf('queen', 0);
  const hinted = withHint(withHint(chaseFrom(start)));
  expect(withTakeBack(withTakeBack(withRound(hinted, rounds[0])))).toEqual({ ...chaseFrom(start), aids: 2 });
});
