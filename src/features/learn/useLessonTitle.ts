import { useTranslation } from 'react-i18next';
import type { LessonId } from './course/course';
import { isFirstStep } from './firstSteps';

export function useLessonTitle(): (id: LessonId) => string {
  const { t } = useTranslation(['learn', 'coach']);
  return (id) => (isFirstStep(id) ? t(`lessons.${id}`) : t(`coach:patterns.${id}.name`));
}
