import { useState } from 'react';
import { usePlayer } from '../../state/useApp';
import { findTest, type Test } from '../../training/tests';

/** A screen keeps its test even if another browser tab discards it. */
export function useTest(testId: string): Test {
  const stored = usePlayer((player) => findTest(player.tests, testId));
  const [atMount] = useState(stored);
  const test = stored ?? atMount;
  if (!test) throw new Error('There is no such test');
  return test;
}
