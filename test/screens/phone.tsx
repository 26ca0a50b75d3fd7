import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Fragment, StrictMode } from 'react';
import { indexCatalogue } from '../../src/catalogue/catalogue';
import { App } from '../../src/startup/App';
import { writeProfileKeys } from '../../src/storage/lifecycle';
import { withoutHistory } from '../../src/training/player';
import { newProfile } from '../../src/training/profile';
import { createFakeServices } from '../fakes/fakeServices';
import { MemoryStorage } from '../fakes/memoryStorage';
import { PITFALLS } from '../pitfallPuzzles';
import { touchSquare } from './board';

// React records a stack for every element that it makes, and Jest asks for a hundred frames of each.
Error.stackTraceLimit = 10;

export const wait = (milliseconds = 1000) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** React Native's Animated uses findNodeHandle, of which StrictMode complains once. */
function hushStrictMode() {
  jest.spyOn(console, 'error').mockImplementationOnce((_, name) => expect(name).toBe('findNodeHandle'));
}

/** Starts the whole app on stand-ins, with a catalogue of one puzzle. */
export async function launchPhone({
  puzzle = PITFALLS.backRankInTwo,
  storage = new MemoryStorage(),
  locale = 'en-GB',
  isStrict = false,
} = {}) {
  const services = {
    ...createFakeServices(storage),
    loadCatalogue: () => indexCatalogue([puzzle]),
    device: { locale, vibrate: jest.fn(), keepAwake: jest.fn() },
    speaker: { play: jest.fn() },
  };
  if (isStrict) hushStrictMode();
  render(<App services={services} />, { wrapper: isStrict ? StrictMode : Fragment });
  await wait();
  return services;
}

export async function press(...testIds: string[]) {
  for (const testId of testIds) {
    fireEvent.press(screen.getByTestId(testId));
    await wait();
  }
}

/** Starts at Home, on a storage that holds one new profile. */
export async function launchAtHome({
  elo = 1500,
  ...options
}: Parameters<typeof launchPhone>[0] & { elo?: number } = {}) {
  const storage = new MemoryStorage();
  await writeProfileKeys(
    storage,
    withoutHistory(newProfile({ id: 'ana', name: 'Ana', referenceElo: elo }, [], 0)),
  );
  return launchPhone({ ...options, storage });
}

export async function openPuzzle(options?: Parameters<typeof launchAtHome>[0]) {
  const services = await launchAtHome(options);
  await press('home-continue');
  return services;
}

export async function tapSquares(squares: string, pauseMs?: number) {
  for (const square of squares.split(' ')) {
    touchSquare('Grant', square);
    touchSquare('Release', square);
    await wait(pauseMs);
  }
}
