import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { skinnedSheet } from '../../../theme/skin';
import { radius, size } from '../../../theme/tokens';
import type { Test } from '../../../training/tests';

/** A failed puzzle is hollow as well as red. */
export function TestProgressBar({ test: { puzzles, answers, correct } }: { readonly test: Test }): ReactNode {
  const { t } = useTranslation('tests');
  const styles = useSheet();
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

const useSheet = skinnedSheet((skin) => ({
  bar: { flexDirection: 'row', gap: 3, marginBottom: 6 },
  step: { flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: skin.line },
  solved: { backgroundColor: skin.status.solved.ink },
  failed: {
    borderWidth: size.border,
    borderColor: skin.status.failed.ink,
    backgroundColor: skin.status.failed.wash,
  },
}));
