import { useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { Spot } from './strayTaps';

/** Answers a key of a browser's keyboard, named as in `KeyboardEvent.key`. */
export function useKey(key: string, onPress: () => void): void {
  const press = useEffectEvent(onPress);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const listener = (event: KeyboardEvent): void => {
      if (event.key === key && !event.altKey && !event.metaKey) press();
    };
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, [key]);
}

/** Props that let Space press a radio, a switch or a checkbox: in a browser only buttons do so by themselves. */
export function pressedBySpace(onPress: () => void): object | undefined {
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  };
  return Platform.select({ web: { onKeyDown } });
}

/** In points. A finger that travels further has thought better of it. */
const TAP_SLOP = 15;

function fingerIn({ changedTouches }: TouchEvent): Spot {
  return { x: changedTouches[0].pageX, y: changedTouches[0].pageY };
}

/**
 * Props that press as the finger lifts, as phones do: a browser would first act the tap out with a mouse. They are
 * not for a scroll view, where a touch may be meant only to stop it.
 */
export function usePressOnLift(onPress: (spot: Spot) => void): object | undefined {
  const landing = useRef<Spot>(undefined);
  const onTouchStart = (event: TouchEvent): void => {
    landing.current = fingerIn(event);
  };
  const onTouchEnd = (event: TouchEvent): void => {
    const { x, y } = fingerIn(event);
    const start = landing.current;
    if (!event.cancelable || !start || Math.hypot(x - start.x, y - start.y) > TAP_SLOP) return;
    event.preventDefault();
    onPress({ x, y });
  };
  return Platform.OS === 'web' ? { onTouchStart, onTouchEnd } : undefined;
}

/** While an overlay is mounted, Android's Back and a keyboard's Escape close it first. */
export function useDismiss(onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  useKey('Escape', onDismiss);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => listener.remove();
  }, []);
}
