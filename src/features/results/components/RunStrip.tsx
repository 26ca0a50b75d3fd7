import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { tallyOf } from '../../../training/attempt';
import type { Run } from '../../../training/runs';
import { StepStrip } from '../../solve/frame/StepStrip';

/** A longer run shows the stretch around the puzzle in hand. */
const MOST_STEPS = 30;

export function RunStrip({ run: { plan, answers } }: { readonly run: Run }): ReactNode {
  const { t } = useTranslation('results');
  const steps = plan.puzzleIds.map((_, index) => {
    if (index >= answers.length) return 'ahead';
    return answers[index].result === 'solved' ? 'solved' : 'failed';
  });
  const label = t('answered', {
    answered: answers.length,
    size: steps.length,
    correct: tallyOf(answers).solved,
  });
  const first = Math.max(0, Math.min(answers.length - MOST_STEPS / 2, steps.length - MOST_STEPS));
  return <StepStrip steps={steps.slice(first, first + MOST_STEPS)} label={label} />;
}
