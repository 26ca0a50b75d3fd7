import { Chess } from 'chessops/chess';
import { makeFen, parseFen as parseSetup } from 'chessops/fen';
import { makeSan, parseSan } from 'chessops/san';
import * as fc from 'fast-check';
import { PERFT_POSITIONS } from '../../test/perftPositions';
import { formatFen, parseFen } from './fen';
import { givesCheck } from './moveGeneration';
import { perft } from './perft';
import { checkingMoves, isCheckmate, isStalemate, legalMoves } from './rules';
import { formatSan } from './san';
import { formatUci, parseUci } from './uci';

test.each(PERFT_POSITIONS)('perft matches the published counts: $name', ({ fen, counts }) => {
  const position = parseFen(fen);
  const order = legalMoves(position);
  expect(counts.map((_, index) => perft(position, index + 1))).toEqual(counts);
  expect(formatFen(position)).toBe(fen);
  expect(legalMoves(position)).toEqual(order);
});

function sansOf(chess) {
  return [...chess.allDests()].flatMap(([from, targets]) =>
    [...targets].flatMap((to) => {
      const promotes = chess.board.pawn.has(from) && (to < 8 || to >= 56);
      const promotions = promotes ? ['queen', 'rook', 'bishop', 'knight'] : [undefined];
      return promotions.map((promotion) => makeSan(chess, { from, to, promotion }));
    }),
  );
}

test('random games agree with chessops on moves, checks, notation, FEN and the result', () => {
  const choices = fc.array(fc.noBias(fc.nat(9999)), { minLength: 160, maxLength: 160 });
  const game = fc.property(fc.constantFrom(...PERFT_POSITIONS), choices, ({ fen }, picks) => {
    const ours = parseFen(fen);
    const theirs = Chess.fromSetup(parseSetup(fen).unwrap()).unwrap();
    const named = (moves) => moves.map((move) => formatSan(ours, move)).sort();
    for (const pick of picks) {
      const moves = legalMoves(ours);
      const expected = sansOf(theirs).sort();
      const checks = expected.filter((san) => /[+#]/.test(san));
      expect(named(moves)).toEqual(expected);
      expect(named(checkingMoves(ours))).toEqual(checks);
      expect(named(moves.filter((move) => givesCheck(ours, move)))).toEqual(checks);
      expect([isCheckmate(ours), isStalemate(ours)]).toEqual([theirs.isCheckmate(), theirs.isStalemate()]);
      expect(formatFen(ours)).toBe(makeFen(theirs.toSetup()));
      expect(ours.hashLow).toBe(parseFen(formatFen(ours)).hashLow);
      if (moves.length === 0) return;
      const move = moves[pick % moves.length];
      expect(parseUci(ours, formatUci(move))).toBe(move);
      theirs.play(parseSan(theirs, formatSan(ours, move)));
      ours.play(move);
    }
  });
  fc.assert(game, { seed: 12017, numRuns: 30, endOnFailure: true });
});

test('a king with no move and no check is stalemated, not mated', () => {
  const position = parseFen('7k/8/6K1/8/8/8/8/5Q2 w - - 0 1');
  position.play(parseUci(position, 'f1f7'));
  expect([isStalemate(position), isCheckmate(position)]).toEqual([true, false]);
});
