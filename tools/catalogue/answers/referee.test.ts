import { parseFen } from '../../../src/chess/fen';
import { parseUci } from '../../../src/chess/uci';
import { rule } from './referee';

const position = parseFen('6k1/5ppp/8/8/8/8/7P/3R2K1 b - - 0 1');

test.each([
  ['cp 300', 'cp 0', true],
  ['cp 0', 'cp -300', true],
  ['cp -900', 'mate -12', true],
  ['cp 230', 'cp 150', false],
  ['mate 3', 'cp 400', false],
  ['cp -300', 'cp -900', false],
  ['mate -9', 'mate -1', false],
])('where the best reply scores %s, whether %s changes the outcome is %s', async (best, tried, changes) => {
  const engine = {
    async analyse(_fen, limit) {
      const [move, unit, score] = (limit.endsWith('g8h8') ? `g8h8 ${tried}` : `g8f8 ${best}`).split(' ');
      return [{ move, unit, score: Number(score) }];
    },
  };
  const ruling = await rule(engine, position, 1);
  expect(await ruling.changesOutcome(parseUci(position, 'g8h8'))).toBe(changes);
});
