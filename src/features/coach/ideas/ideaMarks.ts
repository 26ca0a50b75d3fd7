import type { Mark } from '../../../board/types';
import type { Fence } from '../../../chess/ideas/cage';
import type { Idea } from '../../../chess/ideas/idea';
import type { Resistance } from '../../../chess/ideas/resistance';
import type { Ply } from '../../../chess/line';
import { fromOf, toOf } from '../../../chess/move';
import type { PlacedPiece } from '../../../chess/patterns/mateNet';
import { roleOf } from '../../../chess/piece';
import type { Position } from '../../../chess/position';
import type { Square } from '../../../chess/square';
import { arrowOf } from '../note';

/** Only on empty squares, where the mark hides no piece. */
function covered(shown: Position, { role }: PlacedPiece, squares: readonly Square[]): Mark[] {
  return squares.flatMap((square) =>
    shown.board[square] === 0 ? { kind: 'covered', square, by: [role] } : [],
  );
}

function blocked(shown: Position, { role, square }: PlacedPiece): Mark[] {
  return roleOf(shown.board[square]) === role ? [{ kind: 'blocked', square }] : [];
}

function fenceMarks(shown: Position, fence: Fence | undefined): Mark[] {
  if (fence?.kind === 'covers') return covered(shown, fence.piece, fence.squares);
  return fence?.kind === 'blocked' ? fence.blockers.flatMap((blocker) => blocked(shown, blocker)) : [];
}

/** A later move has an arrow only if its piece already stands where the arrow starts. */
function arrowIfReady(shown: Position, { before, move }: Ply): Mark[] {
  return shown.board[fromOf(move)] === before.board[fromOf(move)] ? [arrowOf(move, 'good')] : [];
}

function reasonMarks(shown: Position, idea: Idea): Mark[] {
  if (idea.kind === 'cover') return covered(shown, idea.piece, idea.squares);
  if (idea.kind === 'pinUsed' || (idea.kind === 'pinMade' && idea.by === 'move'))
    return [{ kind: 'pinned', square: idea.pin.piece.square }];
  return 'fence' in idea ? fenceMarks(shown, idea.fence) : [];
}

/** For the board after the first move of a line: the reply in amber, and the move that it all serves in green. */
export function marksOfIdea([{ after }, reply]: readonly Ply[], idea: Idea): Mark[] {
  return [
    ...reasonMarks(after, idea),
    { kind: 'good', square: toOf(idea.goal.move) },
    ...(idea.timing === 'threat' ? [] : [arrowOf(reply.move, 'defence')]),
    ...arrowIfReady(after, idea.goal),
  ];
}

/** For the board after the second move of a line. */
export function marksOfResistance([, { after }, next]: readonly Ply[], resistance: Resistance): Mark[] {
  switch (resistance.kind) {
    case 'forced':
      return fenceMarks(after, resistance.fence);
    case 'choice':
      return resistance.variations.slice(0, 1).map(({ defence }) => arrowOf(defence.move, 'defence'));
    case 'parry':
      return arrowIfReady(after, next);
    default:
      return arrowIfReady(after, resistance.threat);
  }
}
