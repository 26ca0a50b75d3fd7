import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Level, LEVELS } from '../catalogue/puzzle';
import { useSkin } from '../theme/skin';

export function LevelBars({ level }: { readonly level: Level }): ReactNode {
  const skin = useSkin();
  return (
    <View style={styles.bars}>
      {LEVELS.map((each, index) => (
        <View
          key={each}
          style={[
            styles.bar,
            {
              height: 5 + index * 4,
              backgroundColor: index <= LEVELS.indexOf(level) ? skin.actionInk : skin.lineStrong,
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
