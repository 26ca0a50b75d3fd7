import { type Play, resultOf } from '../../../training/solving/play';
import type { PositionBoardProps } from '../frame/PositionBoard';
import type { LiveAttempt } from './liveAttempt';

/** What a `PositionBoard` needs to play an attempt. */
export function boardOfAttempt(attempt: LiveAttempt, play: Play): PositionBoardProps {
  const { solution, played, stage } = play;
  const lastPly = played.length > 0 ? played[played.length - 1] : undefined;
  return {
    position: lastPly?.after ?? solution[0].before,
    lastPly,
    side: solution[0].after.turn,
    onMove: stage === 'thinking' ? attempt.move : undefined,
    isWaiting: stage === 'setup' || stage === 'replying',
    result: resultOf(play),
  };
}
