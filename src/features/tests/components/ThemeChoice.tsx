import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type Theme, themesAt } from '../../../catalogue/puzzle';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Tick } from '../../../components/Choice';
import { layout } from '../../../components/layout';
import { LevelBars } from '../../../components/LevelBars';
import { Section } from '../../../components/Section';
import { ThemeTile } from '../../../components/Tile';
import { Touchable } from '../../../components/Touchable';
import { skinnedSheet } from '../../../theme/skin';
import { size, space } from '../../../theme/tokens';
import type { Player } from '../../../training/player';
import { countsOf } from '../../../training/progress';

interface Props {
  readonly player: Player;
  readonly value: readonly Theme[];
  readonly onChange: (themes: readonly Theme[]) => void;
}

export function ThemeChoice({
  player: {
    profile: { level },
    progress,
  },
  value,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation(['tests', 'common']);
  const styles = useSheet();
  return (
    <Section label={t('themes')} note={t(`common:levels.${level}`)} noteIcon={<LevelBars level={level} />}>
      <Card style={styles.card}>
        {themesAt(level).map((theme, index) => {
          const isChosen = value.includes(theme);
          return (
            <Touchable
              key={theme}
              role="checkbox"
              aria-checked={isChosen}
              testID={`test-theme-${theme}`}
              onPress={() =>
                onChange(isChosen ? value.filter((other) => other !== theme) : [...value, theme])
              }
              style={[layout.roomyRow, styles.row, index > 0 && styles.divided]}
            >
              <ThemeTile theme={theme} />
              <View style={[layout.fill, layout.spread]}>
                <AppText variant="strong">{t(`common:themes.${theme}`)}</AppText>
                <AppText variant="caption" tone="inkSoft">
                  {t('common:counts.unseen', { count: countsOf(progress, level, theme).unseen })}
                </AppText>
              </View>
              <Tick on={isChosen} />
            </Touchable>
          );
        })}
      </Card>
    </Section>
  );
}

const useSheet = skinnedSheet((skin) => ({
  card: { paddingVertical: 0 },
  row: { paddingVertical: space.tight },
  divided: { borderTopWidth: size.border, borderColor: skin.line },
}));
