import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LEVELS, themesAt } from '../../../catalogue/puzzle';
import { AppText } from '../../../components/AppText';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Segmented } from '../../../components/Segmented';
import { TitleBar } from '../../../components/TitleBar';
import { useFormats } from '../../../i18n/formats';
import type { ScreenProps } from '../../../navigation/routes';
import { useShownPlayer } from '../../../navigation/useShownPlayer';
import { useActions } from '../../../state/useApp';
import { placeOnMap } from '../../../training/continue';
import { countsOf } from '../../../training/progress';
import { AtMyRating } from '../components/AtMyRating';
import { bandOf, LevelSection } from '../components/LevelSection';
import { ThemeRow } from '../components/ThemeRow';

export function ThemesScreen({ navigation }: ScreenProps<'Themes'>): ReactNode {
  const { t } = useTranslation(['browse', 'common']);
  const formats = useFormats();
  const { setLevel } = useActions();
  const player = useShownPlayer();
  const {
    profile: { name, level },
    progress,
  } = player;
  return (
    <Screen top={<TitleBar overline={`${name} · ${formats.rating(progress.rating)}`} title={t('themes')} />}>
      <LevelSection rating={progress.rating}>
        <Segmented label={t('level')} testID="level" options={LEVELS} value={level} onChange={setLevel}>
          {(option, tone) => (
            <>
              <AppText variant="control" tone={tone}>
                {t(`common:levels.${option}`)}
              </AppText>
              <AppText variant="figureSmall" tone={option === level ? 'actionInk' : tone}>
                {bandOf(option)}
              </AppText>
            </>
          )}
        </Segmented>
      </LevelSection>
      <AtMyRating player={player} />
      <Section label={t(`common:levels.${level}`)} note={t('solvedOf', { ...countsOf(progress, level) })}>
        {themesAt(level).map((theme) => (
          <ThemeRow
            key={theme}
            theme={theme}
            counts={countsOf(progress, level, theme)}
            nextNumber={placeOnMap(player, { level, theme })?.indexInGroup}
            onPress={() => navigation.navigate('PuzzleMap', { level, theme })}
          />
        ))}
      </Section>
    </Screen>
  );
}
