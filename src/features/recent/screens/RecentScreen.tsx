import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions } from 'react-native';
import { layout } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { TitleBar } from '../../../components/TitleBar';
import { useShownPlayer } from '../../../navigation/useShownPlayer';
import { useToday } from '../../../navigation/useToday';
import { useSkin } from '../../../theme/skin';
import { BOARD_ROW_HEIGHT } from '../../results/components/RowBoard';
import { JournalRow } from '../components/JournalRow';
import { journalOf, resultsIn } from '../journal';

const FIRST_STRETCH = 100;

export function RecentScreen(): ReactNode {
  const { t } = useTranslation('recent');
  const accent = useSkin().cardAccent.progress;
  const { height } = useWindowDimensions();
  const today = useToday();
  const { profile, results, progress } = useShownPlayer();
  const [reach, setReach] = useState(FIRST_STRETCH);
  const lines = useMemo(
    () => journalOf(results, reach, progress.catalogue),
    [results, reach, progress.catalogue],
  );
  return (
    <Screen selfScrolling={lines.length > 0} top={<TitleBar overline={profile.name} title={t('title')} />}>
      {lines.length === 0 ? (
        <Notice icon="time-outline" accent={accent} title={t('empty.title')} message={t('empty.message')} />
      ) : (
        <FlatList
          data={lines}
          testID="recent-list"
          tabIndex={0}
          renderItem={({ item }) => <JournalRow line={item} today={today} />}
          onEndReached={() => setReach(2 * resultsIn(lines))}
          initialNumToRender={Math.floor(height / BOARD_ROW_HEIGHT)}
          maxToRenderPerBatch={4}
          windowSize={5}
          contentContainerStyle={layout.column}
        />
      )}
    </Screen>
  );
}
