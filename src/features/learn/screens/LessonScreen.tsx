import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NAMED_MATES } from '../../../chess/patterns/tags';
import type { ScreenProps } from '../../../navigation/routes';
import { LessonSteps } from '../components/LessonSteps';
import { LessonStrip } from '../components/LessonStrip';
import { LessonSummary } from '../components/LessonSummary';
import { FIRST_STEPS, isFirstStep } from '../firstSteps';
import { useLesson } from '../useLesson';
import { useLessonTitle } from '../useLessonTitle';

/** Plays any lesson, and ends on its summary. */
export function LessonScreen({ route }: ScreenProps<'Lesson'>): ReactNode {
  const { t } = useTranslation('learn');
  const { id } = route.params;
  const lesson = useLesson(id);
  const { steps, at, missed, isPassed } = lesson;
  const context = isFirstStep(id)
    ? t('firstStepsPlace', { number: FIRST_STEPS.indexOf(id) + 1, whole: FIRST_STEPS.length })
    : t(NAMED_MATES.some((mate) => mate === id) ? 'namedMates' : 'ideas');
  const strip = <LessonStrip length={steps.length} at={at} missed={missed} isPassed={isPassed} />;
  const heading = { context, title: useLessonTitle()(id), strip };
  return at < steps.length ? (
    <LessonSteps id={id} lesson={lesson} heading={heading} />
  ) : (
    <LessonSummary {...route.params} lesson={lesson} heading={heading} />
  );
}
