import { parseFen } from '../fen';
import { isCheckmate } from '../rules';
import { namedMateOf } from './namedMates';
import { NAMED_MATES } from './tags';
import { tagsOf } from './tagsOf';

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
  ['a gap in the pawn wall', '3R2k1/5p1p/7B/8/8/8/8/6K1'],
  ['a knight mate with an open flight', '7k/4NNpp/8/8/8/8/8/6K1'],
  ['a king instead of the second rook', 'R3k3/8/4K3/8/8/8/8/8'],
  ['a bishop behind the queen', '5rk1/5ppQ/8/8/8/3B4/8/6K1'],
])('%s has no name', (_, diagram) => {
  expect(nameOf(diagram)).toBeUndefined();
});

test.each([
  ['3r2k1/p4ppp/8/8/8/8/4Q3/4R1K1 b - - 0 1', 'a7a6 e2e8 d8e8 e1e8', ['backRankMate', 'sacrifice']],
  ['3r2k1/p4ppp/8/8/8/8/4R3/4R1K1 b - - 0 1', 'a7a6 e2e8 d8e8 e1e8', ['backRankMate']],
  ['k1K5/ppb5/1P6/8/8/8/8/R7 b - - 0 1', 'c7b8 a1a6 b7a6 b6b7', ['sacrifice', 'quietMove']],
  ['6bk/4p2p/8/3P4/8/8/1B6/6K1 b - - 0 1', 'e7e5 d5e6', ['discoveredCheck']],
  ['3qkb2/p2p1p2/8/8/4N3/8/8/4R1K1 b - - 0 1', 'a7a6 e4f6', ['doubleCheck']],
  ['6nb/5Ppk/p5pp/8/8/8/8/6K1 b - - 0 1', 'a6a5 f7f8n', ['smotheredMate', 'promotion']],
  ['4rkr1/p3p1p1/8/8/8/8/8/4K2R b K - 0 1', 'a7a6 e1g1', []],
  ['3r2k1/p4ppp/8/8/8/8/8/4R1K1 b - - 0 1', 'a7a6 e1e8', []],
])('%s with %s is tagged %j', (fen, moves, tags) => {
  expect(tagsOf(fen, moves.split(' '))).toEqual(tags);
});
