import type { ReactNode } from 'react';
import { View } from 'react-native';
import { skinnedSheet } from '../../../theme/skin';
import { radius, size } from '../../../theme/tokens';

interface Props {
  readonly steps: readonly ('solved' | 'failed' | 'ahead')[];
  /** Spoken, not shown. */
  readonly label: string;
}

/** How far a test, a plan or a lesson has come. A failed step is hollow as well as red. */
export function StepStrip({ steps, label }: Props): ReactNode {
  const styles = useSheet();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={steps.length}
      aria-valuenow={steps.filter((step) => step !== 'ahead').length}
      style={styles.strip}
    >
      {steps.map((step, index) => (
        <View key={index} style={[styles.step, styles[step]]} />
      ))}
    </View>
  );
}

const useSheet = skinnedSheet((skin) => ({
  strip: { flex: 1, flexDirection: 'row', gap: 3 },
  step: { flex: 1, borderRadius: radius.pill },
  ahead: { backgroundColor: skin.line },
  solved: { backgroundColor: skin.status.solved.ink },
  failed: {
    borderWidth: size.border,
    borderColor: skin.status.failed.ink,
    backgroundColor: skin.status.failed.wash,
  },
}));
