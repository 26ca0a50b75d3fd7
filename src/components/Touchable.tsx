import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { type ReactNode, useContext, useId, useLayoutEffect, useRef } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { usePressOnLift } from '../device/browserTouch';
import { pressedBySpace } from '../device/input';
import { admitTapsFor, isShielded, noteTap, shieldLastTap, type Spot, spotOf } from '../device/strayTaps';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
  /** It leads to a screen with its twin in the same place, so a quick second tap is meant. */
  readonly hasTwin?: boolean;
  /** It lies in no scroll view, so a browser can answer its tap sooner. */
  readonly isDocked?: boolean;
  readonly onPress: () => void;
}

/** Every control is one. If its tap takes it away or leaves its screen, a double tap's second half does nothing. */
export function Touchable({ style, hasTwin, isDocked, onPress, ...pressable }: TouchableProps): ReactNode {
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
  const press = (spot: Spot | undefined): void => {
    if (spot && (isShielded(spot) || !wasTouched.current)) return;
    noteTap(control, hasTwin ? undefined : spot);
    onPress();
    if (screen?.isFocused() === false) shieldLastTap();
  };
  const pressedOnLift = usePressOnLift(press);
  return (
    <Pressable
      role="button"
      {...pressable}
      {...(pressable.role && pressedBySpace(onPress))}
      {...(isDocked && !pressable.disabled && pressedOnLift)}
      onPointerDown={() => (wasTouched.current = true)}
      onPress={(event) => press(spotOf(event))}
      style={({ pressed }) => [
        styles.control,
        style,
        pressed && styles.pressed,
        pressable.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // A browser would leave a caret in the label, and look for it again on every frame.
  control: { userSelect: 'none' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
