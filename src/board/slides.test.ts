import { PITFALLS } from '../../test/pitfallPuzzles';
import { parseLine } from '../chess/line';
import { squareName } from '../chess/square';
import { slidesBetween } from './slides';

const slides = (first, second) =>
  slidesBetween(first.board, second.board).map(({ from, to }) => squareName(from) + squareName(to));

test.each([
  ['opponentCastles', 0, ['h8f8', 'e8g8'], ['g8e8', 'f8h8']],
  ['enPassant', 1, ['d5e6'], ['e6d5']],
  ['knightPromotion', 1, ['f7f8'], ['f8f7']],
  ['backRankInTwo', 2, ['d8e8'], ['e8d8']],
])('%s slides the right pieces forwards and backwards', (name, index, forwards, backwards) => {
  const { before, after } = parseLine(PITFALLS[name].fen, PITFALLS[name].moves)[index];
  expect(slides(before, after)).toEqual(forwards);
  expect(slides(after, before)).toEqual(backwards);
});

test('nothing slides from one puzzle to another', () => {
  const [first, second] = [PITFALLS.enPassant, PITFALLS.threeMates].map(
    ({ fen, moves }) => parseLine(fen, moves)[0].before,
  );
  expect(slides(first, second)).toEqual([]);
});
