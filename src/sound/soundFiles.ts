import type { SoundName } from './sounds';

/** Written by `npm run sounds`. In the order a puzzle needs them. */
export const SOUND_FILES: ReadonlyMap<SoundName, number> = new Map([
  ['move', require('../../assets/sounds/move.wav')],
  ['capture', require('../../assets/sounds/capture.wav')],
  ['check', require('../../assets/sounds/check.wav')],
  ['solved', require('../../assets/sounds/solved.wav')],
  ['failed', require('../../assets/sounds/failed.wav')],
]);
