import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutRectangle } from 'react-native';
import { AppText } from '../../../components/AppText';
import { MoveText } from '../../../components/MoveText';
import { Touchable } from '../../../components/Touchable';
import { spokenMove } from '../../../i18n/notation';
import { usePlayer } from '../../../state/useApp';
import { skinnedSheet, useSkin } from '../../../theme/skin';
import { radius, size } from '../../../theme/tokens';
import type { ListedMove } from './listedMoves';

/** The most that it takes in any notation: the mono face's glyphs, a figurine and the padding. */
export function chipWidth({ number, san, isWrong }: ListedMove): number {
  return Math.max(size.touch, 6.6 * number.length + 8.4 * (san.length + Number(isWrong)) + 23);
}

interface Props extends ListedMove {
  readonly onStep: (shown: number) => void;
  readonly onPlaced?: (index: number, place: LayoutRectangle) => void;
}

export const MoveChip = memo(function MoveChip({
  number,
  san,
  index,
  isShown,
  isWrong,
  onStep,
  onPlaced,
}: Props): ReactNode {
  const { t } = useTranslation();
  const skin = useSkin();
  const styles = useSheet();
  const notation = usePlayer((player) => player.settings.notation);
  const soundInk = isShown ? skin.actionInk : skin.ink;
  const ink = isWrong ? skin.status.failed.ink : soundInk;
  return (
    <Touchable
      role="radio"
      aria-checked={isShown}
      aria-label={`${number} ${spokenMove(san, t)}`.trim()}
      testID={`move-${index}`}
      onPress={() => onStep(index + 1)}
      onLayout={onPlaced && (({ nativeEvent }) => onPlaced(index, nativeEvent.layout))}
      style={[styles.chip, isShown && (isWrong ? styles.wrong : styles.shown)]}
    >
      {number !== '' && (
        <AppText variant="figureSmall" color={isShown ? ink : skin.inkSoft} maxFontSizeMultiplier={1.5}>
          {number}
        </AppText>
      )}
      <MoveText san={isWrong ? `${san}?` : san} notation={notation} color={ink} />
    </Touchable>
  );
});

const useSheet = skinnedSheet((skin) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: size.touch,
    height: size.touch,
    paddingHorizontal: 5,
    borderRadius: radius.control,
    borderWidth: size.border,
    borderColor: 'transparent',
    // The row would clip a focus ring outside the chip.
    outlineOffset: -3,
  },
  shown: { backgroundColor: skin.actionWash, borderColor: skin.action },
  wrong: { backgroundColor: skin.status.failed.wash, borderColor: skin.status.failed.edge },
}));
