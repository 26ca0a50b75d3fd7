import { MATES } from '../../../test/difficulty/mates';
import { admit } from './admit';

// The same proof, without a process for each core.
jest.mock('../proof/proveAll', () => ({
  flawsOf: async (lines) => lines.map((line) => jest.requireActual('../proof/prove').flawOf(line)),
}));

const TWO_SOLUTIONS = {
  fen: '1Q6/1p6/8/p1b1q1kp/P7/1P3p1P/8/7K w - - 0 49',
  moves: ['b8b7', 'e5a1', 'h1h2', 'c5d6'],
};
const rated = (id, line, rating = 1500) => ({ id, ...line, rating });
const idsOf = ({ admitted }) => admitted.map(({ lichess }) => lichess.id);

test('keeps the id and the human rating of a sound puzzle, and says why it refuses another', async () => {
  expect(await admit([rated('sound', MATES.promotion, 2345), rated('twice', TWO_SOLUTIONS)], [], 5)).toEqual({
    admitted: [{ ...MATES.promotion, lichess: { id: 'sound', rating: 2345 } }],
    refusals: [expect.stringContaining('twice: a second solution')],
  });
});

test('passes over ratings that fit no group', async () => {
  const mates = [rated('easy', MATES.promotion, 1199), rated('hard', MATES.mateInOne, 2200)];
  expect(await admit(mates, [], 5)).toEqual({ admitted: [], refusals: [] });
});

test('takes no id and no position twice', async () => {
  const pool = [MATES.rookDecoy, { ...MATES.mateInOne, lichess: { id: 'old', rating: 1300 } }];
  const mates = [
    rated('old', MATES.mateInOne),
    rated('mined', MATES.rookDecoy),
    rated('new', MATES.promotion),
    rated('new', MATES.sacrifice),
    rated('copy', MATES.promotion),
  ];
  const admission = await admit(mates, pool, 5);
  expect(idsOf(admission)).toEqual(['new']);
  expect(admission.refusals).toEqual([
    expect.stringContaining('mined: it repeats'),
    'new: an earlier row has this id',
    expect.stringContaining('copy: it repeats'),
  ]);
});

test('fills a group to its limit, giving a refused puzzle’s place to the next', async () => {
  const pool = [{ ...MATES.underpromotion, lichess: { id: 'old', rating: 1300 } }];
  const mates = [
    rated('twice', TWO_SOLUTIONS),
    rated('next', MATES.promotion),
    rated('late', MATES.sacrifice),
    rated('longer', MATES.rookDecoy),
  ];
  expect(idsOf(await admit(mates, pool, 2))).toEqual(['longer', 'next']);
});
