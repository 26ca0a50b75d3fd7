import type { Position } from '../position';
import { anastasiaMate, anderssenMate, backRankMate, grecoMate, ladderMate } from './mates/alongEdge';
import {
  balestraMate,
  blackburneMate,
  bodenMate,
  cornerMate,
  doubleBishopMate,
  morphysMate,
  smotheredMate,
} from './mates/byMinorPiece';
import {
  arabianMate,
  blindSwineMate,
  hookMate,
  operaMate,
  pillsburysMate,
  vukovicMate,
} from './mates/byRook';
import { type Mate, viewsOfMate } from './mates/mate';
import {
  damianoMate,
  dovetailMate,
  epauletteMate,
  killBoxMate,
  lolliMate,
  swallowstailMate,
  triangleMate,
} from './mates/withQueen';
import type { NamedMate } from './tags';

/** A mate that fits two patterns goes by the first, so the narrow ones stand before the broad. */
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
  triangleMate,
  killBoxMate,
  blindSwineMate,
  vukovicMate,
  balestraMate,
  cornerMate,
  blackburneMate,
  damianoMate,
  lolliMate,
  anderssenMate,
  grecoMate,
  epauletteMate,
  operaMate,
  morphysMate,
  pillsburysMate,
  ladderMate,
};
const NAMES = Object.keys(RECOGNISERS) as NamedMate[];

/** The name of a checkmate, if it has one. */
export function namedMateOf(position: Position): NamedMate | undefined {
  const views = viewsOfMate(position);
  return NAMES.find((name) => views.some(RECOGNISERS[name]));
}
