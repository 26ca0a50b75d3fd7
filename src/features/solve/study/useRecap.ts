import { useTranslation } from 'react-i18next';
import { isPuzzle, type Problem } from '../../../catalogue/puzzle';
import { stopwatchText, useFormats } from '../../../i18n/formats';
import { useApp } from '../../../state/useApp';
import type { Outcome } from '../../../training/scoring';
import type { Recap } from './StudyHeader';
import { useChangeFigure } from './useChangeFigure';

/** What the header says of an attempt that has just ended. */
export function useRecap(
  problem: Problem,
  outcome: Outcome | undefined,
  isTimed: boolean,
): Recap | undefined {
  const { t } = useTranslation(['solve', 'common']);
  const formats = useFormats();
  const isUnsaved = useApp((state) => state.unsaved !== undefined);
  const figure = useChangeFigure(problem, outcome?.attempt, outcome?.rating);
  if (!outcome) return undefined;
  const { attempt, bestMs, newBest, rating } = outcome;
  const isSolved = attempt.result === 'solved';
  const time = bestMs === undefined ? undefined : stopwatchText(bestMs);

  const afterSolve = (): string => {
    if (attempt.hinted) return time ? t('result.withHintAndBest', { time }) : t('result.withHint');
    return time ? t(newBest ? 'newBest' : 'bestTime', { time }) : t('common:status.solved');
  };
  const afterFailure = (): string => {
    if (!isPuzzle(problem)) return t('result.costsNothing');
    if (isUnsaved) return t('result.unsaved');
    return time ? t('result.inMistakesAndBest', { time }) : t('result.saved');
  };
  return {
    isSolved,
    headline: t(isSolved ? 'result.solved' : 'result.solution'),
    caption: isSolved ? afterSolve() : afterFailure(),
    time: isTimed ? stopwatchText(attempt.activeMs) : undefined,
    figure,
    spoken: attempt.rated ? t('result.rating', { rating: formats.rating(rating) }) : undefined,
  };
}
