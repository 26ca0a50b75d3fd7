import { cheapestAttacker, exchangeGain, pointsTaken } from '../../../../src/chess/coach/material';
import { distanceBetween, Geometry } from '../../../../src/chess/geometry';
import { fromOf, type Move, NO_MOVE, promotionOf, toOf } from '../../../../src/chess/move';
import { Color, Role, roleOf } from '../../../../src/chess/piece';
import type { Position } from '../../../../src/chess/position';
import { attackersOf, capturedBy } from '../../../../src/chess/rules';
import { fileOf, NO_SQUARE, rankOf, type Square } from '../../../../src/chess/square';
import { countOf, type Measures } from './measures';

const { KING_STEPS, STEP } = Geometry;
const { White, Black } = Color;

/** The two moves that led to a turn. */
interface LastMoves {
  /** `NO_MOVE` at the first turn. */
  readonly own: Move;
  readonly reply: Move;
  readonly replyGain: number;
}

export type Glance = Measures & Readonly<Record<'role' | 'victim' | 'gain', number> & { checks: boolean }>;

/** No piece at all ranks as dearer than the king. */
function roleOn({ board }: Position, square: Square): number {
  return square === NO_SQUARE ? Role.King + 1 : roleOf(board[square]);
}

/** How a move looks before any reply is calculated. Files count towards the defending king's wing. */
export function glanceAt(position: Position, move: Move, last: LastMoves): Glance {
  const { board } = position;
  const [from, to, king] = [fromOf(move), toOf(move), position.kingOf(Black)];
  const mirror = fileOf(king) < 4 ? 7 : 0;
  const [fromFile, toFile, kingFile] = [fileOf(from ^ mirror), fileOf(to ^ mirror), fileOf(king ^ mirror)];
  const [fromRank, toRank, kingRank] = [rankOf(from), rankOf(to), rankOf(king)];
  const role = roleOf(board[from]);
  const victim = roleOf(capturedBy(position, move));
  const points = pointsTaken(position, move);
  const threatenedBy = roleOn(position, cheapestAttacker(position, from, Black));
  const coveredBefore = countOf(KING_STEPS[king], (square) => position.attacks(from, square));
  position.play(move);
  const open = KING_STEPS[king].filter((square) => board[square] >> 3 !== Black);
  const checkers = attackersOf(position, king, White);
  const taker = cheapestAttacker(position, to, Black);
  const supporter = cheapestAttacker(position, to, White);
  const glance = {
    role,
    victim,
    promotion: promotionOf(move) ?? 0,
    checks: checkers.length > 0,
    discovery: checkers.some((square) => square !== to) ? checkers.length : 0,
    gain: points - exchangeGain(position, to),
    fromFile,
    fromRank,
    toFile,
    toRank,
    kingFile,
    kingRank,
    filesMoved: toFile - fromFile,
    ranksMoved: toRank - fromRank,
    distance: distanceBetween(from, to),
    movesStraight: fromFile === toFile || fromRank === toRank,
    filesFromKing: toFile - kingFile,
    ranksFromKing: toRank - kingRank,
    aimsStraight: kingFile === toFile || kingRank === toRank,
    kingDistanceBefore: distanceBetween(from, king),
    kingDistance: distanceBetween(to, king),
    threatenedBy,
    takers: attackersOf(position, to, Black).length,
    takerRole: roleOn(position, taker),
    takerDistance: taker < 0 ? 0 : distanceBetween(taker, to),
    supporters: attackersOf(position, to, White).length,
    supporterRole: roleOn(position, supporter),
    supporterDistance: supporter < 0 ? 0 : distanceBetween(supporter, to),
    isBattery: supporter >= 0 && STEP[(supporter << 6) | to] === STEP[(from << 6) | to],
    openSquares: open.length,
    openSquaresAhead: countOf(open, (square) => square >> 3 < kingRank),
    leftUncovered: countOf(open, (square) => square !== to && !position.attacks(to, square)),
    coveredBefore,
    movesAgain: last.own === NO_MOVE ? -1 : toOf(last.own) === from,
    distanceFromReply: distanceBetween(to, toOf(last.reply)),
    distanceFromVacated: distanceBetween(to, fromOf(last.reply)),
    kingJustMoved: toOf(last.reply) === king,
    replyGain: last.replyGain,
  };
  position.undo();
  return glance;
}
