import { Chess } from 'chess.js';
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

test('random games agree with chess.js on moves, checks, notation, FEN and the result', () => {
  const choices = fc.array(fc.noBias(fc.nat(9999)), { minLength: 160, maxLength: 160 });
  const game = fc.property(fc.constantFrom(...PERFT_POSITIONS), choices, ({ fen }, picks) => {
    const ours = parseFen(fen);
    const theirs = new Chess(fen);
    const named = (moves) => moves.map((move) => formatSan(ours, move)).sort();
    for (const pick of picks) {
      const moves = legalMoves(ours);
      const expected = theirs.moves().sort();
      const checks = expected.filter((san) => /[+#]/.test(san));
      expect(named(moves)).toEqual(expected);
      expect(named(checkingMoves(ours))).toEqual(checks);
      expect(named(moves.filter((move) => givesCheck(ours, move)))).toEqual(checks);
      expect([isCheckmate(ours), isStalemate(ours)]).toEqual([theirs.isCheckmate(), theirs.isStalemate()]);
      expect(formatFen(ours)).toBe(theirs.fen());
      expect(ours.hashLow).toBe(parseFen(theirs.fen()).hashLow);
      if (moves.length === 0) return;
      const move = moves[pick % moves.length];
      expect(parseUci(ours, formatUci(move))).toBe(move);
      theirs.move(formatSan(ours, move));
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
