import { Chess } from 'chess.js';
import * as fc from 'fast-check';
import { loadEndingTable as tables } from '../../catalogue/endingTables';
import { formatFen, parseFen } from '../fen';
import { Color, makePiece, opposite, Role } from '../piece';
import { Position } from '../position';
import { SQUARES } from '../square';
import { ENDING_IDS, ENDING_ROLES, type EndingId } from './material';
import { movesToMate, NEVER } from './table';

const distanceOf = (fen: string) => movesToMate(tables, parseFen(fen));

function positionsOf(id: EndingId) {
  const roles = [Role.King, ...ENDING_ROLES[id]];
  const squares = fc.shuffledSubarray([...SQUARES], {
    minLength: roles.length + 1,
    maxLength: roles.length + 1,
  });
  return fc
    .tuple(fc.constantFrom(Color.White, Color.Black), squares)
    .map(([color, [loneKing, ...others]]) => {
      const position = new Position();
      position.turn = color;
      position.place(makePiece(opposite(color), Role.King), loneKing);
      roles.forEach((role, nth) => position.place(makePiece(color, role), others[nth]));
      return position;
    })
    .filter((position) => !position.afterPass().isCheck())
    .map(formatFen);
}

/** One more than the best successor's, by the rules as chess.js knows them. */
function distanceBySuccessors(fen: string) {
  const chess = new Chess(fen);
  const afterEach = (measure: () => number) =>
    chess.moves().map((move) => {
      chess.move(move);
      const value = measure();
      chess.undo();
      return value;
    });
  const defended = () =>
    chess.isStalemate() ? NEVER : Math.max(0, ...afterEach(() => distanceOf(chess.fen())));
  return 1 + Math.min(...afterEach(defended));
}

test('the longest mates are the published ones', () => {
  const longest = ENDING_IDS.map((id) =>
    tables(id).reduce((most, distance) => (distance > most ? distance : most)),
  );
  expect(longest).toEqual([7, 10, 16, 19, 33]);
});

test.each(ENDING_IDS)('%s: each distance is one more than the best successor’s, for either colour', (id) => {
  fc.assert(
    fc.property(positionsOf(id), (fen) => expect(distanceOf(fen)).toBe(distanceBySuccessors(fen))),
    { seed: 12, numRuns: 12 },
  );
});

test.each([
  ['a lone bishop', '8/8/8/3k4/8/8/8/KB6 w - -', NEVER],
  ['bishops of one colour', 'k7/8/1K6/8/8/8/8/1B1B4 w - -', NEVER],
  ['a fork of bishop and knight', '7K/8/8/8/8/8/1k6/NB6 w - -', NEVER],
  ['a mate in one', '4k3/8/4K3/8/8/8/8/R7 w - -', 1],
  ['the same for Black, on its side', '7r/8/8/8/K1k5/8/8/8 b - -', 1],
])('%s', (_, fen, distance) => {
  expect([distanceOf(fen), distanceBySuccessors(fen)]).toEqual([distance, distance]);
});
