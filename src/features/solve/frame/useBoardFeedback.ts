import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import type { Ply } from '../../../chess/line';
import { capturedBy } from '../../../chess/rules';
import type { SoundName } from '../../../sound/sounds';
import { usePlayer } from '../../../state/useApp';
import { useDeviceServices } from '../deviceServices';

const AWAKE_WHILE_IDLE_MS = 10 * 60 * 1000;

export type BoardResult = 'solved' | 'failed';

function soundOf({ before, move, after }: Ply): SoundName {
  if (after.isCheck()) return 'check';
  return capturedBy(before, move) === 0 ? 'move' : 'capture';
}

/**
 * Sounds and haptics for what happens on a board, and a screen that stays on through a long think. The
 * function that it returns says that the next move is the player's own, which is the only kind that is felt.
 */
export function useBoardFeedback(lastPly: Ply | undefined, result: BoardResult | undefined): () => void {
  const { device, speaker } = useDeviceServices();
  const withSound = usePlayer((player) => player.settings.sound);
  const isFocused = useIsFocused();
  const reached = lastPly?.after.hashLow;
  const known = useRef({ reached, result, isByHand: false });

  const respond = useEffectEvent(() => {
    const before = known.current;
    known.current = { reached, result, isByHand: false };
    const newResult = result === before.result ? undefined : result;
    if (withSound && lastPly && reached !== before.reached) speaker.play(soundOf(lastPly));
    if (withSound && newResult) speaker.play(newResult);
    if (newResult || before.isByHand) device.vibrate(newResult ?? 'move');
  });
  useEffect(() => respond(), [reached, result]);

  useEffect(() => {
    if (!isFocused) return;
    device.keepAwake(true);
    const idle = setTimeout(() => device.keepAwake(false), AWAKE_WHILE_IDLE_MS);
    return () => clearTimeout(idle);
  }, [device, isFocused, reached]);
  useEffect(() => (isFocused ? () => device.keepAwake(false) : undefined), [device, isFocused]);

  return useCallback(() => {
    known.current.isByHand = true;
  }, []);
}
