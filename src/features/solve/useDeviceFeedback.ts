import { useEffect } from 'react';
import type { Ply } from '../../chess/line';
import { capturedBy } from '../../chess/rules';
import type { SoundName } from '../../sound/sounds';
import { resultOf } from '../../training/solving/play';
import { useDeviceServices } from './deviceServices';
import { type Session, shownPly } from './session';

const AWAKE_WHILE_IDLE_MS = 10 * 60 * 1000;

function soundOf({ before, move, after }: Ply): SoundName {
  if (after.isCheck()) return 'check';
  return capturedBy(before, move) === 0 ? 'move' : 'capture';
}

/** Sounds and haptics for what happens on the board, and a screen that stays on through a long think. */
export function useDeviceFeedback(session: Session, withSound: boolean): void {
  const { device, speaker } = useDeviceServices();

  useEffect(
    () =>
      session.store.subscribe((state, before) => {
        const ply = shownPly(state);
        if (withSound && ply && ply !== shownPly(before)) speaker.play(soundOf(ply));
        if (state.play.stage === before.play.stage) return;
        const result = resultOf(state.play);
        if (withSound && result) speaker.play(result);
        if (result || state.play.stage === 'replying') device.vibrate(result ?? 'move');
      }),
    [session, withSound, device, speaker],
  );

  useEffect(() => {
    let idle: ReturnType<typeof setTimeout> | undefined;
    const stayAwake = (): void => {
      clearTimeout(idle);
      device.keepAwake(true);
      idle = setTimeout(() => device.keepAwake(false), AWAKE_WHILE_IDLE_MS);
    };
    stayAwake();
    const unsubscribe = session.store.subscribe(stayAwake);
    return () => {
      unsubscribe();
      clearTimeout(idle);
      device.keepAwake(false);
    };
  }, [session, device]);
}
