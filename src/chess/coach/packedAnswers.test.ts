import { seededPick } from '../../../test/coach/deviations';
import { parseFen } from '../fen';
import { legalMoves } from '../rules';
import { VERDICTS } from './answer';
import { packTurn, unpackAnswer } from './packedAnswers';

test.each([
  ['castling and en passant', 'r3k2r/p1ppqpb1/bn2pnp1/3PN3/1p2P3/2N2Q1p/PPPBBPPP/R3K2R w KQkq - 0 1'],
  ['promotions', 'n1n5/PPPk4/8/8/8/8/4Kppp/5N1N b - - 0 1'],
])('any answers come back as they were packed, with %s', (_, fen) => {
  const pick = seededPick(1);
  const position = parseFen(fen);
  for (const choices of [1, 4, 100]) {
    const answers = new Map(
      legalMoves(position)
        .slice(1)
        .map((move) => [
          move,
          {
            reply: pick(legalMoves(position.after(move)).slice(0, choices)),
            verdict: pick([undefined, ...VERDICTS]),
          },
        ]),
    );
    const packed = packTurn(position, (move) => answers.get(move));
    expect(packed).toMatch(/^[#-~]+$/);
    expect([...answers.keys()].map((move) => unpackAnswer(packed, position, move))).toEqual([
      ...answers.values(),
    ]);
  }
});
