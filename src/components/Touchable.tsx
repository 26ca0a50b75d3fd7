import { type ReactNode, useId } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { clicksIn, pressedBySpace } from '../device/input';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
  readonly onPress: () => void;
}

const SAME_SPOT = 20;
let firstClick = { control: '', x: 0, y: 0 };

/** Browsers change screens with no transition, so a double click's second half can land on a new control. */
function isStrayClick(control: string, event: GestureResponderEvent | undefined): boolean {
  const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
  if (clicksIn(event) <= 1) firstClick = { control, x, y };
  return firstClick.control !== control && Math.hypot(x - firstClick.x, y - firstClick.y) < SAME_SPOT;
}

export function Touchable({ style, onPress, ...pressable }: TouchableProps): ReactNode {
  const id = useId();
  return (
    <Pressable
      role="button"
      {...pressable}
      {...(pressable.role && pressedBySpace(onPress))}
      onPress={(event) => isStrayClick(id, event) || onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, pressable.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
