import { parseFen } from '../fen';
import { squareName } from '../square';
import { boxOf } from './box';

test.each([
  ['a rook on the seventh rank', '3k4/7R/8/3K4/8/8/8/8 w - -', 'a8 b8 c8 d8 e8 f8 g8'],
  ['a check that runs through the king', '8/7k/8/8/8/8/8/K5RR b - -', ''],
  ['two bishops', '8/3k4/8/3BB3/8/8/8/K7 b - -', 'c8 d7 d8 e7 e8 f8'],
])('the box left by %s', (_, fen, squares) => {
  expect(boxOf(parseFen(fen)).map(squareName).sort().join(' ')).toBe(squares);
});
