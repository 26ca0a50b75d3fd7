import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { layout } from '../../../components/layout';
import { Screen } from '../../../components/Screen';
import { IconTile } from '../../../components/Tile';
import { TitleBar } from '../../../components/TitleBar';
import type { ScreenProps } from '../../../navigation/routes';
import { useSkin } from '../../../theme/skin';
import { useLessonTitle } from '../../learn/useLessonTitle';
import { ResultList } from '../../results/components/ResultList';
import { LESSON_AGAINST } from '../oversights';

/** One kind of oversight: the habit that prevents it, the player's own cases, and its lesson. */
export function OverlookedScreen({ navigation, route }: ScreenProps<'Overlooked'>): ReactNode {
  const { t } = useTranslation('progress');
  const skin = useSkin();
  const titleOf = useLessonTitle();
  const { oversight, attempts } = route.params;
  const id = LESSON_AGAINST[oversight];
  return (
    <Screen
      top={<TitleBar overline={t('overlook.label')} title={t(`overlook.kinds.${oversight}.name`)} />}
      footer={
        <Button
          label={t('overlook.lesson', { title: titleOf(id) })}
          icon="school"
          testID="overlooked-lesson"
          onPress={() => navigation.navigate('Lesson', { id })}
        />
      }
    >
      <Card style={layout.roomyRow}>
        <IconTile icon="bulb-outline" accent={skin.star} />
        <AppText style={layout.fill}>{t(`overlook.kinds.${oversight}.advice`)}</AppText>
      </Card>
      <ResultList
        label={t('overlook.positions')}
        attempts={attempts}
        context={t('title')}
        namesOversight={false}
      />
    </Screen>
  );
}
