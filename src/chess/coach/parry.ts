import { squaresBetween } from '../geometry';
import { makePly, type Ply } from '../line';
import { fromOf, toOf } from '../move';
import { enemiesAttacking } from '../patterns/mateNet';
import { Role, roleOf } from '../piece';
import { capturedBy, legalMoves } from '../rules';
import type { Square } from '../square';
import { findDefence } from './defence';
import { pinnerOf } from './pins';
import type { Provers } from './prover';
import type { Sliced } from './slices';

/** What a defence does about a threat. */
export type Parry =
  | { readonly how: 'takes' | 'pins' | 'cutsOff'; readonly role: Role }
  | { readonly how: 'guards' | 'makesRoom'; readonly square: Square }
  | { readonly how: 'kingLeaves' | 'preparesBlock' | 'other' };

interface FailedThreat {
  readonly parry: Parry;
  /** The threat played all the same, as far as the answer that the defence made possible. */
  readonly attempt: readonly Ply[];
}

export function isKingMove({ before, move }: Ply): boolean {
  return fromOf(move) === before.kingOf(before.turn);
}

export function roleTaken({ before, move }: Ply): Role | undefined {
  return roleOf(capturedBy(before, move)) || undefined;
}

function cutsLine({ move, after }: Ply, from: Square, to: Square): boolean {
  return squaresBetween(from, to).includes(toOf(move)) && after.isClear(from, toOf(move));
}

/** How a defence keeps a piece from making its move of the threat. */
function obstacleTo({ before, move }: Ply, defence: Ply): Parry {
  const from = fromOf(move);
  const role = roleOf(before.board[from]);
  if (defence.after.board[from] !== before.board[from]) return { how: 'other' };
  const blocksPawn = role === Role.Pawn && toOf(defence.move) === toOf(move);
  if (blocksPawn || cutsLine(defence, from, toOf(move))) return { how: 'cutsOff', role };
  return pinnerOf(defence.after, from) === toOf(defence.move) ? { how: 'pins', role } : { how: 'other' };
}

/** How a defence gives the king a square that a move of the threat would have denied it. */
function escapeProvided(square: Square, threatened: Ply, defence: Ply): Parry {
  if (square === fromOf(defence.move) && square !== toOf(threatened.move))
    return { how: 'makesRoom', square };
  const cutOff = enemiesAttacking(threatened.after, square).find(
    (piece) =>
      defence.after.board[piece.square] === threatened.after.board[piece.square] &&
      cutsLine(defence, piece.square, square),
  );
  return cutOff ? { how: 'cutsOff', role: cutOff.role } : { how: 'other' };
}

/** How a defence provides the answer to a move of the threat. */
function answerProvided(answer: Ply, threatened: Ply, defence: Ply): Parry {
  const from = fromOf(answer.move);
  const square = toOf(answer.move);
  if (isKingMove(answer)) return escapeProvided(square, threatened, defence);
  const isNew =
    answer.before.board[from] === defence.after.board[from] &&
    defence.after.attacks(from, square) &&
    !defence.before.attacks(from, square);
  if (isNew && square === toOf(threatened.move)) return { how: 'guards', square };
  return { how: isNew && answer.before.isCheck() && !roleTaken(answer) ? 'preparesBlock' : 'other' };
}

/** Plays a threatened line against a proved defence, to see where it now breaks down. */
export function* tryThreat(
  provers: Provers,
  threat: readonly Ply[],
  defence: Ply,
  moves: number,
): Sliced<FailedThreat> {
  const role = roleTaken(defence);
  if (role) return { parry: { how: 'takes', role }, attempt: [] };
  if (isKingMove(defence)) return { parry: { how: 'kingLeaves' }, attempt: [] };
  const attempt: Ply[] = [];
  let position = defence.after;
  for (let index = 0; index < threat.length; index += 2) {
    const { move } = threat[index];
    if (!legalMoves(position).includes(move)) return { parry: obstacleTo(threat[index], defence), attempt };
    const attack = makePly(position, move);
    const answer = (yield* findDefence(provers, attack.after, moves - 1 - index / 2, []))?.ply;
    if (!answer) break;
    attempt.push(attack, answer);
    if (answer.move !== threat[index + 1]?.move)
      return { parry: answerProvided(answer, threat[index], defence), attempt };
    position = answer.after;
  }
  return { parry: { how: 'other' }, attempt };
}
