import { useFocusEffect, useNavigationState } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Glow } from '../../../components/Glow';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { remark } from '../../../components/Remark';
import { TitleBar } from '../../../components/TitleBar';
import type { ScreenProps } from '../../../navigation/routes';
import { useApp } from '../../../state/useApp';
import { useSkin } from '../../../theme/skin';
import { space } from '../../../theme/tokens';
import { MAX_PROFILES } from '../../../training/profile';
import { FirstProfileCard } from '../components/FirstProfileCard';
import { ProfileRow } from '../components/ProfileRow';
import { SmotheredMate } from '../components/SmotheredMate';

export function ProfilesScreen({ navigation }: ScreenProps<'Profiles'>): ReactNode {
  const { t } = useTranslation(['profiles', 'common']);
  const skin = useSkin();
  const { height } = useWindowDimensions();
  const players = useApp((state) => state.players);
  const puzzleCount = useApp((state) => state.catalogue.puzzles.length);
  const isOverHome = useNavigationState((state) => state.routes[0].name === 'Home');
  // Once the active profile is deleted, Back must not lead to its Home.
  const homeIsDeleted = useApp((state) => !state.player) && isOverHome;
  useFocusEffect(
    useCallback(() => {
      if (homeIsDeleted) navigation.reset({ routes: [{ name: 'Profiles' }] });
    }, [homeIsDeleted, navigation]),
  );

  // In a low window the first card runs out of view, so its button joins the footer.
  const isButtonInCard = players.length === 0 && height >= 620;
  const isFull = players.length >= MAX_PROFILES;
  const addButton = (
    <Button
      label={t('add')}
      icon="add"
      kind={isFull ? 'muted' : 'primary'}
      testID="profile-add"
      onPress={() =>
        isFull ? remark(t('errors.tooManyProfiles')) : navigation.navigate('ProfileEditor', {})
      }
    />
  );
  return (
    <Screen
      backdrop={!isOverHome && <Glow color={skin.action} y={45} strength={0.42} height={height * 0.55} />}
      top={isOverHome && <TitleBar overline={t('common:appName')} title={t('whoPlays')} />}
      footer={!isButtonInCard && addButton}
    >
      {!isOverHome && (
        <View style={[layout.centre, styles.hero]}>
          {height >= 500 && <SmotheredMate height={height > 760 && players.length < 4 ? 158 : 84} />}
          <AppText variant="hero" role="heading" style={styles.name}>
            {t('common:appName')}
          </AppText>
          <AppText tone="inkSoft" centred>
            {t('tagline', { value: puzzleCount })}
          </AppText>
        </View>
      )}
      <Section label={t('profiles')} note={t('common:outOf', { part: players.length, whole: MAX_PROFILES })}>
        {players.length === 0 && <FirstProfileCard>{isButtonInCard && addButton}</FirstProfileCard>}
        {players.map((player) => (
          <ProfileRow key={player.profile.id} player={player} />
        ))}
      </Section>
      <AppText variant="caption" tone="inkSoft" centred>
        <Icon name="lock-closed-outline" size={14} tone="inkSoft" /> {t('offline')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, gap: space.hair, paddingTop: space.gutter },
  name: { marginTop: space.base },
});
