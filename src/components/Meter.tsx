import type { ReactNode } from 'react';
import { View } from 'react-native';
import { skinnedSheet } from '../theme/skin';
import { radius } from '../theme/tokens';

interface Part {
  /** From 0 to 1. */
  readonly share: number;
  readonly color: string;
}

/** A bar that pictures figures given in text beside it. */
export function Meter({ parts }: { readonly parts: readonly Part[] }): ReactNode {
  const styles = useSheet();
  return (
    <View style={styles.track}>
      {parts.map(
        ({ share, color }) =>
          share > 0 && (
            <View key={color} style={[styles.part, { width: `${share * 100}%`, backgroundColor: color }]} />
          ),
      )}
    </View>
  );
}

const useSheet = skinnedSheet((skin) => ({
  track: {
    flexDirection: 'row',
    gap: 2,
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: skin.lifted,
  },
  part: { minWidth: 4, flexShrink: 1 },
}));
