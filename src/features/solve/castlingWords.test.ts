import { loadBundledCatalogue } from '../../catalogue/bundled';
import { parseFen } from '../../chess/fen';
import { parseLine } from '../../chess/line';
import { createTranslator } from '../../i18n/translator';
import { castlingWords } from './castlingWords';
import { solveLocales } from './locales';

const t = createTranslator('en', [solveLocales]).getFixedT(null, 'solve');

test.each([
  ['r3k2r/8/8/8/8/8/8/R3K2R w KQkq', ''],
  ['r4k1r/8/8/8/8/8/8/1R2K1R1 w -', ''],
  ['4k3/8/8/8/8/8/8/4K2R w K', ''],
  ['4k3/8/8/8/8/8/8/4K2r w -', ''],
  ['4k2r/8/8/8/8/8/8/4K3 w -', 'Black may no longer castle.'],
  ['r3k2r/8/8/8/8/8/8/R3K2R w -', 'Neither side may castle any more.'],
  [
    'r3k2r/8/8/8/8/8/8/R3K2R w Kq',
    'White may no longer castle queenside. Black may no longer castle kingside.',
  ],
])('%s: "%s"', (fen, words) => {
  expect(castlingWords(t, parseFen(`${fen} - 0 1`))).toBe(words);
});

test('a puzzle whose mate depends on a lost right says so', () => {
  const { fen, moves } = loadBundledCatalogue().find('pu6e5s0o');
  expect(castlingWords(t, parseLine(fen, moves)[0].after)).toMatch(/may no longer castle/);
});
