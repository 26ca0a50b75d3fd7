import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { RowWords } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { IconTile } from '../../../components/Tile';
import { useSkin } from '../../../theme/skin';
import { dayOf } from '../../../training/days';
import { dueReviews } from '../../../training/progress';
import type { OnHome } from '../../feature';
import { isReadyForPuzzles } from '../../learn/standing';
import { lessonFor } from '../../learn/taught';
import { useLessonTitle } from '../../learn/useLessonTitle';

export function Tomorrow({ player, today }: OnHome): ReactNode {
  const { t } = useTranslation('today');
  const skin = useSkin();
  const titleOf = useLessonTitle();
  const outlook = (): [icon: IconName, title: string, caption: string] => {
    const lesson = lessonFor(player);
    if (lesson) return ['school-outline', titleOf(lesson), t('tomorrow.lesson')];
    const count = dueReviews(player.progress, dayOf(today, 1)).length;
    if (count > 0) return ['repeat', t('reviews', { count }), t('tomorrow.reviews')];
    const promise = isReadyForPuzzles(player) ? 'tomorrow.puzzles' : 'tomorrow.easyMates';
    return ['sunny-outline', t('tomorrow.noReviews'), t(promise)];
  };
  const [icon, title, caption] = outlook();
  return (
    <Section label={t('tomorrow.label')}>
      <Card style={layout.roomyRow} testID="today-tomorrow">
        <IconTile icon={icon} accent={skin.status.failedThenSolved.ink} />
        <RowWords title={title} caption={caption} />
      </Card>
    </Section>
  );
}
