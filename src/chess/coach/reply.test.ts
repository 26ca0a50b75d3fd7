import { finish } from '../../../test/coach/deviations';
import { formatFen, parseFen } from '../fen';
import { formatSan } from '../san';
import { findReply, replyWork } from './reply';
import { Budget, SLICE_WORK } from './slices';

const sanOf = ({ ply }) => formatSan(ply.before, ply.move);

test.each([
  ['forks king and rook', 'r3k3/p5pp/8/3N4/8/8/P5PP/6K1 w - - 0 1', /^Nc7\+$/],
  ['leaves a queen that is bait for mate', '3r2k1/5ppp/8/8/3Q4/8/q4PPP/4R1K1 b - - 0 1', /^(?!Rxd4)/],
  ['catches a pawn before it queens', '8/8/8/P3k2p/8/8/8/7K b - - 0 1', /^Kd[56]$/],
  ['promotes without stalemating', '8/k1P5/2K5/8/8/8/8/8 w - - 0 1', /^c8=R$/],
  [
    'keeps its king out of a net',
    'r1b2rk1/ppq1p1b1/5p1p/2pp4/P2P1Pnp/2P2N1K/1P1NPPB1/1RBQ1R2 w - - 0 1',
    /^Nxh4$/,
  ],
  ['allows no perpetual check', '5k1r/p2Q4/1q2p1p1/1r2NPPp/1p3B1P/b4P2/7K/8 b - - 0 1', /^Rxe5$/],
])('the reply %s', (_, fen, san) => {
  expect(sanOf(finish(findReply(parseFen(fen))))).toMatch(san);
});

test('it reports the mates that it proves, for either side', () => {
  const smothering = finish(findReply(parseFen('1r5k/6pp/8/3Q2N1/8/8/1q4PP/7K w - - 0 1')));
  expect([sanOf(smothering), smothering.matesIn]).toEqual(['Nf7+', 4]);
  const forced = finish(findReply(smothering.ply.after));
  expect([sanOf(forced), forced.matesIn, forced.matedIn]).toEqual(['Kg8', 0, 3]);
});

test.each([
  ['a pawn ending', '8/5k2/3p4/1p1Pp2p/pP2Pp1P/P4P1K/8/8 b - - 0 1'],
  ['a board full of queens', 'rnbqkbnr/qqqqqqqq/8/8/8/8/QQQQQQQQ/RNBQKBNR w - - 0 1'],
])('in %s a reply takes only the work that is left, in small slices', (_, fen) => {
  const position = parseFen(fen);
  const budget = new Budget();
  const pauses = [(budget.spent = replyWork(position) / 2)];
  for (const work = findReply(position, 0, budget); !work.next().done;) pauses.push(budget.spent);
  expect(budget.spent).toBeLessThan(replyWork(position) * 1.05);
  const slices = [...pauses.slice(1), budget.spent].map((spent, index) => spent - pauses[index]);
  expect(Math.max(...slices)).toBeLessThan(3 * SLICE_WORK);
});

test('a search leaves the position on screen alone, and is not disturbed by another between its slices', () => {
  const fen = 'r1bq1rk1/1p1nbp1n/7p/p4Qp1/2B5/N1B2NP1/PP3P1P/R3R1K1 b - - 0 1';
  const position = parseFen(fen);
  const [first, second] = [findReply(position), findReply(position)];
  for (let slice = 0; slice < 30; slice++) {
    expect([first, second, second].map((work) => work.next().done)).toEqual([false, false, false]);
    expect(formatFen(position)).toBe(fen);
  }
  expect(sanOf(finish(first))).toBe(sanOf(finish(second)));
});
