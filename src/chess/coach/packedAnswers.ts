import type { Move } from '../move';
import type { Position } from '../position';
import { legalMoves } from '../rules';
import { type Answer, VERDICTS } from './answer';

// The answers of one turn are a character for each legal move, which holds the verdict and which of the
// turn's replies is meant, then a character for each reply: its place among the legal moves where it is new.
const FIRST_CODE = 35;
const OUTCOMES = [undefined, ...VERDICTS];
/** Keeps every character within printable ASCII. */
const NEW_REPLY = 14;

/** Sorted, so that the answers outlive any change to the order in which moves are generated. */
function orderedMoves(position: Position): Move[] {
  return legalMoves(position).sort((first, second) => first - second);
}

export function packTurn(position: Position, answerTo: (move: Move) => Answer | undefined): string {
  const replies: Move[] = [];
  const places: number[] = [];
  const codes = orderedMoves(position).map((move) => {
    const answer = answerTo(move);
    if (!answer) return 0;
    let slot = replies.indexOf(answer.reply);
    if (slot < 0 || slot >= NEW_REPLY) {
      slot = NEW_REPLY;
      replies.push(answer.reply);
      places.push(orderedMoves(position.after(move)).indexOf(answer.reply));
    }
    return slot * OUTCOMES.length + OUTCOMES.indexOf(answer.verdict);
  });
  return String.fromCharCode(...[...codes, ...places].map((code) => code + FIRST_CODE));
}

/** The move must be one that had an answer when the turn was packed. */
export function unpackAnswer(packed: string, position: Position, move: Move): Answer {
  const moves = orderedMoves(position);
  const codeAt = (index: number): number => packed.charCodeAt(index) - FIRST_CODE;
  const slotAt = (index: number): number => Math.floor(codeAt(index) / OUTCOMES.length);
  const withNewReply = moves.filter((_, index) => slotAt(index) === NEW_REPLY);
  const index = moves.indexOf(move);
  const slot = slotAt(index) === NEW_REPLY ? withNewReply.indexOf(move) : slotAt(index);
  return {
    reply: orderedMoves(position.after(withNewReply[slot]))[codeAt(moves.length + slot)],
    verdict: OUTCOMES[codeAt(index) % OUTCOMES.length],
  };
}
