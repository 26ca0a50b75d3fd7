import type { EndingId } from '../../../chess/endings/material';
import type { MethodStep } from './methodStep';
import { QUEEN, ROOK, TWO_ROOKS } from './majorPieces';
import { BISHOP_AND_KNIGHT, TWO_BISHOPS } from './minorPieces';

export const METHODS: Readonly<Record<EndingId, readonly MethodStep[]>> = {
  twoRooks: TWO_ROOKS,
  queen: QUEEN,
  rook: ROOK,
  twoBishops: TWO_BISHOPS,
  bishopAndKnight: BISHOP_AND_KNIGHT,
};
