import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { paletteStyles } from '../../../theme/palette';
import { radius, size } from '../../../theme/tokens';
import type { Test } from '../../../training/tests';

/** A failed puzzle is hollow as well as red. */
export function TestProgressBar({ test: { puzzles, answers, correct } }: { readonly test: Test }): ReactNode {
  const { t } = useTranslation('tests');
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('answered', { answered: answers.length, size: puzzles.length, correct })}
      aria-valuemin={0}
      aria-valuemax={puzzles.length}
      aria-valuenow={answers.length}
      style={styles.bar}
    >
      {puzzles.map(({ id }, index) => (
        <View
          key={id}
          style={[
            styles.step,
            index < answers.length && (answers[index].solved ? styles.solved : styles.failed),
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  bar: { flexDirection: 'row', gap: 3, marginBottom: 6 },
  step: { flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: palette.line },
  solved: { backgroundColor: palette.status.solved.ink },
  failed: {
    borderWidth: size.border,
    borderColor: palette.status.failed.ink,
    backgroundColor: palette.status.failed.wash,
  },
}));
