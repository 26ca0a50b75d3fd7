import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

/**
 * While `onBack` is given, it is done in place of the title bar's Back and the system's. What goes through
 * the function that is returned leaves the screen unhindered.
 */
export function useOwnBack(onBack: (() => void) | undefined): (go: () => void) => void {
  const navigation = useNavigation();
  const isLeaving = useRef(false);
  const leave = (go: () => void): void => {
    isLeaving.current = true;
    go();
    isLeaving.current = false;
  };
  const takeOver = useEffectEvent((preventDefault: () => void) => {
    if (!onBack || isLeaving.current) return;
    preventDefault();
    leave(onBack);
  });
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (event.data.action.type === 'GO_BACK') takeOver(() => event.preventDefault());
      }),
    [navigation],
  );
  return leave;
}
