import { plainlyMates } from '../../../test/coach/referees';
import { formatSan } from '../../../src/chess/san';
import { formatUci } from '../../../src/chess/uci';
import { Defender } from './defender';
import { MATE, verdictOf } from './score';
import { slipsByTurn } from './slips';

const [slips] = slipsByTurn({
  fen: 'r3k2r/pp1nbppp/2p1p1b1/8/5B2/2P2QNP/PPq1BPP1/R4RK1 b kq - 0 1',
  moves: ['e8c8', 'f3c6', 'b7c6', 'e2a6'],
});

/** Picks the allowed move with the highest of the given scores; any other scores 0. */
const engineWith = (scores) => ({
  async analyse(_fen, limit) {
    const allowed = limit.split('searchmoves ')[1].split(' ');
    return allowed
      .map((move) => ({ move, unit: 'cp', score: scores[move] ?? 0 }))
      .sort((first, second) => second.score - first.score);
  },
});

async function replyTo(uci, scores) {
  const { played, solution } = slips.find((slip) => formatUci(slip.played.move) === uci);
  const { reply } = await new Defender(engineWith(scores)).answer(played, solution);
  return formatSan(played.after, reply);
}

test('whatever the engine says, the reply walks into no short mate', async () => {
  const defender = new Defender(engineWith({ h7h6: 100 }));
  for (const { played, solution } of slips) {
    const { reply } = await defender.answer(played, solution);
    expect(plainlyMates(played.after.after(reply), 2)).toBe(false);
  }
});

test('a piece left hanging is taken, unless another move is really better', async () => {
  expect(await replyTo('f4b8', { c2b2: 320, c8b8: 300 })).toBe('Kxb8');
  expect(await replyTo('f4b8', { c2b2: 320, c8b8: 100 })).toBe('Qxb2');
});

test('a score near a border gets no verdict', () => {
  expect([3 - MATE, -1200, -400, -200, 20, 200, 400, MATE - 3].map(verdictOf)).toEqual([
    'mates',
    undefined,
    'wins',
    undefined,
    'level',
    undefined,
    'loses',
    'mated',
  ]);
});
