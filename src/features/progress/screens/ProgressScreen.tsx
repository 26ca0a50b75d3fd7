import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import { layout } from '../../../components/layout';
import { Screen } from '../../../components/Screen';
import { TitleBar } from '../../../components/TitleBar';
import { useShownPlayer } from '../../../navigation/useShownPlayer';
import { statisticsOf } from '../../../training/statistics';
import { useStartPractice } from '../../practice/useStartPractice';
import { ActivitySection } from '../components/ActivitySection';
import { ListLinks } from '../components/ListLinks';
import { OverlookedSection } from '../components/OverlookedSection';
import { PatternSection } from '../components/PatternSection';
import { RatingCard } from '../components/RatingCard';
import { ThemeSection } from '../components/ThemeSection';
import { useOverlooked } from '../useOverlooked';

export function ProgressScreen(): ReactNode {
  const { t } = useTranslation(['progress', 'common']);
  const player = useShownPlayer();
  const startPractice = useStartPractice(player);
  const { themes, patterns, weakestPattern } = useMemo(
    () => statisticsOf(player.progress),
    [player.progress],
  );
  // All that lies below the fold waits for it, so that nothing moves once it is shown.
  const overlooked = useOverlooked(player);
  return (
    <Screen
      isWide
      top={<TitleBar overline={player.profile.name} title={t('title')} />}
      footer={
        weakestPattern && (
          <Button
            label={t('trainWeakest')}
            icon="locate"
            testID="train-weakest"
            onPress={() => startPractice({ kind: 'pattern', tag: weakestPattern })}
          />
        )
      }
    >
      <Columns
        first={
          <>
            <RatingCard player={player} />
            <View style={layout.stack}>
              <ActivitySection player={player} />
              <ListLinks player={player} />
            </View>
          </>
        }
        second={
          overlooked && (
            <>
              <OverlookedSection kinds={overlooked} />
              <PatternSection player={player} patterns={patterns} />
              <ThemeSection themes={themes} />
              <AppText variant="micro" tone="inkSoft" centred>
                {t('common:notOfficial')}
              </AppText>
            </>
          )
        }
      />
    </Screen>
  );
}
