import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { createExpoDevice } from './expoDevice';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'de-DE' }, { languageTag: 'es-ES' }],
}));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
  ImpactFeedbackStyle: { Light: 'light' },
  AndroidHaptics: { Context_Click: 'context-click' },
}));
jest.useFakeTimers();

beforeEach(() => jest.resetAllMocks());

test("takes the device's first language", () => {
  expect(createExpoDevice().locale).toBe('de-DE');
});

test.each([
  ['ios', ['light']],
  ['android', ['context-click']],
  ['web', []],
] as const)('a move on %s feels like %j', (system, effects) => {
  Platform.OS = system;
  createExpoDevice().vibrate('move');
  expect(
    [...jest.mocked(impactAsync).mock.calls, ...jest.mocked(performAndroidHapticsAsync).mock.calls].flat(),
  ).toEqual(effects);
});

test('takes one wake lock, and releases it only once it is granted', async () => {
  jest.mocked(activateKeepAwakeAsync).mockReturnValue(new Promise((grant) => setTimeout(grant, 50)));
  const device = createExpoDevice();
  for (const on of [true, true, false]) device.keepAwake(on);

  await jest.advanceTimersByTimeAsync(49);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('asks for the wake lock again after a refusal', async () => {
  jest.mocked(activateKeepAwakeAsync).mockRejectedValue(new Error('Not allowed'));
  const device = createExpoDevice();
  for (const on of [true, false, true]) device.keepAwake(on);
  await jest.runAllTimersAsync();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(2);
});
