import { seededRandom } from '../../../test/fakes/seeded';
import { loadEndingTable as tables } from '../../catalogue/endingTables';
import { formatFen, parseFen } from '../fen';
import { formatUci, parseUci } from '../uci';
import { ENDING_IDS } from './material';
import { finishOf, playRound } from './round';
import { chooserWith, setUpEnding } from './setUp';
import { movesToMate, NEVER } from './table';

function play(fen: string, uci: string, random = () => 0) {
  const position = parseFen(fen);
  const round = playRound(tables, position, parseUci(position, uci), chooserWith(random));
  return { cost: round.cost, reply: round.defence && formatUci(round.defence.move), finish: finishOf(round) };
}

test.each([
  ['4k3/8/4K3/8/8/8/8/R7 w - -', 'a1a8', { cost: 0, finish: 'mate' }],
  ['4k3/8/4K3/8/8/8/8/R7 w - - 98 50', 'a1a8', { cost: 0, finish: 'mate' }],
  ['4k3/8/4K3/8/8/8/8/R7 w - - 98 50', 'a1a7', { finish: 'fiftyMoves' }],
  ['4k3/8/4K3/8/8/8/8/R7 w - - 96 49', 'a1a7', { finish: undefined }],
  ['7k/8/6K1/8/8/8/8/R7 w - -', 'a1a2', { cost: 1, reply: 'h8g8', finish: undefined }],
  ['7k/8/6K1/8/8/8/8/5Q2 w - -', 'f1f7', { cost: NEVER, finish: 'stalemate' }],
  ['8/8/8/3k4/8/8/8/K1Q5 w - -', 'c1c5', { reply: 'd5c5', finish: 'lostPiece' }],
  ['7K/8/8/8/4B3/2k5/8/N7 w - -', 'e4b1', { reply: 'c3b2', finish: 'doomedPiece' }],
  ['8/8/8/3k4/8/8/8/K1R4R w - - 98 50', 'c1c5', { reply: 'd5c5', finish: undefined }],
])('%s, %s: %j', (fen, uci, expected) => {
  expect(play(fen, uci)).toMatchObject(expected);
});

test('the defence varies among replies that last equally long', () => {
  const replies = [0, 0.99].map((draw) => play('k7/8/2K5/8/8/8/8/6R1 w - -', 'g1h1', () => draw).reply);
  expect(replies.sort()).toEqual(['a8a7', 'a8b8']);
});

test.each(ENDING_IDS)('%s starts from varied positions, each legal and won', (id) => {
  const choose = chooserWith(seededRandom(1));
  const fens = Array.from({ length: 100 }, () => formatFen(setUpEnding(tables, id, choose)));
  const distances = fens.map((fen) => movesToMate(tables, parseFen(fen)));
  expect(new Set(fens).size).toBeGreaterThan(95);
  expect(distances.filter((distance) => distance < 5 || distance === NEVER)).toEqual([]);
});
