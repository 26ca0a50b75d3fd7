import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import { quietly } from '../device/quietly';
import { isInSight, watchSight } from '../device/sight';
import { SOUND_FILES } from './soundFiles';
import type { SoundName, Speaker } from './sounds';

/** On Android each player is a media session, which takes the headset's buttons from the player's music. */
const IDLE_MS = { android: 3000, others: 60_000 };

async function mixWithMusic(): Promise<true> {
  await setAudioModeAsync({
    interruptionMode: 'mixWithOthers',
    playsInSilentMode: false,
    shouldPlayInBackground: false,
  });
  return true;
}

/** Makes a sound's player when it is first heard, and lets go of them all in a lull or out of sight. */
export function createDeviceSpeaker(): Speaker {
  const players = new Map<SoundName, AudioPlayer>();
  let mixing: Promise<true | undefined> | undefined;
  let lull: ReturnType<typeof setTimeout> | undefined;

  function releaseAll(): void {
    for (const player of players.values()) {
      void quietly(() => {
        // Only release() ends the media session, and only remove() makes Android's module forget the player.
        player.remove();
        player.release();
      });
    }
    players.clear();
  }

  async function play(name: SoundName): Promise<void> {
    // Silence is better than stopping the player's music.
    if (!(await (mixing ??= quietly(mixWithMusic))) || !isInSight()) return;
    clearTimeout(lull);
    lull = setTimeout(releaseAll, Platform.OS === 'android' ? IDLE_MS.android : IDLE_MS.others);
    let player = players.get(name);
    if (player) {
      // On Android a finished player starts again on a seek alone, and only play() looks at silent mode.
      player.pause();
      // iOS plays at once but seeks later, and only roughly unless it is given no tolerance.
      await player.seekTo(0, 0, 0);
    } else {
      // iOS would otherwise close the audio session after each sound, and be late opening it for the next.
      player = createAudioPlayer(SOUND_FILES.get(name), { keepAudioSessionActive: true });
      players.set(name, player);
    }
    player.play();
  }

  watchSight(releaseAll);
  // Making a player blocks, so the move is drawn first.
  return { play: (name) => void setTimeout(() => void quietly(() => play(name))) };
}
