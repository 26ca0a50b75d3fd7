import { useMemo, useState } from 'react';
import { useActions, usePlayer } from '../../state/useApp';
import { type LessonId, stepsOf } from './course/course';
import { isTask, type Step } from './course/lesson';
import { declinedAfter, starsFor, withStars } from './standing';

interface Headway {
  /** One past the last step, it is the summary. */
  readonly at: number;
  /** The steps that drew a wrong answer. */
  readonly missed: readonly number[];
  /** The step in hand has had its right answer. */
  readonly isPassed?: boolean;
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
  const [{ at, missed, isPassed }, goTo] = useState<Headway>({ at: 0, missed: [] });

  const noteAnswer = (isRight: boolean): void => {
    if (isPassed) return;
    const nowMissed = isRight || missed.includes(at) ? [...missed] : [...missed, at];
    const reached = isRight ? at + 1 : at;
    const isOver = reached === steps.length;
    goTo({ at, missed: nowMissed, isPassed: isRight });
    if (isOver) {
      savePart('declined', (_, player) => declinedAfter(player, id));
      savePart('lessons', (lessons) => withStars(lessons, id, starsFor(missed.length)));
    }
    savePart('lessonInHand', () => (isOver ? null : { id, at: reached, missed: nowMissed }));
  };
  const goOn = (): void => {
    // An exercise can also be passed by seeing its solution.
    if (isTask(steps[at])) noteAnswer(true);
    goTo({ at: at + 1, missed });
  };
  const left = inHand?.id === id && inHand.at < steps.length ? inHand : undefined;
  return { steps, at, missed, isPassed, left, goTo, goOn, noteAnswer };
}
