import { useRef } from 'react';
import { Platform } from 'react-native';
import type { Spot } from './strayTaps';

/** In points. A finger that travels further has thought better of it. */
const TAP_SLOP = 15;

/** For the end of a touch in a browser, which would otherwise act it out with a mouse before painting. */
export function skipActedMouse(touchEnd: Pick<Event, 'cancelable' | 'preventDefault'>): void {
  if (!touchEnd.cancelable) return;
  touchEnd.preventDefault();
  // react-native-web would take the next press of a real mouse for the acted one, until it sees that one end.
  window.addEventListener('touchend', () => document.dispatchEvent(new MouseEvent('mouseup')), {
    once: true,
  });
}

function fingerIn({ changedTouches }: TouchEvent): Spot {
  return { x: changedTouches[0].pageX, y: changedTouches[0].pageY };
}

/**
 * Props that make a browser press as the finger lifts, as phones do. They are not for a scroll view, where a touch
 * may be meant only to stop it.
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
    skipActedMouse(event);
    onPress({ x, y });
  };
  // What the press does is painted before the control is drawn at rest again.
  return Platform.OS === 'web' ? { onTouchStart, onTouchEnd, delayPressOut: 1 } : undefined;
}
