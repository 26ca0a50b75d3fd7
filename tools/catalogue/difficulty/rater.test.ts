import { MATES } from '../../../test/difficulty/mates';
import { loadRater } from './rater';

const rate = loadRater();
const mates = Object.values(MATES);

function withColorsSwapped({ fen, moves }) {
  const swapCase = (text) =>
    text.replace(/[a-z]/gi, (letter) => (letter < 'a' ? letter.toLowerCase() : letter.toUpperCase()));
  const flipRanks = (text) => text.replace(/\d/g, (rank) => 9 - rank);
  const [placement, turn, castling, enPassant] = fen.split(' ');
  const fields = [
    swapCase(placement.split('/').reverse().join('/')),
    turn === 'w' ? 'b' : 'w',
    swapCase(castling),
    flipRanks(enPassant),
  ];
  return { fen: fields.join(' '), moves: moves.map(flipRanks) };
}

// If this fails and the model is unchanged, a feature has changed under it: undo that, or train again.
test('the features are those that the committed model was trained on', () => {
  expect(mates.map(rate)).toEqual([1274, 1552, 2088, 1438, 2060, 2282, 2033, 2044, 2121, 781, 812, 1572]);
});

test('a decoy sacrifice rates far above plain trades of the same length', () => {
  expect(rate(MATES.rookDecoy) - rate(MATES.backRankTrades)).toBeGreaterThan(400);
});

test('a rating does not depend on what was rated before', () => {
  expect([...mates].reverse().map(rate).reverse()).toEqual(mates.map(rate));
});

test('a rating depends on neither the solver’s colour nor the move counters', () => {
  const ratings = mates.map(rate);
  expect(mates.map(withColorsSwapped).map(rate)).toEqual(ratings);
  expect(mates.map(({ fen, moves }) => rate({ fen: fen.replace(/\d+ \d+$/, '37 112'), moves }))).toEqual(
    ratings,
  );
});
