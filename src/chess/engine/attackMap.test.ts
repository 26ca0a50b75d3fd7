import { seededPick } from '../../../test/coach/deviations';
import { PERFT_POSITIONS } from '../../../test/perftPositions';
import { formatFen, parseFen } from '../fen';
import { MAX_MOVES, promotionOf, toOf } from '../move';
import { opposite, Role } from '../piece';
import { Position } from '../position';
import { legalMoves } from '../rules';
import { SQUARES } from '../square';
import { ARMIES, AttackMap } from './attackMap';
import { generateCaptures } from './captures';
import { standingScore } from './standingScore';

const pick = seededPick(1);
const positions = PERFT_POSITIONS.flatMap(({ fen }) => {
  const game = [parseFen(fen)];
  while (game.length < 150 && legalMoves(game.at(-1)).length > 0)
    game.push(game.at(-1).after(pick(legalMoves(game.at(-1)))));
  return game.filter((position) => !position.isCheck());
});

function mapOf(position) {
  const map = new AttackMap(position);
  map.draw();
  return map;
}

function expectAlways(claim) {
  expect(positions.length).toBeGreaterThan(500);
  expect(positions.filter((position) => !claim(position, mapOf(position))).map(formatFen)).toEqual([]);
}

test('the map shows the squares that each side attacks', () => {
  expectAlways((position, { attackers }) =>
    ARMIES.every((army, color) =>
      SQUARES.every((square) => Boolean(attackers[square] & army) === position.isAttacked(square, color)),
    ),
  );
});

test('the captures read from it are legal, and include all that cannot be taken back', () => {
  const out = new Int32Array(MAX_MOVES);
  expectAlways((position, map) => {
    const captures = out.slice(0, generateCaptures(map, 0, out));
    const legal = legalMoves(position);
    const free = legal.filter(
      (move) =>
        position.board[toOf(move)] !== 0 &&
        (promotionOf(move) ?? Role.Queen) === Role.Queen &&
        !position.after(move).isAttacked(toOf(move), opposite(position.turn)),
    );
    return captures.every((move) => legal.includes(move)) && free.every((move) => captures.includes(move));
  });
});

test('the score read from it is the same with the colours swapped', () => {
  expectAlways((position, map) => {
    const swapped = new Position();
    swapped.turn = opposite(position.turn);
    position.board.forEach((piece, square) => piece && swapped.place(piece ^ 8, square ^ 56));
    return standingScore(mapOf(swapped)) === standingScore(map);
  });
});
