import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SHIELD_REACH, useShield } from '../device/strayTaps';

/** An unseen patch over everything, which takes a tap that was meant for what lay there before. */
export function TapShield(): ReactNode {
  const { spot, coversAll } = useShield();
  const patch = spot && [styles.patch, { left: spot.x - SHIELD_REACH, top: spot.y - SHIELD_REACH }];
  const extent = coversAll ? StyleSheet.absoluteFill : patch;
  if (!extent) return null;
  return <View collapsable={false} testID="tap-shield" style={[styles.shield, extent]} />;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', userSelect: 'none' },
  patch: { width: 2 * SHIELD_REACH, height: 2 * SHIELD_REACH },
});
