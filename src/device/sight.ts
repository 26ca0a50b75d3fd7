import { useSyncExternalStore } from 'react';
import { AppState, type AppStateStatus, type NativeEventSubscription, Platform } from 'react-native';

type Watcher = (isInSight: boolean) => void;

interface Showing {
  readonly isActive: boolean;
  /** Android's notification shade takes the focus and leaves the app active. */
  readonly hasFocus: boolean;
}

const watchers = new Set<Watcher>();
let subscriptions: NativeEventSubscription[] = [];
let watched: Showing | undefined;
let isFocusLent = false;

function isActive(state: AppStateStatus): boolean {
  return state !== 'background' && state !== 'inactive';
}

function showing(): Showing {
  return watched ?? { isActive: isActive(AppState.currentState), hasFocus: true };
}

/** False in the background, with the screen off, and under the app switcher or the notification shade. */
export function isInSight(): boolean {
  return showing().isActive && showing().hasFocus;
}

function note(change: Partial<Showing>): void {
  const wasInSight = isInSight();
  watched = { ...showing(), ...change };
  if (isInSight() !== wasInSight) watchers.forEach((watcher) => watcher(!wasInSight));
}

function startListening(): void {
  watched = showing();
  subscriptions = [AppState.addEventListener('change', (state) => note({ isActive: isActive(state) }))];
  if (Platform.OS !== 'android') return;
  subscriptions.push(
    AppState.addEventListener('blur', () => note({ hasFocus: isFocusLent })),
    AppState.addEventListener('focus', () => note({ hasFocus: true })),
  );
}

function stopListening(): void {
  subscriptions.forEach((subscription) => subscription.remove());
  watched = undefined;
}

/** Reports each change of `isInSight` until the returned function is called. */
export function watchSight(watcher: Watcher): () => void {
  if (watchers.size === 0) startListening();
  watchers.add(watcher);
  return () => {
    if (watchers.delete(watcher) && watchers.size === 0) stopListening();
  };
}

export function useInSight(): boolean {
  return useSyncExternalStore(watchSight, isInSight);
}

/** On Android a dialog of our own takes the focus as the shade does. Call the result when it closes. */
export function lendFocus(): () => void {
  isFocusLent = true;
  return () => {
    isFocusLent = false;
  };
}
