import { squaresBetween } from '../geometry';
import { makePly, type Ply } from '../line';
import { matesInOne } from '../mateInOne';
import { MateSearch } from '../mateSearch';
import { fromOf, toOf } from '../move';
import { type Role, roleOf } from '../piece';
import { pinnerOf } from '../pins';
import { isKingMove } from '../plies';
import { attackersOf, capturedBy, legalMoves } from '../rules';
import type { Square } from '../square';

/** About 3 ms on an interpreter. A threat that takes longer to see is not what the player had in mind. */
const THREAT_NODES = 150;
const LONGEST_THREAT = 3;

/** What a defence does about a threat of mate in one. */
export type Parry =
  | { readonly how: 'pins' | 'cutsOff'; readonly role: Role }
  | { readonly how: 'guards' | 'makesRoom'; readonly square: Square }
  | { readonly how: 'kingLeaves' | 'preparesBlock' | 'checksFirst' | 'other' };

/** Whether a quiet move is seen to threaten mate by checks in the moves left. False proves nothing. */
export function threatensMate({ after }: Ply, movesLeft: number): boolean {
  const position = after.afterPass();
  const search = new MateSearch({ checksOnly: true, tableBits: 7 });
  const moves = Math.min(movesLeft, LONGEST_THREAT);
  return search.within(THREAT_NODES, position, () => search.canMate(position, moves)) ?? false;
}

/** The mates that a quiet move would give with one more move. */
export function matesThreatened({ after }: Ply): Ply[] {
  const position = after.afterPass();
  return matesInOne(position).map((mate) => makePly(position, mate));
}

function standsBetween({ move }: Ply, from: Square, to: Square): boolean {
  return squaresBetween(from, to).includes(toOf(move));
}

/** How a defence provides an answer to the move that would have been mate. */
function answerProvided(answer: Ply, threat: Ply, defence: Ply): Parry | undefined {
  const square = toOf(answer.move);
  if (isKingMove(answer)) {
    if (square === fromOf(defence.move) && square !== toOf(threat.move)) return { how: 'makesRoom', square };
    const cutOff = attackersOf(threat.after, square, threat.before.turn).find(
      (from) => from !== toOf(threat.move) && standsBetween(defence, from, square),
    );
    return cutOff === undefined ? undefined : { how: 'cutsOff', role: roleOf(threat.after.board[cutOff]) };
  }
  if (fromOf(answer.move) !== toOf(defence.move) && defence.before.attacks(fromOf(answer.move), square))
    return undefined;
  if (square === toOf(threat.move)) return { how: 'guards', square };
  return capturedBy(answer.before, answer.move) ? undefined : { how: 'preparesBlock' };
}

/** Plays the threatened mate after a defence that stops it, to see what goes wrong. */
export function parryOf(threat: Ply, defence: Ply): Parry {
  const { after } = defence;
  if (after.isCheck()) return { how: 'checksFirst' };
  if (isKingMove(defence)) return { how: 'kingLeaves' };
  if (!legalMoves(after).includes(threat.move)) {
    const from = fromOf(threat.move);
    const role = roleOf(threat.before.board[from]);
    if (standsBetween(defence, from, toOf(threat.move))) return { how: 'cutsOff', role };
    return pinnerOf(after, from) === toOf(defence.move) ? { how: 'pins', role } : { how: 'other' };
  }
  const tried = after.after(threat.move);
  if (!tried.isCheck()) return { how: 'other' };
  const parries = legalMoves(tried).map((answer) => answerProvided(makePly(tried, answer), threat, defence));
  return parries.find((parry) => parry) ?? { how: 'other' };
}
