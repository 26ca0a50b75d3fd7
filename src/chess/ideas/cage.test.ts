import { expectFence, gameOf, kingIn, nameOf, sampleLines, waiting } from '../../../test/coach/ideaReferee';
import { Geometry } from '../geometry';
import { cageOf } from './cage';

const namesOf = (pieces) => pieces.map(({ square }) => nameOf(square)).sort();

test('in a mate, each square round the king is put down to one piece, and chess.js agrees on its duty', () => {
  for (const line of sampleLines(3, 150)) {
    const mate = line.at(-1).after;
    const game = gameOf(mate);
    const { checkers, helpers, blockers } = cageOf(mate);
    expect(namesOf(checkers.map(({ piece }) => piece))).toEqual(
      game.attackers(kingIn(game), waiting(game)).sort(),
    );
    const accounted = namesOf(blockers);
    for (const square of accounted) expect(game.get(square).color).toBe(game.turn());
    for (const { piece, covers, protects } of [...checkers, ...helpers]) {
      expectFence(mate, { kind: 'covers', piece, squares: covers });
      for (const ward of protects) expectFence(mate, { kind: 'protects', piece, ward });
      accounted.push(...covers.map(nameOf), ...namesOf(protects));
    }
    expect(accounted.sort()).toEqual(Geometry.KING_STEPS[mate.kingOf(mate.turn)].map(nameOf).sort());
  }
});
