import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import { createDeviceSpeaker } from './deviceSpeaker';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('./soundFiles', () => ({ SOUND_FILES: new Map(['move', 'check'].map((name) => [name, name])) }));
jest.useFakeTimers();

let calls: string[];
const settle = () => jest.advanceTimersByTimeAsync(0);
const fail = () => {
  throw new Error('No audio');
};
const playerOf = (file: unknown, faults = {}) =>
  ({
    pause: () => calls.push(`pause ${file}`),
    seekTo: async (seconds: number) => calls.push(`seek ${file} to ${seconds}`),
    play: () => calls.push(`play ${file}`),
    ...faults,
  }) as unknown as AudioPlayer;

beforeEach(() => {
  calls = [];
  jest.clearAllTimers();
  jest.resetAllMocks();
  jest.mocked(createAudioPlayer).mockImplementation((file) => playerOf(file));
});

test('loads nothing at launch, and every sound a second later', async () => {
  createDeviceSpeaker();
  await settle();
  expect(setAudioModeAsync).not.toHaveBeenCalled();
  expect(createAudioPlayer).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1000);
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ interruptionMode: 'mixWithOthers', playsInSilentMode: false }),
  );
  expect(createAudioPlayer).toHaveBeenCalledTimes(2);
});

test('plays from the start each time, without waiting for that second or loading twice', async () => {
  const speaker = createDeviceSpeaker();
  speaker.play('move');
  speaker.play('move');
  await settle();
  const once = ['pause move', 'seek move to 0', 'play move'];
  expect(calls).toEqual([...once, ...once]);

  await jest.runAllTimersAsync();
  expect(createAudioPlayer).toHaveBeenCalledTimes(2);
});

test("stays silent when it cannot promise to leave the player's music alone", async () => {
  jest.mocked(setAudioModeAsync).mockImplementation(async () => fail());
  createDeviceSpeaker().play('move');
  await jest.runAllTimersAsync();
  expect(calls).toEqual([]);
});

test.each([
  ['load', fail],
  ['play', () => playerOf('move', { seekTo: async () => fail(), play: fail })],
])('skips a sound that fails to %s, and plays the others', async (_, createBroken) => {
  jest.mocked(createAudioPlayer).mockImplementationOnce(createBroken);
  const speaker = createDeviceSpeaker();
  speaker.play('move');
  speaker.play('check');
  await settle();
  expect(calls.filter((call) => call.startsWith('play'))).toEqual(['play check']);
});
