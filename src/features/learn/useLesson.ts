import { useMemo, useState } from 'react';
import { useActions, usePlayer } from '../../state/useApp';
import { type LessonId, stepsOf } from './course/course';
import type { Step } from './course/lesson';
import { starsFor, withStars } from './standing';

interface Headway {
  /** One past the last step, it is the summary. */
  readonly at: number;
  /** The steps that drew a wrong answer. */
  readonly missed: readonly number[];
}

export interface OpenLesson extends Headway {
  readonly steps: readonly Step[];
  /** Where it was left last time. */
  readonly left: Headway | undefined;
  goTo(headway: Headway): void;
  goOn(): void;
  noteAnswer(isRight: boolean): void;
}

/** A lesson from its first step. Each answer is stored as it is given, and the last right one stores the stars. */
export function useLesson(id: LessonId): OpenLesson {
  const { savePart } = useActions();
  const steps = useMemo(() => stepsOf(id), [id]);
  const inHand = usePlayer((player) => player.lessonInHand);
  const [{ at, missed }, goTo] = useState<Headway>({ at: 0, missed: [] });

  const noteAnswer = (isRight: boolean): void => {
    if (!isRight) {
      const headway = { at, missed: [...new Set([...missed, at])] };
      goTo(headway);
      savePart('lessonInHand', () => ({ id, ...headway }));
    } else if (at + 1 < steps.length) {
      savePart('lessonInHand', () => ({ id, at: at + 1, missed: [...missed] }));
    } else {
      savePart('lessons', (lessons) => withStars(lessons, id, starsFor(missed.length)));
      savePart('lessonInHand', () => null);
    }
  };
  const goOn = (): void => {
    // An exercise can also be passed by seeing its solution.
    if (at + 1 === steps.length) noteAnswer(true);
    goTo({ at: at + 1, missed });
  };
  const left = inHand?.id === id && inHand.at < steps.length ? inHand : undefined;
  return { steps, at, missed, left, goTo, goOn, noteAnswer };
}
