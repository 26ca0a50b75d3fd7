import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GlyphButton } from '../../../components/Button';
import { layout } from '../../../components/layout';
import { useKey } from '../../../device/input';
import { skinnedSheet } from '../../../theme/skin';
import { radius, size, withOpacity } from '../../../theme/tokens';
import { lineOf, type Study } from '../../../training/solving/study';
import { InlineAction, type InlineActionProps } from '../frame/InlineAction';

interface Props {
  readonly study: Study;
  readonly onStep: (plies: number) => void;
  /** The way to another line. */
  readonly turn: InlineActionProps | undefined;
  /** The moves. */
  readonly children?: ReactNode;
}

/** The row between the arrows that step along the line, as a keyboard's arrows do. */
export function StepRow({ study, onStep, turn, children }: Props): ReactNode {
  const { t } = useTranslation('solve');
  const styles = useSheet();
  const navigation = useNavigation();
  useKey('ArrowLeft', () => navigation.isFocused() && onStep(-1));
  useKey('ArrowRight', () => navigation.isFocused() && onStep(1));
  const arrow = !children && layout.fill;
  return (
    <View style={styles.row}>
      <GlyphButton
        icon="chevron-back"
        label={t('moves.previous')}
        testID="step-back"
        disabled={study.shown === 0}
        isDocked
        style={arrow}
        onPress={() => onStep(-1)}
      />
      {(children || turn) && (
        <View style={[styles.tray, children ? layout.fill : styles.bare]}>
          {children}
          {children && turn && <View style={styles.divider} />}
          {turn && <InlineAction {...turn} />}
          <View style={[StyleSheet.absoluteFill, styles.edge]} />
        </View>
      )}
      <GlyphButton
        icon="chevron-forward"
        label={t('moves.next')}
        testID="step-on"
        disabled={study.shown === lineOf(study).length}
        isDocked
        style={arrow}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const useSheet = skinnedSheet((skin) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  tray: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: skin.panel,
  },
  bare: { flex: 3, flexDirection: 'column', alignItems: 'stretch' },
  // Drawn over the moves, so that they have the row's whole height.
  edge: {
    borderRadius: radius.control,
    borderWidth: size.border,
    borderColor: withOpacity(skin.lineStrong, 0.3),
    pointerEvents: 'none',
  },
  divider: { width: size.border, height: 24, marginBottom: 10, backgroundColor: skin.line },
}));
