import { useState } from 'react';
import { usePlayer } from '../../state/useApp';
import { findRun, type Run } from '../../training/runs';

/** A screen keeps its run even if another browser tab deletes the profile. */
export function useRun(runId: string): Run {
  const stored = usePlayer((player) => findRun(player.runs, runId));
  const [atMount] = useState(stored);
  const run = stored ?? atMount;
  if (!run) throw new Error('There is no such run');
  return run;
}
