import { Geometry, squaresBetween } from '../../../chess/geometry';
import { makePly, type Ply } from '../../../chess/line';
import { fromOf, type Move, toOf } from '../../../chess/move';
import { Role, roleOf } from '../../../chess/piece';
import type { Position } from '../../../chess/position';
import { attackersOf, capturedBy, isCheckmate, isStalemate, legalMoves } from '../../../chess/rules';
import { enemiesAttacking, pieceOn, type PlacedPiece } from '../../../chess/patterns/mateNet';
import type { Square } from '../../../chess/square';

type WayOut = 'flee' | 'capture' | 'block';

export type Goal = 'check' | 'safeCheck' | WayOut | 'escape' | 'mate' | 'mateOrNot' | 'howItStands';
export type Claim = 'mate' | 'stalemate' | 'neither';
export type Answer = Move | Claim;

export interface Question {
  readonly goal: Goal;
  readonly position: Position;
}

type Praise = 'check' | 'safeCheck' | WayOut | `notMate.${WayOut}` | 'mate' | 'stalemate' | 'canMove';
type Forbidden = 'walksIntoCheck' | 'kingsTouch' | 'takesProtected' | 'stillInCheck' | 'pinned';
type NoCheck = 'kingCannotCheck' | 'inTheWay' | 'notCheck' | 'stalemates';
type Fault =
  | Forbidden
  | NoCheck
  | 'unsafe'
  | `answered.${WayOut}`
  | `otherWay.${WayOut}`
  | `missed.${WayOut}`
  | 'noCheckNoMate'
  | 'inCheck'
  | 'hasMove'
  | 'isMate'
  | 'isStalemate';

/** The piece that a finding speaks of, and the square that it attacks or goes to. */
export interface Evidence {
  readonly piece?: PlacedPiece;
  readonly square?: Square;
}

export type Finding = Evidence &
  ({ readonly isRight: true; readonly why: Praise } | { readonly isRight: false; readonly why: Fault });

const right = (why: Praise, evidence?: Evidence): Finding => ({ isRight: true, why, ...evidence });
const wrong = (why: Fault, evidence?: Evidence): Finding => ({ isRight: false, why, ...evidence });

const CLAIMS: Partial<Record<Goal, readonly Claim[]>> = {
  mateOrNot: ['mate'],
  howItStands: ['mate', 'stalemate', 'neither'],
};

/** The answers that are given with a button. */
export function claimsFor(goal: Goal): readonly Claim[] {
  return CLAIMS[goal] ?? [];
}

function checkersIn(position: Position): PlacedPiece[] {
  return enemiesAttacking(position, position.kingOf(position.turn));
}

export function checkIn(position: Position): Evidence {
  return { piece: checkersIn(position)[0], square: position.kingOf(position.turn) };
}

function moveIn(position: Position, move: Move): Evidence {
  return { piece: pieceOn(position, fromOf(move)), square: toOf(move) };
}

function wayOf(position: Position, move: Move): WayOut {
  if (checkersIn(position).some(({ square }) => square === toOf(move))) return 'capture';
  return fromOf(move) === position.kingOf(position.turn) ? 'flee' : 'block';
}

/** Of the moves that answer a check, the one most worth knowing about: losing a piece matters more than an escape. */
function plainestWayOut(position: Position): [WayOut, Evidence] {
  const moves = legalMoves(position);
  const by = (way: WayOut): Move | undefined => moves.find((move) => wayOf(position, move) === way);
  const move = by('capture') ?? by('flee') ?? moves[0];
  return [wayOf(position, move), moveIn(position, move)];
}

function whyForbidden({ before, move, after }: Ply): Finding | undefined {
  const square = after.kingOf(before.turn);
  const attackers = attackersOf(after, square, after.turn);
  if (attackers.length === 0) return undefined;
  const by = (from: Square): Evidence => ({ piece: pieceOn(after, from), square });
  if (square !== toOf(move)) {
    const old = attackers.find((from) => before.attacks(from, square));
    return old === undefined ? wrong('pinned', by(attackers[0])) : wrong('stillInCheck', by(old));
  }
  if (attackers[0] === after.kingOf(after.turn)) return wrong('kingsTouch', by(attackers[0]));
  return wrong(capturedBy(before, move) ? 'takesProtected' : 'walksIntoCheck', by(attackers[0]));
}

function whyNoCheck({ move, after }: Ply): Finding {
  if (isStalemate(after)) return wrong('stalemates');
  const to = toOf(move);
  const king = after.kingOf(after.turn);
  if (roleOf(after.board[to]) === Role.King) return wrong('kingCannotCheck');
  const isLinedUp = (Geometry.REACHED_BY[(to << 6) | king] & (1 << after.board[to])) !== 0;
  const screen = isLinedUp ? squaresBetween(to, king).find((square) => after.board[square] !== 0) : undefined;
  return wrong(screen === undefined ? 'notCheck' : 'inTheWay', { piece: pieceOn(after, screen ?? to) });
}

function judgeAttack(goal: 'check' | 'safeCheck' | 'mate', ply: Ply): Finding {
  const { after } = ply;
  if (!after.isCheck()) return whyNoCheck(ply);
  if (isCheckmate(after)) return right('mate', checkIn(after));
  if (goal === 'check') return right('check', checkIn(after));
  const [way, reply] = plainestWayOut(after);
  if (goal === 'mate') return wrong(`answered.${way}`, reply);
  return way === 'capture' ? wrong('unsafe', reply) : right('safeCheck', checkIn(after));
}

function judgeMove(goal: Goal, ply: Ply): Finding {
  const forbidden = whyForbidden(ply);
  if (forbidden) return forbidden;
  if (goal === 'check' || goal === 'safeCheck' || goal === 'mate') return judgeAttack(goal, ply);
  const { before, move } = ply;
  const played = moveIn(before, move);
  if (!before.isCheck()) return right('canMove', played);
  const way = wayOf(before, move);
  if (goal === 'mateOrNot' || goal === 'howItStands') return right(`notMate.${way}`, played);
  return goal === 'escape' || goal === way ? right(way, played) : wrong(`otherWay.${goal}`);
}

function judgeClaim(claim: Claim, position: Position): Finding {
  const check = checkIn(position);
  if (claim === 'mate' && !check.piece) return wrong('noCheckNoMate');
  if (claim === 'stalemate' && check.piece) return wrong('inCheck', check);
  const [move] = legalMoves(position);
  if (move === undefined) {
    if (claim !== 'neither') return right(claim, check);
    return wrong(check.piece ? 'isMate' : 'isStalemate', check);
  }
  if (!check.piece) {
    return claim === 'neither'
      ? right('canMove', moveIn(position, move))
      : wrong('hasMove', moveIn(position, move));
  }
  const [way, wayOut] = plainestWayOut(position);
  return claim === 'neither' ? right(`notMate.${way}`, wayOut) : wrong(`missed.${way}`, wayOut);
}

/** Whether an answer is right, and the fact on the board that makes it so. A move is one of `triesIn`. */
export function judge({ goal, position }: Question, answer: Answer): Finding {
  return typeof answer === 'string'
    ? judgeClaim(answer, position)
    : judgeMove(goal, makePly(position, answer));
}

/** Moves come before claims. */
export function rightAnswers(question: Question): Answer[] {
  return [...legalMoves(question.position), ...claimsFor(question.goal)].filter(
    (answer) => judge(question, answer).isRight,
  );
}
