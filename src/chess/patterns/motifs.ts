import type { Ply } from '../line';
import { MoveFlag, promotionOf, toOf } from '../move';
import { attackersOf, capturedBy, materialLead } from '../rules';
import type { Square } from '../square';
import { type Motif, MOTIFS } from './tags';

const SACRIFICE_POINTS = 2;

function checkersAfter({ before, after }: Ply): Square[] {
  return attackersOf(after, after.kingOf(after.turn), before.turn);
}

function isQuiet({ before, move, after }: Ply): boolean {
  return !after.isCheck() && capturedBy(before, move) === 0;
}

/** A double check has its own name, and a castling rook has moved. */
function isDiscoveredCheck(ply: Ply): boolean {
  const checkers = checkersAfter(ply);
  return checkers.length === 1 && checkers[0] !== toOf(ply.move) && (ply.move & MoveFlag.Castle) === 0;
}

/** Counted after the solver's own moves, so that an even exchange is none. */
function hasSacrifice(plies: readonly Ply[]): boolean {
  const start = plies[0].before;
  const lead = materialLead(start, start.turn);
  return plies.some(({ after }) => materialLead(after, start.turn) <= lead - SACRIFICE_POINTS);
}

const RECOGNISERS: Readonly<Record<Motif, (plies: readonly Ply[]) => boolean>> = {
  sacrifice: hasSacrifice,
  quietMove: (plies) => plies.slice(0, -1).some(isQuiet),
  discoveredCheck: (plies) => plies.some(isDiscoveredCheck),
  doubleCheck: (plies) => plies.some((ply) => checkersAfter(ply).length > 1),
  promotion: (plies) => plies.some(({ move }) => promotionOf(move) !== undefined),
};

export function motifsOf(solverPlies: readonly Ply[]): Motif[] {
  return MOTIFS.filter((motif) => RECOGNISERS[motif](solverPlies));
}
