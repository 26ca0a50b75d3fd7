import { finish } from '../../../test/coach/deviations';
import { formatFen, parseFen } from '../fen';
import { formatSan } from '../san';
import { findReply } from './reply';

const sanOf = ({ ply }) => formatSan(ply.before, ply.move);

test.each([
  ['forks king and rook', 'r3k3/p5pp/8/3N4/8/8/P5PP/6K1 w - - 0 1', /^Nc7\+$/],
  ['leaves a queen that is bait for mate', '3r2k1/5ppp/8/8/3Q4/8/q4PPP/4R1K1 b - - 0 1', /^(?!Rxd4)/],
  ['catches a pawn before it queens', '8/8/8/P3k2p/8/8/8/7K b - - 0 1', /^Kd[56]$/],
  ['promotes without stalemating', '8/k1P5/2K5/8/8/8/8/8 w - - 0 1', /^c8=R$/],
])('the reply %s', (_, fen, san) => {
  expect(sanOf(finish(findReply(parseFen(fen))))).toMatch(san);
});

test('it reports the mates that it proves, for either side', () => {
  const smothering = finish(findReply(parseFen('1r5k/6pp/8/3Q2N1/8/8/1q4PP/7K w - - 0 1')));
  expect([sanOf(smothering), smothering.matesIn]).toEqual(['Nf7+', 4]);
  const forced = finish(findReply(smothering.ply.after));
  expect([sanOf(forced), forced.matesIn, forced.matedIn]).toEqual(['Kg8', 0, 3]);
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
