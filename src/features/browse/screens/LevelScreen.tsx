import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type Level, LEVELS } from '../../../catalogue/puzzle';
import { AppText } from '../../../components/AppText';
import { Tick } from '../../../components/Choice';
import { layout } from '../../../components/layout';
import { LevelBars } from '../../../components/LevelBars';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { AccentTile } from '../../../components/Tile';
import { TitleBar } from '../../../components/TitleBar';
import { useFormats } from '../../../i18n/formats';
import type { ScreenProps } from '../../../navigation/routes';
import { useShownPlayer } from '../../../navigation/useShownPlayer';
import { useActions } from '../../../state/useApp';
import { useSkin } from '../../../theme/skin';
import { countsOf } from '../../../training/progress';
import { bandOf, LevelSection } from '../components/LevelSection';

export function LevelScreen({ navigation }: ScreenProps<'Level'>): ReactNode {
  const { t } = useTranslation(['browse', 'common']);
  const skin = useSkin();
  const formats = useFormats();
  const { setLevel } = useActions();
  const { profile, progress } = useShownPlayer();
  const choose = (level: Level): void => {
    setLevel(level);
    navigation.popTo('Home');
  };
  return (
    <Screen
      top={
        <TitleBar
          overline={`${profile.name} · ${formats.rating(progress.rating)}`}
          title={t('chooseLevel')}
        />
      }
    >
      <LevelSection rating={progress.rating}>
        <View role="radiogroup" aria-label={t('level')} style={layout.stack}>
          {LEVELS.map((level) => (
            <Row
              key={level}
              role="radio"
              aria-checked={level === profile.level}
              testID={`level-${level}`}
              leading={
                <AccentTile accent={skin.actionInk} size={48}>
                  <LevelBars level={level} />
                </AccentTile>
              }
              title={`${t(`common:levels.${level}`)} · ${bandOf(level)}`}
              caption={t('solvedOf', { ...countsOf(progress, level) })}
              onPress={() => choose(level)}
            >
              <Tick round on={level === profile.level} />
            </Row>
          ))}
        </View>
      </LevelSection>
      <AppText variant="caption" tone="inkSoft">
        {t('levelNote')}
      </AppText>
    </Screen>
  );
}
