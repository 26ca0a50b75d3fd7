import { useTranslation } from 'react-i18next';
import { isPuzzle, mateLength, type Problem } from '../../../catalogue/puzzle';
import { useFormats } from '../../../i18n/formats';
import { useSkin } from '../../../theme/skin';
import type { Attempt } from '../../../training/attempt';
import type { Tenths } from '../../../training/rating';
import type { KeyFigure } from '../frame/BoardHeader';
import { useMateFigure } from '../frame/useMateFigure';
import { RatingChange } from './RatingChange';

/** What an attempt at a puzzle did to the rating. An exercise has only the length of its mate to show. */
export function useChangeFigure(problem: Problem, attempt: Attempt | undefined, rating?: Tenths): KeyFigure {
  const { t } = useTranslation('solve');
  const skin = useSkin();
  const formats = useFormats();
  const length = useMateFigure(mateLength(problem));
  if (!attempt || !isPuzzle(problem)) return length;
  const isLoss = attempt.result === 'failed';
  const { text, color } = attempt.rated
    ? {
        text: formats.ratingChange(attempt.ratingDelta, isLoss),
        color: skin.status[isLoss ? 'failed' : 'solved'].ink,
      }
    : { text: t('result.practice'), color: skin.inkSoft };
  const inFull = (
    <RatingChange key={attempt.id} attempt={attempt} text={text} color={color} rating={rating} />
  );
  return { text, color, testID: 'solve-change', inFull };
}
