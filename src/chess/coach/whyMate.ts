import { decisivePins, disarmed, type Pin } from '../ideas/guards';
import { fromOf } from '../move';
import { type MateNet, mateNetOf } from '../patterns/mateNet';
import type { Position } from '../position';
import { legalMoves } from '../rules';

interface MateExplanation extends MateNet {
  readonly pins: readonly Pin[];
  /** Two pieces check, and one of them alone could have been taken or blocked. */
  readonly needsDoubleCheck: boolean;
}

/** Why a checkmate is one. */
export function explainMate(position: Position): MateExplanation {
  const { king, checkers, flights } = mateNetOf(position);
  return {
    king,
    checkers,
    flights,
    pins: decisivePins(position),
    needsDoubleCheck:
      checkers.length > 1 &&
      checkers.some(({ square }) =>
        legalMoves(disarmed(position, square)).some((move) => fromOf(move) !== king),
      ),
  };
}
