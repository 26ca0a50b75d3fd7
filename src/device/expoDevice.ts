import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { Device, Vibration } from './device';
import { quietly } from './quietly';

type Vibrations = Record<Vibration, () => Promise<void>>;

/** Browsers have none: they can only buzz, and log an error when asked to before the first touch. */
const VIBRATIONS: Partial<Record<typeof Platform.OS, Vibrations>> = {
  ios: {
    move: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
    solved: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    failed: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  },
  // The system's own effects, which obey its touch feedback setting.
  android: {
    move: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Context_Click),
    solved: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Confirm),
    failed: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Reject),
  },
};

export function createExpoDevice(): Device {
  let awake = false;
  let lastRequest: Promise<unknown> = Promise.resolve();

  return {
    locale: getLocales()[0].languageTag,
    vibrate(kind) {
      void quietly(() => VIBRATIONS[Platform.OS]?.[kind]());
    },
    keepAwake(on) {
      if (on === awake) return;
      awake = on;
      // In turn, because a release that overtook its request would leave the screen on for good.
      lastRequest = lastRequest.then(() => quietly(on ? activateKeepAwakeAsync : deactivateKeepAwake));
    },
  };
}
