import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { layout } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { TitleBar } from '../../../components/TitleBar';
import { useFormats } from '../../../i18n/formats';
import type { ScreenProps } from '../../../navigation/routes';
import { useShownPlayer } from '../../../navigation/useShownPlayer';
import { useToday } from '../../../navigation/useToday';
import { useSkin } from '../../../theme/skin';
import { space } from '../../../theme/tokens';
import { mistakesNeeded } from '../../../training/testBuilder';
import { MISTAKE_ROW_HEIGHT, MistakeRow } from '../components/MistakeRow';

export function MistakesScreen({ navigation }: ScreenProps<'Mistakes'>): ReactNode {
  const { t } = useTranslation(['mistakes', 'common']);
  const skin = useSkin();
  const formats = useFormats();
  const { height } = useWindowDimensions();
  const today = useToday();
  const { progress } = useShownPlayer();
  const { mistakes } = progress;
  const needed = mistakesNeeded(progress);
  return (
    <Screen
      selfScrolling={mistakes.length > 0}
      top={<TitleBar overline={t('common:counts.toRetry', { count: mistakes.length })} title={t('title')} />}
      footer={
        <>
          {needed > 0 && (
            <AppText variant="caption" tone="inkSoft" centred>
              {t('needed', { count: needed })}
            </AppText>
          )}
          <Button
            label={t('buildTest')}
            icon="clipboard-outline"
            testID="mistakes-test"
            disabled={needed > 0}
            onPress={() => navigation.navigate('TestBuilder', { source: 'mistakes' })}
          />
        </>
      }
    >
      {mistakes.length === 0 ? (
        <Notice
          icon="checkmark-done"
          accent={skin.status.solved.ink}
          title={t('empty.title')}
          message={t('empty.message')}
        />
      ) : (
        <FlatList
          data={mistakes}
          keyExtractor={({ puzzle }) => puzzle.id}
          renderItem={({ item }) => (
            <MistakeRow puzzle={item.puzzle} day={formats.day(item.lastFailedAt, today)} />
          )}
          ListHeaderComponent={<Section label={t('newestFirst')} note={t('clearHint')} />}
          ListHeaderComponentStyle={styles.header}
          initialNumToRender={Math.floor(height / MISTAKE_ROW_HEIGHT)}
          maxToRenderPerBatch={3}
          windowSize={5}
          contentContainerStyle={layout.column}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: space.tight },
});
