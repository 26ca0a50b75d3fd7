import { BackHandler, type GestureResponderEvent, Platform, type ViewProps } from 'react-native';
import { skipActedMouse } from '../device/browserTouch';
import { noteTap, spotOf } from '../device/strayTaps';
import type { BoardGesture } from './gesture';
import type { Point } from './layout';

const BACK_SWIPE_MS = 1500;

/** Android takes over a drag that starts near the screen's edge and ends it as Back, which nobody meant. */
function ignoreBackSwipe(): void {
  if (Platform.OS !== 'android') return;
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    listener.remove();
    return true;
  });
  setTimeout(() => listener.remove(), BACK_SWIPE_MS);
}

/** Feeds the gesture from React Native's touch, keyboard and screen reader events on one place. */
export function touchHandlers(gesture: BoardGesture, place: number): ViewProps {
  let first = { identifier: '', pageX: 0, pageY: 0 };
  const travelOf = ({ nativeEvent }: GestureResponderEvent): Point | undefined => {
    const touch = nativeEvent.changedTouches.find(({ identifier }) => identifier === first.identifier);
    return touch && { x: touch.pageX - first.pageX, y: touch.pageY - first.pageY };
  };
  const activate = (): void => gesture.activate(place);
  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent }) {
      const { identifier, pageX, pageY, locationX, locationY } = nativeEvent.changedTouches[0];
      const byMouse = 'type' in nativeEvent && nativeEvent.type === 'mousedown';
      first = { identifier, pageX, pageY };
      gesture.press(place, { x: locationX, y: locationY, lifted: !byMouse });
    },
    onResponderStart(event) {
      const isSecondFinger = !travelOf(event);
      if (isSecondFinger) gesture.interrupt();
    },
    onResponderMove(event) {
      const travel = travelOf(event);
      if (travel) gesture.move(travel);
    },
    onResponderRelease(event) {
      const travel = travelOf(event);
      noteTap('board', spotOf(event));
      if (travel) gesture.release(travel);
      else gesture.interrupt();
    },
    onResponderTerminate() {
      if (gesture.carriesPiece) ignoreBackSwipe();
      gesture.interrupt();
    },
    ...Platform.select<object>({
      ios: { onAccessibilityTap: activate },
      android: { accessibilityActions: [{ name: 'activate' }], onAccessibilityAction: activate },
      web: {
        onClick: (event: GestureResponderEvent) => spotOf(event) ?? activate(),
        onTouchEnd: skipActedMouse,
      },
    }),
  };
}
