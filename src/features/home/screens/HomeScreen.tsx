import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { THEMES, themesAt } from '../../../catalogue/puzzle';
import { Avatar } from '../../../components/Avatar';
import { GlyphButton } from '../../../components/Button';
import { Glow } from '../../../components/Glow';
import { layout } from '../../../components/layout';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { IconTile } from '../../../components/Tile';
import { TitleBar } from '../../../components/TitleBar';
import { useFormats } from '../../../i18n/formats';
import type { ScreenProps } from '../../../navigation/routes';
import { useOpenPlace } from '../../../navigation/useOpenPlace';
import { useShownPlayer } from '../../../navigation/useShownPlayer';
import { useApp } from '../../../state/useApp';
import { useSkin } from '../../../theme/skin';
import { space } from '../../../theme/tokens';
import { continuePuzzle } from '../../../training/continue';
import { dueReviews } from '../../../training/progress';
import { ResumeTestRow } from '../../tests/components/ResumeTestRow';
import { ContinueCard } from '../components/ContinueCard';
import { RatingSummary } from '../components/RatingSummary';
import { TrainCard } from '../components/TrainCard';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const skin = useSkin();
  const formats = useFormats();
  const clock = useApp((state) => state.clock);
  const player = useShownPlayer();
  const openPlace = useOpenPlace(player);
  const { profile, progress, tests } = player;
  const puzzle = continuePuzzle(player);
  const reviews = dueReviews(progress, clock.now()).length;
  const mistakes = progress.mistakes.length;
  const lastTest = tests.history.at(0);
  return (
    <Screen
      backdrop={<Glow color={skin.action} x={80} y={40} height={320} />}
      top={
        <TitleBar
          overline={t('common:appName')}
          title={profile.name}
          leading={<Avatar avatar={profile.avatar} />}
        >
          <GlyphButton
            icon="people-outline"
            label={t('profiles')}
            testID="home-profiles"
            onPress={() => navigation.navigate('Profiles')}
          />
          <GlyphButton
            icon="settings-outline"
            label={t('settings')}
            testID="home-settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </TitleBar>
      }
    >
      <View style={layout.stack}>
        <RatingSummary player={player} />
        {puzzle ? (
          <ContinueCard puzzle={puzzle} />
        ) : (
          <Row
            leading={<IconTile icon="trophy-outline" accent={skin.status.solved.ink} />}
            title={t('levelComplete.title')}
            caption={t('levelComplete.caption')}
            onPress={() => navigation.navigate('Level')}
          />
        )}
        {tests.open && <ResumeTestRow test={tests.open} />}
        {reviews > 0 && (
          <Row
            leading={<IconTile icon="repeat" accent={skin.status.failedThenSolved.ink} />}
            title={t('review.title')}
            caption={t('review.caption', { count: reviews })}
            testID="home-review"
            onPress={() => openPlace({ kind: 'review' })}
          />
        )}
      </View>
      <Section label={t('train')}>
        <View style={styles.cards}>
          <TrainCard
            name="themes"
            caption={t('themeRange', { from: THEMES.indexOf(themesAt(profile.level)[0]) + 1 })}
            onPress={() => navigation.navigate('Themes')}
          />
          <TrainCard
            name="mistakes"
            badge={mistakes}
            caption={mistakes > 0 ? t('common:counts.toRetry', { count: mistakes }) : t('noMistakes')}
            onPress={() => navigation.navigate('Mistakes')}
          />
          <TrainCard
            name="tests"
            caption={
              lastTest
                ? t('lastScore', { correct: lastTest.correct, size: lastTest.puzzles.length })
                : t('noTests')
            }
            onPress={() => navigation.navigate('TestBuilder', { source: 'new' })}
          />
          <TrainCard
            name="progress"
            caption={
              progress.rated.length > 0
                ? t('sinceStart', { change: formats.ratingChange(progress.rating - profile.startRating) })
                : t('noProgress')
            }
            onPress={() => navigation.navigate('Progress')}
          />
        </View>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: space.base },
});
