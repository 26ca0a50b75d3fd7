import { distanceBetween } from '../geometry';
import { Color, opposite, Role, roleOf } from '../piece';
import type { Position } from '../position';
import { squaresOf } from '../rules';
import { fileOf, rankOf, type Square } from '../square';
import { enemiesAttacking, type Flight, type MateNet, mateNetOf, type PlacedPiece } from './mateNet';
import type { NamedMate } from './tags';

/** A mate seen from one of its checking pieces. */
interface Mate extends MateNet {
  readonly position: Position;
  readonly checker: PlacedPiece;
  /** The pieces that protect the checker; none unless it touches the king. */
  readonly supporters: readonly PlacedPiece[];
}

/** `fileOf` or `rankOf`. */
type Axis = (square: Square) => number;
const AXES: readonly Axis[] = [fileOf, rankOf];

const gap = (axis: Axis, first: Square, second: Square): number => Math.abs(axis(first) - axis(second));
const isOnEdge = (axis: Axis, square: Square): boolean => axis(square) % 7 === 0;
const isBlocked = ({ blocker }: Flight): boolean => blocker !== undefined;
const isHeavy = ({ role }: PlacedPiece): boolean => role === Role.Rook || role === Role.Queen;

function isDiagonalAt(distance: number, first: Square, second: Square): boolean {
  return AXES.every((axis) => gap(axis, first, second) === distance);
}

function isOnHomeRank({ position, king }: Mate): boolean {
  return rankOf(king) === (position.turn === Color.White ? 0 : 7);
}

/** The edge of the board that the check runs along, if it does. */
function checkedEdge({ king, checker }: Mate): Axis | undefined {
  return AXES.find((axis) => isOnEdge(axis, king) && gap(axis, king, checker.square) === 0);
}

/** The two flights that a queen touching the king cannot reach: each is a knight's jump from her. */
function tailOf({ flights, checker }: Mate): Flight[] {
  return flights.filter(
    ({ square }) => gap(fileOf, square, checker.square) * gap(rankOf, square, checker.square) === 2,
  );
}

function smotheredMate({ checker, flights }: Mate): boolean {
  return checker.role === Role.Knight && flights.every(isBlocked);
}

function backRankMate(mate: Mate): boolean {
  const wall = mate.flights.filter(({ square }) => rankOf(square) !== rankOf(mate.king));
  return (
    isOnHomeRank(mate) &&
    rankOf(mate.checker.square) === rankOf(mate.king) &&
    wall.every((flight) => isBlocked(flight) && flight.coveredBy.length === 0)
  );
}

function anastasiaMate(mate: Mate): boolean {
  const { king, flights } = mate;
  const inward = flights.filter(({ square }) => fileOf(square) !== fileOf(king));
  const isLevelKnight = ({ role, square }: PlacedPiece): boolean =>
    role === Role.Knight && rankOf(square) === rankOf(king);
  return (
    checkedEdge(mate) === fileOf &&
    !isOnEdge(rankOf, king) &&
    inward.every((flight) =>
      rankOf(flight.square) === rankOf(king) ? isBlocked(flight) : flight.coveredBy.some(isLevelKnight),
    )
  );
}

function knightsBehindRook({ checker, supporters }: Mate): PlacedPiece[] {
  return checker.role === Role.Rook ? supporters.filter(({ role }) => role === Role.Knight) : [];
}

function hookMate(mate: Mate): boolean {
  return knightsBehindRook(mate).some(
    ({ square }) =>
      distanceBetween(square, mate.king) === 1 &&
      enemiesAttacking(mate.position, square).some(({ role }) => role === Role.Pawn),
  );
}

function arabianMate(mate: Mate): boolean {
  return (
    AXES.every((axis) => isOnEdge(axis, mate.king)) &&
    knightsBehindRook(mate).some(({ square }) => isDiagonalAt(2, square, mate.king))
  );
}

function bishopsOf({ position }: Mate): Square[] {
  return squaresOf(position, opposite(position.turn)).filter(
    (square) => roleOf(position.board[square]) === Role.Bishop,
  );
}

/** As on Lichess, the second bishop may stand idle when the king's own pieces do its work. */
function doubleBishopMate(mate: Mate): boolean {
  const attackers = [...mate.checkers, ...mate.flights.flatMap(({ coveredBy }) => coveredBy)];
  return attackers.every(({ role }) => role === Role.Bishop) && bishopsOf(mate).length >= 2;
}

function bodenMate(mate: Mate): boolean {
  const sides = bishopsOf(mate).map((square) => Math.sign(fileOf(square) - fileOf(mate.king)));
  return sides.includes(-1) && sides.includes(1) && doubleBishopMate(mate);
}

function hasBlockedTail(mate: Mate): boolean {
  return mate.checker.role === Role.Queen && tailOf(mate).filter(isBlocked).length === 2;
}

function dovetailMate(mate: Mate): boolean {
  const { checker, king, flights } = mate;
  const behindKing = 2 * king - checker.square;
  const isQueensAlone = ({ square, blocker, coveredBy }: Flight): boolean =>
    square === checker.square ||
    coveredBy.every((piece) => piece.square === checker.square && (!blocker || square === behindKing));
  return isDiagonalAt(1, checker.square, king) && hasBlockedTail(mate) && flights.every(isQueensAlone);
}

/** The file or rank that a queen checks along from so many squares away, if she does. */
function queenLineAt(distance: number, { checker, king }: Mate): Axis | undefined {
  if (checker.role !== Role.Queen || distanceBetween(checker.square, king) !== distance) return undefined;
  return AXES.find((axis) => gap(axis, checker.square, king) === 0);
}

function swallowstailMate(mate: Mate): boolean {
  return queenLineAt(1, mate) !== undefined && hasBlockedTail(mate);
}

function epauletteMate(mate: Mate): boolean {
  const line = queenLineAt(2, mate);
  const across = line === fileOf ? rankOf : fileOf;
  const shoulders = mate.flights.filter(({ square }) => gap(across, square, mate.king) === 0);
  return line !== undefined && isOnEdge(across, mate.king) && shoulders.filter(isBlocked).length === 2;
}

function operaMate(mate: Mate): boolean {
  const { checker, king, flights, supporters } = mate;
  const edge = checkedEdge(mate);
  if (checker.role !== Role.Rook || edge === undefined) return false;
  const front = flights.find(({ square }) => gap(edge, square, king) === 1 && !isDiagonalAt(1, square, king));
  return supporters.some(
    ({ role, square }) => role === Role.Bishop && front?.coveredBy.some((piece) => piece.square === square),
  );
}

function damianoMate(mate: Mate): boolean {
  const { checker, king, supporters } = mate;
  return (
    checker.role === Role.Queen &&
    isOnHomeRank(mate) &&
    isOnEdge(fileOf, checker.square) &&
    isDiagonalAt(1, checker.square, king) &&
    supporters.some(({ role }) => role === Role.Pawn)
  );
}

function ladderMate(mate: Mate): boolean {
  const edge = checkedEdge(mate);
  if (edge === undefined) return false;
  const isOnNextLine = ({ square }: Flight | PlacedPiece): boolean => gap(edge, square, mate.king) === 1;
  return mate.flights
    .filter(isOnNextLine)
    .every((flight) => !isBlocked(flight) && flight.coveredBy.filter(isHeavy).some(isOnNextLine));
}

/** In order of precedence: a mate that fits two patterns goes by the first. */
const RECOGNISERS: Readonly<Record<NamedMate, (mate: Mate) => boolean>> = {
  smotheredMate,
  backRankMate,
  anastasiaMate,
  hookMate,
  arabianMate,
  bodenMate,
  doubleBishopMate,
  dovetailMate,
  swallowstailMate,
  epauletteMate,
  operaMate,
  damianoMate,
  ladderMate,
};
const NAMES = Object.keys(RECOGNISERS) as NamedMate[];

/** The name of a checkmate, if it has one. */
export function namedMateOf(position: Position): NamedMate | undefined {
  const net = mateNetOf(position);
  const mates = net.checkers.map((checker) => {
    const supporters = net.flights.find(({ square }) => square === checker.square)?.coveredBy ?? [];
    return { ...net, position, checker, supporters };
  });
  return NAMES.find((name) => mates.some(RECOGNISERS[name]));
}
