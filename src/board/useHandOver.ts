import { startTransition, useLayoutEffect, useRef, useState } from 'react';

/**
 * Gives a function that passes a value to `receive` once the touch in hand has been answered on the screen. Until
 * then it refuses another. A transition is how React lets a frame go first, and unlike a timer it is never throttled.
 */
export function useHandOver<Value extends object>(
  receive: (value: Value) => void,
): (value: Value) => boolean {
  const waiting = useRef<Value>(undefined);
  const [due, setDue] = useState<Value>();
  useLayoutEffect(() => {
    if (!due || due !== waiting.current) return;
    waiting.current = undefined;
    receive(due);
  }, [due, receive]);

  return (value) => {
    if (waiting.current) return false;
    waiting.current = value;
    startTransition(() => setDue(value));
    return true;
  };
}
