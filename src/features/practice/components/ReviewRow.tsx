import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SlimRow } from '../../../components/SlimRow';
import { useSkin } from '../../../theme/skin';
import { dueReviews } from '../../../training/progress';
import type { HomeRow, OnHome } from '../../feature';
import { useStartPractice } from '../useStartPractice';

const countDue = ({ player, today }: OnHome): number => dueReviews(player.progress, today).length;

function ReviewRow(onHome: OnHome): ReactNode {
  const { t } = useTranslation('practice');
  const skin = useSkin();
  const startPractice = useStartPractice(onHome.player);
  return (
    <SlimRow
      icon="repeat"
      accent={skin.status.failedThenSolved.ink}
      title={t('review.title')}
      caption={t('review.caption', { count: countDue(onHome) })}
      testID="home-review"
      onPress={() => startPractice({ kind: 'review' })}
    />
  );
}

export const reviewRow: HomeRow = { applies: (onHome) => countDue(onHome) > 0, Row: ReviewRow };
