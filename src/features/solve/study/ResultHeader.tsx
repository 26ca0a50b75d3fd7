import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isPuzzle } from '../../../catalogue/puzzle';
import { stopwatchText, useFormats } from '../../../i18n/formats';
import { useApp } from '../../../state/useApp';
import type { Outcome } from '../../../training/scoring';
import { type Recap, StudyHeader, type StudyHeaderProps } from './StudyHeader';
import { useChangeFigure } from './useChangeFigure';

interface Props extends Omit<StudyHeaderProps, 'recap'> {
  readonly outcome: Outcome;
  readonly isTimed: boolean;
}

/** Over the study of an attempt that has just ended. */
export function ResultHeader({ outcome, isTimed, ...header }: Props): ReactNode {
  const { problem } = header.study;
  const { t } = useTranslation(['solve', 'common']);
  const formats = useFormats();
  const isUnsaved = useApp((state) => state.unsaved !== undefined);
  const figure = useChangeFigure(problem, outcome.attempt, outcome.rating);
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
  const recap: Recap = {
    isSolved,
    headline: t(isSolved ? 'result.solved' : 'result.solution'),
    caption: isSolved ? afterSolve() : afterFailure(),
    time: isTimed ? stopwatchText(attempt.activeMs) : undefined,
    figure,
    spoken: attempt.rated ? t('result.rating', { rating: formats.rating(rating) }) : undefined,
  };
  return <StudyHeader {...header} recap={recap} />;
}
