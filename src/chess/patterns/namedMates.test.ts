import { parseFen } from '../fen';
import { isCheckmate } from '../rules';
import { namedMateOf } from './namedMates';
import { NAMED_MATES } from './tags';

const DIAGRAMS = {
  backRankMate: '3R2k1/5ppp/8/8/8/8/8/6K1',
  smotheredMate: '6rk/5Npp/8/8/8/8/8/6K1',
  anastasiaMate: '8/4N1pk/8/8/8/7R/8/6K1',
  arabianMate: '7k/7R/5N2/8/8/8/8/6K1',
  hookMate: '4R3/4kp2/5N2/4P3/8/8/8/3R2K1',
  bodenMate: '2kr4/3p4/B7/8/5B2/8/8/6K1',
  doubleBishopMate: '7k/7p/8/3BB3/8/8/8/6K1',
  dovetailMate: '8/8/3pp3/3pk3/5Q2/6P1/8/6K1',
  epauletteMate: '3rkr2/8/4Q3/8/8/8/8/6K1',
  swallowstailMate: '3r1r2/4k3/R3Q3/8/8/8/8/6K1',
  operaMate: '3Rk3/5p2/8/6B1/8/8/8/6K1',
  pillsburysMate: '5rk1/5p1p/8/8/8/8/1B6/4K1R1',
  morphysMate: '7k/7p/5B2/8/8/8/8/4K1R1',
  cornerMate: '7k/5N1p/8/8/8/8/8/4K1R1',
  killBoxMate: '4Rk2/8/6Q1/8/8/8/8/6K1',
  triangleMate: '8/4p3/4k3/3R1Q2/8/8/8/6K1',
  vukovicMate: '4k3/4R3/4NP2/8/8/8/8/6K1',
  blindSwineMate: '5rk1/6RR/8/8/8/8/8/6K1',
  balestraMate: '4k3/8/2B2Q2/8/8/8/8/6K1',
  lolliMate: '6k1/5pQp/5Pp1/8/8/8/8/6K1',
  grecoMate: '7k/6p1/8/7Q/2B5/8/8/6K1',
  anderssenMate: '6kR/6P1/5K2/8/8/8/8/8',
  blackburneMate: '5rk1/7B/8/6N1/8/8/1B6/6K1',
  damianoMate: '5rk1/6pQ/6P1/8/8/8/8/6K1',
  ladderMate: 'R3k3/1R6/8/8/8/8/8/6K1',
};

const mirrored = (diagram) => diagram.replace(/[^/]+/g, (rank) => [...rank].reverse().join(''));
const swapCase = (letter) => (letter < 'a' ? letter.toLowerCase() : letter.toUpperCase());
const recoloured = (diagram) => diagram.split('/').reverse().join('/').replace(/[a-z]/gi, swapCase);

function nameOf(diagram, turn = 'b') {
  const position = parseFen(`${diagram} ${turn} - - 0 1`);
  expect(isCheckmate(position)).toBe(true);
  return namedMateOf(position);
}

test.each(NAMED_MATES)('%s is recognised on either wing and for either colour', (name) => {
  for (const diagram of [DIAGRAMS[name], mirrored(DIAGRAMS[name])]) {
    expect([nameOf(diagram), nameOf(recoloured(diagram), 'w')]).toEqual([name, name]);
  }
});

test.each([
  ['a gap in the pawn wall', '3R2k1/5p1p/7P/8/8/8/8/6K1'],
  ['a second bishop that stands idle', '3qkb2/3pp3/8/7B/8/8/8/2B3K1'],
  ['a knight and a rook away from the corner', '3rkb2/R7/5N2/8/8/8/8/6K1'],
  ['a double check by rook and bishop', '3qkb2/5p2/8/1B6/8/8/8/4R1K1'],
  ['a knight mate with an open flight', '7k/4NNpp/8/8/8/8/8/6K1'],
  ['a king instead of the second rook', 'R3k3/8/4K3/8/8/8/8/8'],
  ['a bishop behind the queen', '5rk1/5ppQ/8/8/8/3B4/8/6K1'],
])('%s has no name', (_, diagram) => {
  expect(nameOf(diagram)).toBeUndefined();
});
