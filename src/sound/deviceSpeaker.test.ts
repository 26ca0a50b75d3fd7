import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import { isInSight, watchSight } from '../device/sight';
import { createDeviceSpeaker } from './deviceSpeaker';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('../device/sight', () => ({ isInSight: jest.fn(), watchSight: jest.fn() }));
jest.mock('./soundFiles', () => ({ SOUND_FILES: new Map(['move', 'check'].map((name) => [name, name])) }));
jest.useFakeTimers();

let calls: string[];
const wait = (milliseconds = 100) => jest.advanceTimersByTimeAsync(milliseconds);
const fail = () => {
  throw new Error('No audio');
};
const playerOf = (file: unknown, faults = {}) =>
  ({
    ...Object.fromEntries(
      ['pause', 'play', 'remove', 'release'].map((call) => [call, () => calls.push(`${call} ${file}`)]),
    ),
    seekTo: () => new Promise((done) => setTimeout(done, 10)).then(() => calls.push(`rewound ${file}`)),
    ...faults,
  }) as unknown as AudioPlayer;

beforeEach(() => {
  calls = [];
  jest.clearAllTimers();
  jest.resetAllMocks();
  jest.mocked(isInSight).mockReturnValue(true);
  jest.mocked(createAudioPlayer).mockImplementation((file) => playerOf(file));
});

test('holds no player until a sound is wanted, and none after a lull', async () => {
  const speaker = createDeviceSpeaker();
  await wait(60_000);
  expect(createAudioPlayer).not.toHaveBeenCalled();

  speaker.play('move');
  await wait(4000);
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ interruptionMode: 'mixWithOthers', playsInSilentMode: false }),
  );
  expect(calls).toEqual(['play move', 'remove move', 'release move']);
  speaker.play('move');
  await wait();
  expect(createAudioPlayer).toHaveBeenCalledTimes(2);
});

test('plays a sound again only once it is rewound', async () => {
  const speaker = createDeviceSpeaker();
  speaker.play('move');
  speaker.play('move');
  await wait();
  expect(calls).toEqual(['play move', 'pause move', 'rewound move', 'play move']);
});

test('holds no player out of sight', async () => {
  const speaker = createDeviceSpeaker();
  speaker.play('move');
  await wait();
  jest.mocked(isInSight).mockReturnValue(false);
  jest.mocked(watchSight).mock.calls[0][0](false);
  speaker.play('check');
  await wait();
  expect(calls).toEqual(['play move', 'remove move', 'release move']);
});

test("stays silent when it cannot promise to leave the player's music alone", async () => {
  jest.mocked(setAudioModeAsync).mockImplementation(async () => fail());
  createDeviceSpeaker().play('move');
  await wait();
  expect(calls).toEqual([]);
});

test.each([
  ['load', fail],
  ['play', () => playerOf('move', { play: fail })],
])('skips a sound that fails to %s, and plays the others', async (_, createBroken) => {
  jest.mocked(createAudioPlayer).mockImplementationOnce(createBroken);
  const speaker = createDeviceSpeaker();
  speaker.play('move');
  speaker.play('check');
  await wait();
  expect(calls).toEqual(['play check']);
});
