import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SlimRow } from '../../../components/SlimRow';
import { useSkin } from '../../../theme/skin';
import { dueReviews } from '../../../training/progress';
import { takesAnswerTo } from '../../../training/runs';
import type { HomeRow, OnHome } from '../../feature';
import { isReadyForPuzzles } from '../../learn/standing';
import { useStartPractice } from '../../practice/useStartPractice';
import { runOfTheDay } from '../plan';
import { outlineOf } from '../puzzleDay';

function isMoreDueThanTodayTakes({ player, today }: OnHome): boolean {
  const due = dueReviews(player.progress, today);
  if (due.length === 0) return false;
  const run = runOfTheDay(player, today);
  if (run) return due.some(({ puzzle }) => !takesAnswerTo(run, puzzle.id));
  if (!isReadyForPuzzles(player)) return true;
  const { reviews, last } = outlineOf(player, today);
  return due.some(({ puzzle }) => puzzle !== last && !reviews.includes(puzzle));
}

function ReviewRow({ player, today }: OnHome): ReactNode {
  const { t } = useTranslation(['today', 'practice']);
  const skin = useSkin();
  const startPractice = useStartPractice(player);
  return (
    <SlimRow
      icon="repeat"
      accent={skin.status.failedThenSolved.ink}
      title={t('practice:names.review')}
      caption={t('reviewRow', { count: dueReviews(player.progress, today).length })}
      testID="home-review"
      onPress={() => startPractice({ kind: 'review' })}
    />
  );
}

export const reviewRow: HomeRow = { applies: isMoreDueThanTodayTakes, Row: ReviewRow };
