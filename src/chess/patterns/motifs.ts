import { distanceBetween } from '../geometry';
import { decisivePins } from '../ideas/guards';
import type { Idea } from '../ideas/idea';
import { ideaOf } from '../ideas/ideaOf';
import { type Ply, solverTurns } from '../line';
import { fromOf, promotionOf } from '../move';
import { Role } from '../piece';
import { checkKindOf, givesUpMaterial, isKingMove, isTakenBy } from '../plies';
import { capturedBy, isCheckmate } from '../rules';
import { type Motif, MOTIFS } from './tags';

/** In king moves, from where the king stands to where it is mated. */
const HUNT_DISTANCE = 3;

const MOTIF_OF_IDEA: Readonly<Partial<Record<Idea['kind'], Motif>>> = {
  deflection: 'deflection',
  attraction: 'attraction',
  squareCleared: 'clearance',
  lineCleared: 'clearance',
  lineOpened: 'clearance',
  interference: 'interference',
  capturingDefender: 'capturingDefender',
  selfBlock: 'selfBlock',
  pinMade: 'pin',
  pinUsed: 'pin',
  xRay: 'xRayAttack',
  zugzwang: 'zugzwang',
};

/** Any check moves the king on. Players call that a deflection only when it costs a piece that the king guarded. */
function motifOfIdea(idea: Idea): Motif | undefined {
  const drivesKing = idea.kind === 'deflection' && idea.guard.piece.role === Role.King;
  return drivesKing && capturedBy(idea.goal.before, idea.goal.move) === 0
    ? undefined
    : MOTIF_OF_IDEA[idea.kind];
}

/** A move made to get out of check is no free choice, and so not quiet. */
function isQuiet([{ before, move, after }, reply]: readonly Ply[]): boolean {
  return reply !== undefined && !before.isCheck() && !after.isCheck() && capturedBy(before, move) === 0;
}

/** Counted after the solver's next move, so that an even exchange is none. */
function isSacrifice([ply, reply, next]: readonly Ply[]): boolean {
  return next !== undefined && (ply.after.isCheck() || isTakenBy(ply, reply)) && givesUpMaterial(ply, next);
}

function startsHunt(line: readonly Ply[]): boolean {
  const [ply, reply] = line;
  if (!reply || !ply.after.isCheck() || !isKingMove(reply)) return false;
  return (
    distanceBetween(fromOf(reply.move), line[line.length - 1].after.kingOf(ply.after.turn)) >= HUNT_DISTANCE
  );
}

/** What shows in a move whatever its idea is. */
const RECOGNISERS: Readonly<Partial<Record<Motif, (line: readonly Ply[]) => boolean>>> = {
  sacrifice: isSacrifice,
  quietMove: isQuiet,
  discoveredCheck: ([ply]) => checkKindOf(ply) === 'discovered',
  doubleCheck: ([ply]) => checkKindOf(ply) === 'double',
  promotion: ([{ move }]) => promotionOf(move) !== undefined,
  pin: ([{ after }, reply]) => !reply && isCheckmate(after) && decisivePins(after).length > 0,
  kingHunt: startsHunt,
};

/** The motifs of the first move of a line. The mating move has no idea. */
export function motifsOfMove(line: readonly Ply[], idea?: Idea): Motif[] {
  const named = idea && motifOfIdea(idea);
  return MOTIFS.filter((motif) => motif === named || RECOGNISERS[motif]?.(line)).sort(
    (first, second) => Number(second === named) - Number(first === named),
  );
}

/** The motifs of a puzzle's line, which starts with the opponent's set-up move. */
export function motifsOf(line: readonly Ply[]): Motif[] {
  const last = line.length - 1;
  const mates = last % 2 === 1 && isCheckmate(line[last].after);
  const found = solverTurns([...line.keys()]).flatMap((index) =>
    motifsOfMove(line.slice(index), mates && index < last ? ideaOf(line, index) : undefined),
  );
  // Giving back what an earlier move has won is no sacrifice in the whole.
  const sacrifices = solverTurns(line).some((ply) => givesUpMaterial(line[1], ply));
  return MOTIFS.filter((motif) => (motif === 'sacrifice' ? sacrifices : found.includes(motif)));
}
