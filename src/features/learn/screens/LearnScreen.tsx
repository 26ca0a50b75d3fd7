import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Columns, useWideRoom } from '../../../components/Columns';
import { Glow } from '../../../components/Glow';
import { layout } from '../../../components/layout';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { TitleBar } from '../../../components/TitleBar';
import { useShownPlayer } from '../../../navigation/useShownPlayer';
import { useSkin } from '../../../theme/skin';
import { space } from '../../../theme/tokens';
import { useLargeText } from '../../../theme/useLargeText';
import { EndingsSection } from '../../endings/components/EndingsSection';
import { FirstStepsCard } from '../components/FirstStepsCard';
import { NextLessonButton } from '../components/NextLessonButton';
import { PatternCard } from '../components/PatternCard';
import { loadCourse } from '../course/course';
import type { PatternLesson } from '../course/lesson';
import { countDone, starsOn, suggestedLesson } from '../standing';

const LEAST_CARD_WIDTH = { usual: 100, roomy: 136 };
/** About what the bars and the cards above the patterns take. */
const HEIGHT_TAKEN = 470;

function rowsOf(lessons: readonly PatternLesson[], columns: number): PatternLesson[][] {
  return Array.from({ length: Math.ceil(lessons.length / columns) }, (_, row) =>
    lessons.slice(row * columns, (row + 1) * columns),
  );
}

export function LearnScreen(): ReactNode {
  const { t } = useTranslation(['learn', 'common']);
  const skin = useSkin();
  const player = useShownPlayer();
  const { width: whole, isSplit } = useWideRoom();
  const room = whole + space.tight;
  const columns =
    Math.floor(room / (LEAST_CARD_WIDTH[useLargeText() || isSplit ? 'roomy' : 'usual'] + space.tight)) || 1;
  const width = room / columns - space.tight;
  const rowsInView = Math.max(1, Math.round((useWindowDimensions().height - HEIGHT_TAKEN) / (width * 1.25)));
  const sections = useMemo(() => {
    const { MATE_LESSONS, IDEA_LESSONS } = loadCourse();
    return [
      { key: 'namedMates', data: rowsOf(MATE_LESSONS, columns) },
      { key: 'ideas', data: rowsOf(IDEA_LESSONS, columns) },
    ] as const;
  }, [columns]);
  const next = suggestedLesson(player);
  return (
    <Screen
      selfScrolling
      isWide
      backdrop={<Glow color={skin.cardAccent.learn} x={10} y={30} height={260} />}
      top={<TitleBar overline={t('overline', { name: player.profile.name })} title={t('title')} />}
      footer={next && <NextLessonButton id={next} />}
    >
      <SectionList<PatternLesson[], (typeof sections)[number]>
        testID="learn-list"
        sections={sections}
        keyExtractor={([first]) => first.tag}
        initialNumToRender={rowsInView + 1}
        maxToRenderPerBatch={2}
        windowSize={3}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[layout.column, layout.wide, styles.content]}
        ListHeaderComponent={
          <Columns first={<FirstStepsCard player={player} />} second={<EndingsSection player={player} />} />
        }
        renderSectionHeader={({ section }) => (
          <View style={styles.label}>
            <Section
              label={t(section.key)}
              note={t(
                'common:outOf',
                countDone(
                  player,
                  section.data.flat().map(({ tag }) => tag),
                ),
              )}
            />
          </View>
        )}
        renderItem={({ item: row }) => (
          <View style={[layout.equalRow, layout.listItem]}>
            {row.map((lesson) => (
              <PatternCard
                key={lesson.tag}
                lesson={lesson}
                stars={starsOn(player, lesson.tag)}
                width={width}
              />
            ))}
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.base },
  label: { paddingTop: 18, paddingBottom: space.tight },
});
