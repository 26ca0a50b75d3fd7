import { startTransition, useLayoutEffect, useRef, useState } from 'react';

/**
 * Gives a function that passes a value to `receive` once the touch in hand has been answered on the screen. Until
 * then it refuses another. A transition is how React lets a frame go first, and unlike a timer it is never throttled.
 */
export function useHandOver<Value>(receive: (value: Value) => void): (value: Value) => boolean {
  const waiting = useRef<{ readonly value: Value; readonly ticket: symbol }>(undefined);
  // Not the value itself: a closure in it would keep alive the render before, and so every one before that.
  const [due, setDue] = useState<symbol>();
  useLayoutEffect(() => {
    const handed = waiting.current;
    if (!handed || handed.ticket !== due) return;
    waiting.current = undefined;
    receive(handed.value);
  }, [due, receive]);

  return (value) => {
    if (waiting.current) return false;
    const ticket = Symbol();
    waiting.current = { value, ticket };
    startTransition(() => setDue(ticket));
    return true;
  };
}
