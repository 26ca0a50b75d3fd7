import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Ply } from '../../../chess/line';
import { formatSan } from '../../../chess/san';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/Button';
import { layout } from '../../../components/layout';
import { MoveText } from '../../../components/MoveText';
import { Touchable } from '../../../components/Touchable';
import { useKey } from '../../../device/keys';
import { spokenMove } from '../../../i18n/notation';
import { paletteStyles } from '../../../theme/palette';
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
  const styles = useStyles();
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

/** Starts at the player's first move; stepping back goes on to the position before the set-up move. */
export function MoveList({ study: { line, shown }, wrongAt, notation, onStep }: Props): ReactNode {
  const { t } = useTranslation('solve');
  const styles = useStyles();
  const stepBack = (): void => onStep(shown - 1);
  const stepOn = (): void => onStep(shown + 1);
  useKey('ArrowLeft', stepBack);
  useKey('ArrowRight', stepOn);
  return (
    <View style={styles.list}>
      <IconButton
        icon="chevron-back"
        label={t('moves.previous')}
        testID="step-back"
        disabled={shown === 0}
        onPress={stepBack}
      />
      <View role="radiogroup" aria-label={t('moves.label')} style={[layout.fill, styles.chips]}>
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
      </View>
      <IconButton
        icon="chevron-forward"
        label={t('moves.next')}
        testID="step-on"
        disabled={shown === line.length}
        onPress={stepOn}
      />
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  list: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: palette.panel,
    borderWidth: size.border,
    borderColor: palette.line,
    marginVertical: -size.border,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: '25%',
    minHeight: size.touch,
    paddingHorizontal: 6,
    borderRadius: radius.control,
    borderWidth: size.border,
    borderColor: 'transparent',
  },
  shown: { backgroundColor: palette.actionWash, borderColor: palette.action },
  wrong: { backgroundColor: palette.status.failed.wash, borderColor: palette.status.failed.edge },
}));
