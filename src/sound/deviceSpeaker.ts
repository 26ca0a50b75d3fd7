import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import { quietly } from '../device/quietly';
import { SOUND_FILES } from './soundFiles';
import type { SoundName, Speaker } from './sounds';

/** After the first screen is drawn, and before a player can reach a puzzle's first move. */
const LOAD_AFTER_MS = 1000;

type Players = ReadonlyMap<SoundName, AudioPlayer | undefined>;

async function loadPlayers(): Promise<Players> {
  // If this fails nothing loads: silence is better than stopping the player's music.
  await setAudioModeAsync({
    interruptionMode: 'mixWithOthers',
    playsInSilentMode: false,
    shouldPlayInBackground: false,
  });
  const players = new Map<SoundName, AudioPlayer | undefined>();
  for (const [name, file] of SOUND_FILES) {
    // iOS would otherwise close the audio session after each sound, and be late opening it for the next.
    players.set(name, await quietly(() => createAudioPlayer(file, { keepAudioSessionActive: true })));
  }
  return players;
}

function playFromStart(player: AudioPlayer): void {
  // On Android a finished player starts again on a seek alone, and only play() looks at silent mode.
  player.pause();
  void quietly(() => player.seekTo(0));
  player.play();
}

export function createDeviceSpeaker(): Speaker {
  let loading: Promise<Players | undefined> | undefined;
  const load = (): Promise<Players | undefined> => (loading ??= quietly(loadPlayers));
  setTimeout(load, LOAD_AFTER_MS);

  return {
    play(name) {
      void quietly(async () => {
        const player = (await load())?.get(name);
        if (player) playFromStart(player);
      });
    },
  };
}
