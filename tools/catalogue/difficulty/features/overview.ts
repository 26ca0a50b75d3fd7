import { exchangeGain } from '../../../../src/chess/coach/material';
import { distanceBetween } from '../../../../src/chess/geometry';
import { type Ply, solverTurns } from '../../../../src/chess/line';
import { fromOf, toOf } from '../../../../src/chess/move';
import { Color, roleOf } from '../../../../src/chess/piece';
import { attackersOf, checkingMoves } from '../../../../src/chess/rules';
import { fileOf, rankOf, SQUARES } from '../../../../src/chess/square';
import { IllusionSearch } from './illusion';
import { countOf, hundredths, type Measures, type Row, rowOf } from './measures';

/** What the opponent's move changed, which is where the solver looks first. */
function setUpOf([{ before, move, after }, key]: readonly Ply[]): Measures {
  const [from, to] = [fromOf(move), toOf(move)];
  const passed = before.isCheck() ? undefined : before.afterPass();
  return {
    role: roleOf(before.board[from]),
    toRank: rankOf(to),
    kingDistance: distanceBetween(to, after.kingOf(Color.Black)),
    hangs: exchangeGain(after, to),
    attacksKeyPiece: after.attacks(to, fromOf(key.move)),
    guardedKeySquare: before.attacks(from, toOf(key.move)),
    guardsKeySquare: after.attacks(to, toOf(key.move)),
    keyWasCheck: passed ? checkingMoves(passed).includes(key.move) : -1,
    threatBefore: passed ? hundredths(new IllusionSearch().seemsWon(passed, 1)) : -1,
  };
}

/** How far the mate lies from what the solver sees at the start. */
function journeyOf(plies: readonly Ply[]): Measures {
  const start = plies[0].after;
  const { move: matingMove, after: end } = plies[plies.length - 1];
  const matingSquare = toOf(matingMove);
  const ownMoves = solverTurns(plies).map(({ move }) => move);
  const origin = ownMoves.reduceRight(
    (square, move) => (toOf(move) === square ? fromOf(move) : square),
    matingSquare,
  );
  const [firstKing, lastKing] = [start.kingOf(Color.Black), end.kingOf(Color.Black)];
  return {
    length: ownMoves.length,
    piecesMoved: countOf(ownMoves, (move) => !ownMoves.some((other) => toOf(other) === fromOf(move))),
    squaresChanged: countOf(SQUARES, (square) => start.board[square] !== end.board[square]),
    kingFile: fileOf(firstKing),
    kingTravel: distanceBetween(firstKing, lastKing),
    kingRanksTravelled: rankOf(lastKing) - rankOf(firstKing),
    matingPieceDistance: distanceBetween(origin, firstKing),
    matingPieceMovesFirst: origin === fromOf(ownMoves[0]),
    matingSquareDistance: distanceBetween(matingSquare, toOf(ownMoves[0])),
    matingSquareHolds: start.board[matingSquare],
    matingSquareGuards: attackersOf(start, matingSquare, Color.Black).length,
    matingLineClear: start.isClear(matingSquare, lastKing),
  };
}

/** What belongs to no single turn. */
export function overviewOf(plies: readonly Ply[]): Row {
  return rowOf(setUpOf(plies), journeyOf(plies));
}
