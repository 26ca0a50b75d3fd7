import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Answers a key of a browser's keyboard, named as in `KeyboardEvent.key`. */
export function useKey(key: string, onPress: () => void): void {
  const press = useEffectEvent(onPress);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const listener = (event: KeyboardEvent): void => {
      if (event.key === key && !event.altKey && !event.metaKey) press();
    };
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, [key]);
}

/** Props that let Space press a radio, a switch or a checkbox: in a browser only buttons do so by themselves. */
export function pressedBySpace(onPress: () => void): object | undefined {
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  };
  return Platform.select({ web: { onKeyDown } });
}

/** While an overlay is mounted, Android's Back and a keyboard's Escape close it first. */
export function useDismiss(onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  useKey('Escape', onDismiss);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => listener.remove();
  }, []);
}
