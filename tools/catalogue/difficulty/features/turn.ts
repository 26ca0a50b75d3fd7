import { bestExchange, pointsTaken } from '../../../../src/chess/coach/material';
import { distanceBetween, Geometry } from '../../../../src/chess/geometry';
import type { Ply } from '../../../../src/chess/line';
import { fromOf, NO_MOVE, toOf } from '../../../../src/chess/move';
import { Color, colorOf, Role, roleOf } from '../../../../src/chess/piece';
import type { Position } from '../../../../src/chess/position';
import { checkingMoves, legalMoves, materialLead, materialOf, squaresOf } from '../../../../src/chess/rules';
import { rankOf, type Square } from '../../../../src/chess/square';
import type { Forest } from '../forest';
import { choicesAt } from './choices';
import { IllusionSearch } from './illusion';
import { countOf, hundredths, joinRows, type Measures, type Row, rowOf } from './measures';
import { netAfter } from './net';
import { sequelOf } from './sequel';
import { chiefRivalOf, temptationOf } from './temptation';

const { White, Black } = Color;
/** In log-odds: a wrong move that looks less promising than this is not followed up. */
const WORTH_CALCULATING = -4;
const SEARCH_BUDGET = 60;

/** One decision of the solver's. */
export interface Turn {
  readonly row: Row;
  /** The row starts with so many measures of temptation, which tell the most. */
  readonly temptationLength: number;
}

/** The forces on the board, and what each side threatens. */
function sceneOf(position: Position): Measures {
  const { board } = position;
  const king = position.kingOf(Black);
  const ring = Geometry.KING_STEPS[king];
  const [own, enemy] = [squaresOf(position, White), squaresOf(position, Black)];
  const count = (side: readonly Square[], role: Role): number =>
    countOf(side, (square) => roleOf(board[square]) === role);
  const passed = position.isCheck() ? undefined : position.afterPass();
  return {
    pieces: own.length + enemy.length,
    material: materialOf(position, White),
    lead: materialLead(position, White),
    queens: count(own, Role.Queen),
    rooks: count(own, Role.Rook),
    bishops: count(own, Role.Bishop),
    knights: count(own, Role.Knight),
    enemyQueens: count(enemy, Role.Queen),
    enemyOfficers: enemy.length - count(enemy, Role.Pawn),
    attackersNear: countOf(own, (square) => distanceBetween(square, king) <= 3),
    ringAttackers: countOf(own, (from) => ring.some((square) => position.attacks(from, square))),
    defendersNear: countOf(
      enemy,
      (square) => roleOf(board[square]) !== Role.Pawn && distanceBetween(square, king) <= 2,
    ),
    flights: countOf(
      ring,
      (square) => colorOf(board[square]) !== Black && !position.isAttacked(square, White),
    ),
    kingsApart: distanceBetween(position.kingOf(White), king),
    legalMoves: legalMoves(position).length,
    onOffer: bestExchange(position),
    atRisk: passed ? bestExchange(passed) : -1,
    enemyChecks: passed ? checkingMoves(passed).length : -1,
    enemyThreat: passed ? hundredths(new IllusionSearch().seemsWon(passed, 1)) : -1,
  };
}

/** Where the move stands in the solution, and how that goes on. */
function continuationOf(plies: readonly Ply[], index: number): Measures {
  const { before, move, after } = plies[index];
  const reply = plies.at(index + 1);
  const next = plies.at(index + 2)?.move ?? NO_MOVE;
  return {
    turnNumber: (index + 1) / 2,
    movesLeft: (plies.length - index - 1) / 2,
    invested: materialLead(plies[0].after, White) - materialLead(reply?.after ?? after, White),
    replyRole: reply ? roleOf(after.board[fromOf(reply.move)]) : 0,
    replyTakes: reply ? pointsTaken(after, reply.move) : 0,
    replyTakesMover: reply ? toOf(reply.move) === toOf(move) : false,
    replyDistance: reply ? distanceBetween(fromOf(reply.move), toOf(reply.move)) : 0,
    replyRanks: reply ? rankOf(toOf(reply.move)) - rankOf(fromOf(reply.move)) : 0,
    nextRole: reply ? roleOf(reply.after.board[fromOf(next)]) : 0,
    nextToSameSquare: reply ? toOf(next) === toOf(move) : false,
    nextBySamePiece: reply ? fromOf(next) === toOf(move) : false,
    nextPlayableNow: legalMoves(before).includes(next),
    nextChecksNow: checkingMoves(before).includes(next),
  };
}

function readTurn(plies: readonly Ply[], index: number, instinct: Forest): Turn {
  const ply = plies[index];
  const choices = choicesAt(plies, index).map(({ move, isRight, glance }) => {
    const appeal = instinct.predict(rowOf(glance));
    const budget = isRight || appeal > WORTH_CALCULATING ? SEARCH_BUDGET : 0;
    return { move, isRight, glance, appeal, sequel: sequelOf(ply.before, move, budget) };
  });
  const [solution] = choices.filter(({ move }) => move === ply.move);
  const temptation = rowOf(temptationOf(solution, choices));
  const details = rowOf(
    solution.glance,
    solution.sequel,
    sceneOf(ply.before),
    continuationOf(plies, index),
    ...netAfter(ply, plies[0].after),
  );
  return {
    row: joinRows([temptation, details, chiefRivalOf(solution, choices)]),
    temptationLength: temptation.length,
  };
}

export function readTurns(plies: readonly Ply[], instinct: Forest): Turn[] {
  return Array.from({ length: plies.length / 2 }, (_, turn) => readTurn(plies, 2 * turn + 1, instinct));
}
