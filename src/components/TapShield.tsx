import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SHIELD_REACH, useShield } from '../device/strayTaps';

/** An unseen patch over everything, which takes the second half of a double tap. */
export function TapShield(): ReactNode {
  const { spot } = useShield();
  if (!spot) return null;
  return (
    <View
      collapsable={false}
      testID="tap-shield"
      style={[styles.shield, { left: spot.x - SHIELD_REACH, top: spot.y - SHIELD_REACH }]}
    />
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * SHIELD_REACH, height: 2 * SHIELD_REACH, userSelect: 'none' },
});
