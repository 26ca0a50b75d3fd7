import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../../catalogue/puzzle';
import { AppText } from '../../../components/AppText';
import { TouchableCard } from '../../../components/Card';
import { Glow } from '../../../components/Glow';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { Meter } from '../../../components/Meter';
import { Pill } from '../../../components/Pill';
import { STATUS_ICONS } from '../../../components/statusIcons';
import { ThemeTile } from '../../../components/Tile';
import { useSkin } from '../../../theme/skin';
import { size } from '../../../theme/tokens';
import type { Counts } from '../../../training/progress';

const PLAYED = ['solved', 'failed'] as const;

interface Props {
  readonly theme: Theme;
  readonly counts: Counts;
  /** The player's place on its map. Undefined once all of it is solved. */
  readonly nextNumber: number | undefined;
  readonly onPress: () => void;
}

export function ThemeRow({ theme, counts, nextNumber, onPress }: Props): ReactNode {
  const { t } = useTranslation(['browse', 'common']);
  const skin = useSkin();
  const accent = skin.themeAccent[theme];
  return (
    <TouchableCard testID={`theme-${theme}`} onPress={onPress} style={styles.card}>
      <Glow color={accent} x={0} y={10} strength={0.14} />
      <View style={layout.roomyRow}>
        <ThemeTile theme={theme} size={size.touch} />
        <View style={[layout.fill, layout.spread]}>
          <View>
            <AppText variant="title">{t(`common:themes.${theme}`)}</AppText>
            <AppText variant="caption" tone="inkSoft">
              {t('common:puzzles', { count: counts.total })}
            </AppText>
          </View>
          {nextNumber !== undefined && <Pill label={t('next', { number: nextNumber })} accent={accent} />}
        </View>
        <Icon name="chevron-forward" size={18} tone="inkSoft" />
      </View>
      <Meter
        parts={PLAYED.map((status) => ({
          share: counts[status] / counts.total,
          color: skin.status[status].ink,
        }))}
      />
      <View style={layout.spread}>
        {[...PLAYED, 'unseen' as const].map((status) => (
          <View key={status} style={layout.tightRow}>
            <Icon name={STATUS_ICONS[status]} size={13} color={skin.status[status].ink} />
            <AppText variant="micro" tone="inkSoft">
              {t(`common:counts.${status}`, { count: counts[status] })}
            </AppText>
          </View>
        ))}
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 9, paddingVertical: 12, overflow: 'hidden' },
});
