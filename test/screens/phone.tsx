import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Fragment } from 'react';
import { indexCatalogue } from '../../src/catalogue/catalogue';
import { App } from '../../src/startup/App';
import { createFakeServices } from '../fakes/fakeServices';
import { MemoryStorage } from '../fakes/memoryStorage';
import { PITFALLS } from '../pitfallPuzzles';

export const wait = (milliseconds = 1000) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Starts the whole app on stand-ins, with a catalogue of one puzzle. */
export async function launchPhone({
  puzzle = PITFALLS.backRankInTwo,
  storage = new MemoryStorage(),
  locale = 'en-GB',
  wrapper = Fragment,
} = {}) {
  const services = {
    ...createFakeServices(storage),
    loadCatalogue: () => indexCatalogue([puzzle]),
    device: { locale, vibrate: jest.fn(), keepAwake: jest.fn() },
    speaker: { play: jest.fn() },
  };
  render(<App services={services} />, { wrapper });
  await wait();
  return services;
}

export async function press(...testIds: string[]) {
  for (const testId of testIds) {
    fireEvent.press(screen.getByTestId(testId));
    await wait();
  }
}

export async function createProfile(elo = '1500') {
  await press('profile-add');
  fireEvent.changeText(screen.getByTestId('profile-name'), 'Ana');
  fireEvent.changeText(screen.getByTestId('profile-elo'), elo);
  await press('profile-save');
}

export async function openPuzzle(options?: Parameters<typeof launchPhone>[0]) {
  const services = await launchPhone(options);
  await createProfile();
  await press('home-continue');
  return services;
}

export async function tapSquares(squares: string, pauseMs?: number) {
  const event = {
    nativeEvent: { changedTouches: [{ identifier: 1, pageX: 0, pageY: 0, locationX: 9, locationY: 9 }] },
  };
  for (const square of squares.split(' ')) {
    fireEvent(screen.getByTestId(`square-${square}`), 'responderGrant', event);
    fireEvent(screen.getByTestId(`square-${square}`), 'responderRelease', event);
    await wait(pauseMs);
  }
}
