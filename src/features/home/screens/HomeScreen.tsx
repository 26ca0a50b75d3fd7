import { useNavigation } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { GlyphButton } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import { Glow } from '../../../components/Glow';
import { layout } from '../../../components/layout';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { TitleBar } from '../../../components/TitleBar';
import { useShownPlayer } from '../../../navigation/useShownPlayer';
import { useToday } from '../../../navigation/useToday';
import { useSkin } from '../../../theme/skin';
import { space } from '../../../theme/tokens';
import { continuation } from '../../../training/continue';
import type { Feature, OnHome } from '../../feature';
import { ContinueCard } from '../components/ContinueCard';
import { LevelComplete } from '../components/LevelComplete';
import { RatingSummary } from '../components/RatingSummary';

export function HomeScreen({ features }: { readonly features: readonly Feature[] }): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const skin = useSkin();
  const navigation = useNavigation();
  const player = useShownPlayer();
  const onHome = { player, today: useToday() };
  const { profile } = player;
  const next = continuation(player);
  const draw = (Part: ComponentType<OnHome> | undefined, index: number): ReactNode =>
    Part && <Part key={index} {...onHome} />;
  // Only one row goes above the cards, so that they all stay in view.
  const [firstRow, ...otherRows] = features
    .flatMap(({ homeRows = [] }) => homeRows)
    .flatMap((row, index) => (row.applies(onHome) ? [{ ...row, drawn: draw(row.Row, index) }] : []));
  return (
    <Screen
      isWide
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
      <Columns
        first={
          <View style={layout.stack}>
            <RatingSummary player={player} />
            {firstRow?.isWayIn && firstRow.drawn}
            {next ? <ContinueCard {...next} /> : <LevelComplete progress={player.progress} />}
            {features.map(({ homePanel }) => homePanel).map(draw)}
            {!firstRow?.isWayIn && firstRow?.drawn}
          </View>
        }
        second={
          <Section label={t('train')} style={styles.train}>
            <View style={styles.cards}>{features.map(({ homeCard }) => homeCard).map(draw)}</View>
            {otherRows.map(({ drawn }) => drawn)}
          </Section>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Beside the other column, the cards grow to its height.
  train: { flexGrow: 1 },
  cards: { flexGrow: 1, alignContent: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: space.tight },
});
