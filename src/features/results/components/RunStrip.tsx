import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { skinnedSheet } from '../../../theme/skin';
import { radius, size } from '../../../theme/tokens';
import { scoreOf } from '../../../training/attempt';
import type { Run } from '../../../training/runs';

/** A failed puzzle is hollow as well as red. */
export function RunStrip({ run: { plan, answers } }: { readonly run: Run }): ReactNode {
  const { t } = useTranslation('results');
  const styles = useSheet();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('answered', {
        answered: answers.length,
        size: plan.puzzleIds.length,
        correct: scoreOf(answers).solved,
      })}
      aria-valuemin={0}
      aria-valuemax={plan.puzzleIds.length}
      aria-valuenow={answers.length}
      style={styles.bar}
    >
      {plan.puzzleIds.map((id, index) => (
        <View
          key={id}
          style={[
            styles.step,
            index < answers.length && (answers[index].result === 'solved' ? styles.solved : styles.failed),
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
