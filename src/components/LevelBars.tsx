import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Level, LEVELS } from '../catalogue/puzzle';
import { usePalette } from '../theme/palette';

export function LevelBars({ level }: { readonly level: Level }): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.bars}>
      {LEVELS.map((each, index) => (
        <View
          key={each}
          style={[
            styles.bar,
            {
              height: 5 + index * 4,
              backgroundColor: index <= LEVELS.indexOf(level) ? palette.actionInk : palette.lineStrong,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 1 },
});
