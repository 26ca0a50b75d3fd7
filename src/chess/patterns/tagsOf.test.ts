import { loadBundledCatalogue } from '../../catalogue/bundled';
import { tagsOf } from './tagsOf';

test.each([
  ['3r2k1/p4ppp/8/8/8/8/4Q3/4R1K1 b - - 0 1', 'a7a6 e2e8 d8e8 e1e8', ['backRankMate', 'sacrifice']],
  ['3r2k1/p4ppp/8/8/8/8/4R3/4R1K1 b - - 0 1', 'a7a6 e2e8 d8e8 e1e8', ['backRankMate']],
  ['k1K5/ppb5/1P6/8/8/8/8/R7 b - - 0 1', 'c7b8 a1a6 b7a6 b6b7', ['sacrifice', 'quietMove', 'zugzwang']],
  ['6bk/4p2p/8/3P4/8/8/1B6/6K1 b - - 0 1', 'e7e5 d5e6', ['discoveredCheck']],
  ['3qkb2/p2p1p2/8/8/4N3/8/8/4R1K1 b - - 0 1', 'a7a6 e4f6', ['doubleCheck']],
  ['6nb/5Ppk/p5pp/8/8/8/8/6K1 b - - 0 1', 'a6a5 f7f8n', ['smotheredMate', 'promotion']],
  ['4rkr1/p3p1p1/8/8/8/8/8/4K2R b K - 0 1', 'a7a6 e1g1', ['epauletteMate']],
  ['3r2k1/p4ppp/8/8/8/8/8/4R1K1 b - - 0 1', 'a7a6 e1e8', []],
  ['r6k/6pp/7N/8/8/1Q6/8/6K1 b - - 0 1', 'a8f8 b3g8 f8g8 h6f7', ['smotheredMate', 'sacrifice', 'deflection']],
  ['r6k/6pp/7N/8/8/1Q6/8/6K1 b - - 0 1', 'a8e8 b3g8 e8g8 h6f7', ['smotheredMate', 'sacrifice', 'selfBlock']],
])('%s with %s is tagged %j', (fen, moves, tags) => {
  expect(tagsOf(fen, moves.split(' '))).toEqual(tags);
});

test('a reply to a check is no quiet move', () => {
  const { fen, moves } = loadBundledCatalogue().find('qtf93725');
  expect(tagsOf(fen, moves)).not.toContain('quietMove');
});
