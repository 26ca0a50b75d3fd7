import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StepStrip } from '../../solve/frame/StepStrip';

interface Props {
  readonly length: number;
  readonly at: number;
  readonly missed?: readonly number[];
  /** The step in hand is drawn as done. */
  readonly isPassed?: boolean;
}

export function LessonStrip({ length, at, missed = [], isPassed }: Props): ReactNode {
  const { t } = useTranslation('learn');
  const passed = isPassed ? at + 1 : at;
  const steps = Array.from({ length }, (_, index) => {
    if (missed.includes(index)) return 'failed';
    return index < passed ? 'solved' : 'ahead';
  });
  return <StepStrip steps={steps} label={t('step', { number: at + 1, whole: length })} />;
}
