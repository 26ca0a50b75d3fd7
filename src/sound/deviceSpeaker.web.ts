import { Asset } from 'expo-asset';

import { quietly } from '../device/quietly';
import { SOUND_FILES } from './soundFiles';
import type { SoundName, Speaker } from './sounds';

/**
 * expo-audio's web player drops the promise of the element's play(), so a browser's refusal to autoplay
 * would be an unhandled rejection. This twin plays the same elements and keeps the promise.
 */
export function createDeviceSpeaker(): Speaker {
  const elements = new Map<SoundName, HTMLAudioElement>();
  setTimeout(() => {
    for (const [name, file] of SOUND_FILES) elements.set(name, new Audio(Asset.fromModule(file).uri));
  });

  return {
    play(name) {
      const element = elements.get(name);
      if (!element) return;
      // Starting a sound blocks, so the move is drawn first.
      setTimeout(() => {
        element.currentTime = 0;
        void quietly(() => element.play());
      });
    },
  };
}
