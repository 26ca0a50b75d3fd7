import { type ReactNode, useEffect, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { type ColorName, Role, ROLE_LETTERS, ROLE_NAMES } from '../chess/piece';
import { useDismiss } from '../device/input';
import { shieldLastTap } from '../device/strayTaps';
import { boardColors, radius } from '../theme/tokens';
import { type BoardLayout, cornerOf } from './layout';
import { PieceIcon } from './PieceIcon';
import type { OfferedMove } from './types';

interface Props {
  readonly moves: readonly OfferedMove[];
  readonly color: ColorName;
  readonly layout: BoardLayout;
  readonly onPick: (move: OfferedMove) => void;
  readonly onCancel: () => void;
}

/**
 * Runs from the promotion square along its file towards the centre, so it never leaves the board. Cancel lies on
 * the square itself, so that a second tap there picks no piece however late it comes.
 */
export function PromotionPicker({ moves, color, layout, onPick, onCancel }: Props): ReactNode {
  const { t } = useTranslation(['board', 'common']);
  const firstChoice = useRef<View>(null);
  useLayoutEffect(() => shieldLastTap(), []);
  useDismiss(onCancel);
  useEffect(() => {
    if (Platform.OS === 'web') firstChoice.current?.focus();
    else if (firstChoice.current) AccessibilityInfo.sendAccessibilityEvent(firstChoice.current, 'focus');
  }, []);
  const { x, y } = cornerOf(moves[0].to, layout);
  const tile = { width: layout.squareSize, height: layout.squareSize };
  return (
    <>
      <View style={styles.scrim} onStartShouldSetResponder={() => true} onResponderRelease={onCancel} />
      <View style={[styles.column, y === 0 ? styles.fromTop : styles.fromBottom, { left: x }]}>
        <Pressable
          role="button"
          aria-label={t('cancelPromotion')}
          testID="promote-cancel"
          onPress={onCancel}
          style={[styles.tile, tile]}
        >
          <Svg width={14} height={14} aria-hidden>
            <Path
              d="M2 2L12 12M12 2L2 12"
              stroke={boardColors.onCoverBadge}
              strokeWidth={2}
              strokeLinecap="round"
            />
          </Svg>
        </Pressable>
        {moves.map((move, index) => {
          const role = move.promotion ?? Role.Queen;
          return (
            <Pressable
              key={role}
              ref={index === 0 ? firstChoice : undefined}
              role="button"
              aria-label={t(`common:roles.${ROLE_NAMES[role]}`)}
              testID={`promote-${ROLE_LETTERS[role].toLowerCase()}`}
              onPress={() => onPick(move)}
              style={({ pressed }) => [styles.tile, styles.piece, tile, pressed && styles.pressed]}
            >
              <PieceIcon role={role} paint={color} size={layout.squareSize - 6} />
            </Pressable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { zIndex: 2, position: 'absolute', inset: 0, backgroundColor: boardColors.promotionScrim },
  column: {
    zIndex: 2,
    position: 'absolute',
    borderRadius: radius.control,
    backgroundColor: boardColors.coverBadge,
    boxShadow: `0 0 0 2px ${boardColors.selected}, 0 8px 20px ${boardColors.arrowEdge}`,
  },
  fromTop: { top: 0 },
  fromBottom: { bottom: 0, flexDirection: 'column-reverse' },
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  piece: { backgroundColor: boardColors.promotionTile, borderWidth: 2, borderColor: boardColors.coverBadge },
  pressed: { backgroundColor: boardColors.selected },
});
