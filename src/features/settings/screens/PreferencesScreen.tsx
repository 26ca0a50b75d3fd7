import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Toggle } from '../../../components/Choice';
import { MoveText } from '../../../components/MoveText';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Segmented } from '../../../components/Segmented';
import { SizeChoice } from '../../../components/SizeChoice';
import { IconTile } from '../../../components/Tile';
import { TitleBar } from '../../../components/TitleBar';
import type { ScreenProps } from '../../../navigation/routes';
import { useShownPlayer } from '../../../navigation/useShownPlayer';
import { useActions, useApp } from '../../../state/useApp';
import { useSkin } from '../../../theme/skin';
import { APPEARANCES, INPUT_MODES, NOTATIONS, TODAY_SIZES } from '../../../training/settings';
import { ChoiceSection } from '../components/ChoiceSection';

const SWITCHES = {
  board: [
    { setting: 'coordinates', icon: 'grid-outline', tint: 'M2' },
    { setting: 'sound', icon: 'volume-medium-outline', tint: 'M4' },
    { setting: 'autoFlip', icon: 'swap-vertical', tint: 'M1' },
  ],
  solving: [
    { setting: 'autoNext', icon: 'play-forward-outline', tint: 'M3' },
    { setting: 'hideFigures', icon: 'eye-off-outline', tint: 'M5P' },
  ],
} as const;

export function PreferencesScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation('settings');
  const skin = useSkin();
  const { changeSettings, setAppearance } = useActions();
  const appearance = useApp((state) => state.appearance);
  const { profile, settings } = useShownPlayer();
  const switchesOf = (group: keyof typeof SWITCHES): ReactNode => (
    <Section label={t(group)}>
      {SWITCHES[group].map(({ setting, icon, tint }) => (
        <Row
          key={setting}
          role="switch"
          aria-checked={settings[setting]}
          testID={`setting-${setting}`}
          leading={<IconTile icon={icon} accent={skin.themeAccent[tint]} />}
          title={t(`${setting}.title`)}
          caption={t(`${setting}.caption`)}
          onPress={() => changeSettings({ [setting]: !settings[setting] })}
        >
          <Toggle on={settings[setting]} />
        </Row>
      ))}
    </Section>
  );
  return (
    <Screen top={<TitleBar overline={t('overline', { name: profile.name })} title={t('title')} />}>
      {switchesOf('board')}
      <Section label={t('notation.label')}>
        <Segmented
          label={t('notation.label')}
          testID="notation"
          options={NOTATIONS}
          value={settings.notation}
          onChange={(notation) => changeSettings({ notation })}
        >
          {(notation, tone) => (
            <>
              <MoveText san="Nf3" notation={notation} />
              <AppText variant="micro" tone={tone} centred>
                {t(`notation.${notation}`)}
              </AppText>
            </>
          )}
        </Segmented>
      </Section>
      <ChoiceSection
        label={t('input.label')}
        testID="input"
        options={INPUT_MODES}
        icons={{ drag: 'move-outline', tap: 'radio-button-on', both: 'hand-left-outline' }}
        nameOf={(input) => t(`input.${input}`)}
        value={settings.input}
        onChange={(input) => changeSettings({ input })}
      />
      {switchesOf('solving')}
      <SizeChoice
        label={t('todaySize')}
        testID="today-size"
        options={TODAY_SIZES}
        value={settings.todaySize}
        onChange={(todaySize) => changeSettings({ todaySize })}
      />
      <ChoiceSection
        label={t('appearance.label')}
        note={t('appearance.note')}
        testID="appearance"
        options={APPEARANCES}
        icons={{ system: 'phone-portrait-outline', light: 'sunny-outline', dark: 'moon-outline' }}
        nameOf={(option) => t(`appearance.${option}`)}
        value={appearance}
        onChange={setAppearance}
      />
      <Row
        leading={<IconTile icon="lock-closed-outline" accent={skin.status.solved.ink} />}
        title={t('about.title')}
        caption={t('about.caption')}
        testID="settings-about"
        onPress={() => navigation.navigate('About')}
      />
    </Screen>
  );
}
