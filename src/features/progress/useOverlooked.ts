import { startTransition, useEffect, useState } from 'react';
import { useIsPainted } from '../../components/useIsPainted';
import { useApp } from '../../state/useApp';
import type { Player } from '../../training/player';
import { runInSlices } from '../solve/study/runInSlices';
import { type Overlooked, sortWrongMoves } from './oversights';

/** Worked out between frames, since it reads the stored answers. The last list stays until a new one is ready. */
export function useOverlooked({ results, progress: { catalogue } }: Player): Overlooked[] | undefined {
  const clock = useApp((state) => state.clock);
  const isPainted = useIsPainted();
  const [kinds, setKinds] = useState<Overlooked[]>();
  useEffect(() => {
    if (!isPainted) return;
    const show = (sorted: Overlooked[]): void => startTransition(() => setKinds(sorted));
    return runInSlices(sortWrongMoves(results, catalogue), clock, 0, show);
  }, [isPainted, results, catalogue, clock]);
  return kinds;
}
