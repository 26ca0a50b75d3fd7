import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Ply } from '../../../chess/line';
import { formatSan } from '../../../chess/san';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { MoveText } from '../../../components/MoveText';
import { Touchable } from '../../../components/Touchable';
import { spokenMove } from '../../../i18n/notation';
import { skinnedSheet } from '../../../theme/skin';
import { radius, size } from '../../../theme/tokens';
import type { Notation } from '../../../training/settings';
import type { Study } from '../../../training/solving/study';

interface Props {
  readonly study: Study;
  /** The index in the line of the move that failed, if it has one. */
  readonly wrongAt: number | undefined;
  readonly notation: Notation;
  readonly onStep: (shown: number) => void;
}

interface ChipProps extends Pick<Props, 'notation' | 'onStep'> {
  readonly ply: Ply;
  readonly index: number;
  readonly isShown: boolean;
  readonly isWrong: boolean;
}

const MoveChip = memo(function MoveChip({
  ply,
  index,
  isShown,
  isWrong,
  notation,
  onStep,
}: ChipProps): ReactNode {
  const { t } = useTranslation();
  const styles = useSheet();
  const san = formatSan(ply.before, ply.move);
  const number = index % 2 === 1 ? `${(index + 1) / 2}.` : '';
  return (
    <Touchable
      role="radio"
      aria-checked={isShown}
      aria-label={`${number} ${spokenMove(san, t)}`.trim()}
      testID={`move-${index}`}
      onPress={() => onStep(index + 1)}
      style={[styles.chip, isShown && (isWrong ? styles.wrong : styles.shown)]}
    >
      {number !== '' && (
        <AppText variant="figureSmall" tone="inkSoft" maxFontSizeMultiplier={1.5}>
          {number}
        </AppText>
      )}
      <MoveText san={isWrong ? `${san}?` : san} notation={notation} />
    </Touchable>
  );
});

/** Starts at the player's first move. */
export function MoveList({ study: { line, shown }, wrongAt, notation, onStep }: Props): ReactNode {
  const { t } = useTranslation('solve');
  const styles = useSheet();
  return (
    <Card role="radiogroup" aria-label={t('moves.label')} style={styles.list}>
      {line.map(
        (ply, index) =>
          index > 0 && (
            <MoveChip
              key={index}
              ply={ply}
              index={index}
              isShown={index === shown - 1}
              isWrong={index === wrongAt}
              notation={notation}
              onStep={onStep}
            />
          ),
      )}
      <View style={styles.lastRowFiller} />
    </Card>
  );
}

const useSheet = skinnedSheet((skin) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', padding: 0, borderRadius: radius.control },
  chip: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: size.touch,
    minHeight: size.touch,
    paddingHorizontal: 3,
    borderRadius: radius.control - size.border,
    borderWidth: size.border,
    borderColor: 'transparent',
  },
  lastRowFiller: { flexGrow: 6 },
  shown: { backgroundColor: skin.actionWash, borderColor: skin.action },
  wrong: { backgroundColor: skin.status.failed.wash, borderColor: skin.status.failed.edge },
}));
