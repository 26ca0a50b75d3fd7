import type { ReactNode } from 'react';
import { View } from 'react-native';
import { skinnedSheet } from '../theme/skin';
import { radius, size } from '../theme/tokens';
import { Icon } from './Icon';

// Pictures of state only: the whole row around one is the control.

export function Tick({ on, round }: { readonly on: boolean; readonly round?: boolean }): ReactNode {
  const styles = useSheet();
  return (
    <View style={[styles.box, round && styles.round, on && styles.on]}>
      {on && <Icon name="checkmark" size={17} tone="onAction" />}
    </View>
  );
}

export function Toggle({ on }: { readonly on: boolean }): ReactNode {
  const styles = useSheet();
  return (
    <View style={[styles.box, styles.round, styles.track, on && styles.on]}>
      <View style={[styles.knob, on && styles.knobOn]} />
    </View>
  );
}

const useSheet = skinnedSheet((skin) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: size.border,
    borderColor: skin.lineStrong,
  },
  round: { borderRadius: radius.pill },
  track: { width: 48, height: 28, paddingHorizontal: 3, backgroundColor: skin.raised },
  on: { backgroundColor: skin.action, borderColor: skin.action },
  knob: {
    width: 20,
    height: 20,
    alignSelf: 'flex-start',
    borderRadius: radius.pill,
    backgroundColor: skin.lineStrong,
  },
  knobOn: { alignSelf: 'flex-end', backgroundColor: skin.onAction },
}));
