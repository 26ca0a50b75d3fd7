import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { loadExercises } from '../../catalogue/exercises';
import type { Problem } from '../../catalogue/puzzle';
import { useInSight } from '../../device/sight';
import { useLiveState } from '../../state/useApp';
import type { Attempt } from '../../training/attempt';
import type { Play } from '../../training/solving/play';
import { lessonFor } from '../learn/taught';
import type { LiveAttempt } from '../solve/attempt/liveAttempt';
import { useAttempt } from '../solve/attempt/useAttempt';
import { ladderOf } from './ladder';
import { MISSES_TO_END, missesIn, SPRINT_MS, type SprintPace } from './sprints';
import { useCountdown } from './useCountdown';

const BRISK_PAUSES = { setup: 200, replying: 200 };
const MISS_SHOWN_MS = 1400;

export interface SprintInHand {
  readonly attempt: LiveAttempt;
  readonly play: Play;
  readonly made: readonly Attempt[];
  readonly next: Problem | undefined;
  readonly isInSight: boolean;
  msLeft(): number;
}

/** Serves one exercise after another by itself, until the time or the misses are used up. */
export function useSprint(runId: string, pace: SprintPace, onEnd: () => void): SprintInHand {
  const liveState = useLiveState();
  const [ladder] = useState(() => {
    const { player, random } = liveState.getState();
    return ladderOf(loadExercises().all, player?.results ?? [], random, player && lessonFor(player));
  });
  const { attempt, problem, made, begin } = useAttempt(
    ladder[0],
    { rated: false, hints: false, runId },
    BRISK_PAUSES,
  );
  const { play } = useStore(attempt.state);
  const isInSight = useInSight();
  const msLeft = useCountdown(SPRINT_MS, pace === 'timed' && isInSight, onEnd);

  const next = ladder.at(ladder.indexOf(problem) + 1);
  const goOn = useEffectEvent(() => {
    if (next && missesIn(made) < MISSES_TO_END) begin(next);
    else onEnd();
  });
  // Straight from the attempt, so that no frame shows the mate between one board and the next.
  useEffect(() => attempt.state.subscribe((state) => state.play.stage === 'solved' && goOn()), [attempt]);
  const showsMiss = play.stage === 'wrongMove' && isInSight;
  useEffect(() => {
    const timer = showsMiss ? setTimeout(goOn, MISS_SHOWN_MS) : undefined;
    return () => clearTimeout(timer);
  }, [showsMiss]);

  return { attempt, play, made, next, isInSight, msLeft };
}
