import type { Ply } from '../line';
import { toOf } from '../move';
import { Role, roleOf } from '../piece';
import { isKingMove } from '../plies';
import { capturedBy, isCheckmate } from '../rules';
import { threatensMate } from './threat';

/** What a wrong move overlooked. */
export type Oversight =
  /** The move checks, and the king steps away or a piece comes between. */
  | 'escape'
  | 'block'
  /** The defence takes the piece that moved or that checks, or any other but a pawn. */
  | 'capture'
  /** The defence mates, or the move gives no check and the defence does. */
  | 'counterattack'
  /** The move threatens mate in time, and the defence meets the threat. */
  | 'parry'
  /** The move neither checks nor is seen to threaten mate in time. */
  | 'noThreat'
  | 'stalemate';

/** Only stalemate leaves no defence. `movesLeft` counts the solver's moves after the played one. */
export function oversightOf(played: Ply, defence: Ply | undefined, movesLeft: number): Oversight {
  if (!defence) return 'stalemate';
  if (isCheckmate(defence.after)) return 'counterattack';
  const victim = roleOf(capturedBy(defence.before, defence.move));
  if (victim > Role.Pawn || toOf(defence.move) === toOf(played.move)) return 'capture';
  if (played.after.isCheck()) {
    if (isKingMove(defence)) return 'escape';
    return victim === Role.Pawn ? 'capture' : 'block';
  }
  if (defence.after.isCheck()) return 'counterattack';
  return movesLeft > 0 && threatensMate(played, movesLeft) ? 'parry' : 'noThreat';
}
