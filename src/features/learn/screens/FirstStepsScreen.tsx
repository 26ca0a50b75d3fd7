import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { TouchableCard } from '../../../components/Card';
import { layout } from '../../../components/layout';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Stars } from '../../../components/Stars';
import { AccentTile } from '../../../components/Tile';
import { TitleBar } from '../../../components/TitleBar';
import type { ScreenProps } from '../../../navigation/routes';
import { useShownPlayer } from '../../../navigation/useShownPlayer';
import { useSkin } from '../../../theme/skin';
import { space } from '../../../theme/tokens';
import { NextLessonButton } from '../components/NextLessonButton';
import { TourRow } from '../components/TourRow';
import { type Chapter, CHAPTERS, FIRST_STEPS, type FirstStep } from '../firstSteps';
import { nextFirstStep, starsOn } from '../standing';

const SECTIONS = (Object.keys(CHAPTERS) as Chapter[]).map((key) => ({ key, data: CHAPTERS[key] }));

export function FirstStepsScreen({ navigation }: ScreenProps<'FirstSteps'>): ReactNode {
  const { t } = useTranslation('learn');
  const skin = useSkin();
  const player = useShownPlayer();
  const next = nextFirstStep(player);
  return (
    <Screen
      selfScrolling
      top={<TitleBar overline={t('overline', { name: player.profile.name })} title={t('firstSteps')} />}
      footer={next && <NextLessonButton id={next} />}
    >
      <SectionList<FirstStep, { key: Chapter }>
        testID="first-steps-list"
        sections={SECTIONS}
        keyExtractor={(id) => id}
        initialNumToRender={16}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[layout.column, styles.content]}
        ListHeaderComponent={<TourRow />}
        renderSectionHeader={({ section }) => (
          <View style={styles.label}>
            <Section label={t(`chapters.${section.key}`)} />
          </View>
        )}
        renderItem={({ item: id }) => {
          const stars = starsOn(player, id);
          const accent = stars > 0 ? skin.cardAccent.learn : skin.inkSoft;
          return (
            <TouchableCard
              testID={`open-${id}`}
              style={[
                layout.roomyRow,
                layout.listItem,
                styles.lesson,
                id === next && { borderColor: skin.action },
              ]}
              onPress={() => navigation.navigate('Lesson', { id, isInCourse: true })}
            >
              <AccentTile accent={accent}>
                <AppText variant="figure" color={accent} allowFontScaling={false}>
                  {FIRST_STEPS.indexOf(id) + 1}
                </AppText>
              </AccentTile>
              <AppText variant="strong" style={layout.fill}>
                {t(`lessons.${id}`)}
              </AppText>
              <Stars count={stars} size={18} />
            </TouchableCard>
          );
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.hair, paddingBottom: space.base },
  label: { paddingTop: space.base, paddingBottom: space.tight },
  lesson: { paddingVertical: space.tight, paddingLeft: space.tight },
});
