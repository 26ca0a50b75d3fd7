import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { type ReactNode, useContext, useId, useLayoutEffect, useRef } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { pressedBySpace } from '../device/input';
import { admitTapsFor, isShielded, noteTap, shieldLastTap, spotOf } from '../device/strayTaps';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
  /** It leads to a screen with its twin in the same place, so a quick second tap is meant. */
  readonly hasTwin?: boolean;
  readonly onPress: () => void;
}

/** Every control is one. If its tap takes it away or leaves its screen, a double tap's second half does nothing. */
export function Touchable({ style, hasTwin, onPress, ...pressable }: TouchableProps): ReactNode {
  const screen = useContext(NavigationContext);
  const id = useId();
  // Its namesake on the next screen is another control.
  const control = `${useContext(NavigationRouteContext)?.key} ${pressable.testID ?? id}`;
  useLayoutEffect(() => {
    admitTapsFor(control);
    return () => shieldLastTap(control);
  }, [control]);

  // A browser clicks whatever is under a finger as it lifts, even what appeared while it was down.
  const wasTouched = useRef(Platform.OS !== 'web');
  const press = (event?: GestureResponderEvent): void => {
    const spot = spotOf(event);
    if (spot && (isShielded(spot) || !wasTouched.current)) return;
    noteTap(control, hasTwin ? undefined : spot);
    onPress();
    if (screen?.isFocused() === false) shieldLastTap();
  };
  return (
    <Pressable
      role="button"
      {...pressable}
      {...(pressable.role && pressedBySpace(onPress))}
      onPointerDown={() => (wasTouched.current = true)}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, pressable.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
