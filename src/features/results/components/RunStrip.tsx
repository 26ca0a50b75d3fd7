import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { scoreOf } from '../../../training/attempt';
import type { Run } from '../../../training/runs';
import { StepStrip } from '../../solve/frame/StepStrip';

export function RunStrip({ run: { plan, answers } }: { readonly run: Run }): ReactNode {
  const { t } = useTranslation('results');
  const steps = plan.puzzleIds.map((_, index) => {
    if (index >= answers.length) return 'ahead';
    return answers[index].result === 'solved' ? 'solved' : 'failed';
  });
  const label = t('answered', {
    answered: answers.length,
    size: steps.length,
    correct: scoreOf(answers).solved,
  });
  return <StepStrip steps={steps} label={label} />;
}
