import { fireEvent, screen } from '@testing-library/react-native';
import { DEVICE_KEY } from '../../src/storage/keys';
import { MemoryStorage } from '../fakes/memoryStorage';
import { PITFALLS } from '../pitfallPuzzles';
import { keyEnding } from '../storage/launch';
import { launchPhone, openPuzzle, press, tapSquares, wait } from './phone';

jest.useFakeTimers();

async function storageAfterOneSolve() {
  const { storage } = await openPuzzle();
  await tapSquares('e2 e8 e1 e8');
  screen.unmount();
  return storage;
}

test('a failed write is shown, play goes on, and the result lands once the disk has room', async () => {
  const { storage } = await openPuzzle();
  storage.writeFault = 'refused';
  await tapSquares('e2 e8 e1 e8');
  await wait(60_000);
  expect(screen.getByTestId('unsaved')).toHaveTextContent(/Not saved: free up space/);
  await press('back', 'unsaved');
  expect(screen.getByText(/keep Remate open/)).toBeOnTheScreen();
  await press('save-again');
  expect(screen.getByTestId('home-rating')).toHaveTextContent('1510.0');
  storage.writeFault = undefined;
  await wait(2_000);
  expect(screen.queryByTestId('unsaved')).toBeNull();
  screen.unmount();
  await launchPhone({ storage });
  expect(screen.getByTestId('home-rating')).toHaveTextContent('1510.0');
});

test('a failed open leads to Repair, which can be tried again and loses nothing', async () => {
  const storage = await storageAfterOneSolve();
  storage.failingReads = Infinity;
  await launchPhone({ storage });
  await press('repair');
  expect(screen.getByText(/storage is not answering/)).toBeOnTheScreen();
  storage.failingReads = 0;
  await press('repair');
  expect(screen.getByText('Nothing was lost.')).toBeOnTheScreen();
  await press('repair-continue');
  expect(screen.getByTestId('home-rating')).toHaveTextContent('1510.0');
});

test('Repair says what it kept and what it lost of a damaged profile', async () => {
  const storage = await storageAfterOneSolve();
  storage.entries.set(keyEnding(storage, ':settings'), '{"coord');
  await launchPhone({ storage });
  await press('repair');
  expect(screen.getByText('Kept: 1 attempt')).toBeOnTheScreen();
  expect(screen.getByText(/^Lost: the settings/)).toBeOnTheScreen();
  await press('repair-continue');
  expect(screen.getByTestId('home-rating')).toHaveTextContent('1510.0');
});

test('a profile that lost its record is given back its name and starting rating', async () => {
  const storage = await storageAfterOneSolve();
  for (const copy of [':record', ':spare']) storage.entries.delete(keyEnding(storage, copy));
  await launchPhone({ storage });
  await press('repair', 'repair-continue', 'home-profiles');
  fireEvent.press(screen.getByLabelText('Edit or delete #1'));
  await wait();
  await press('profile-edit');
  fireEvent.changeText(screen.getByTestId('profile-name'), 'Ana');
  fireEvent.changeText(screen.getByTestId('profile-start'), '1501');
  await press('profile-save', 'back');
  expect(screen.getByTestId('home-rating')).toHaveTextContent('1511.0');
});

test('a launch that hangs says so, and goes on when the storage answers', async () => {
  const storage = new MemoryStorage();
  const answer = storage.hang();
  await launchPhone({ storage });
  await wait(4_000);
  expect(screen.getByText('Waiting for your data')).toBeOnTheScreen();
  answer();
  await wait();
  expect(screen.getByTestId('profile-add')).toBeOnTheScreen();
});

test('data from a newer version is refused with a message and left alone', async () => {
  const entries = [[DEVICE_KEY, '{"format":3}']];
  const { storage } = await launchPhone({ storage: new MemoryStorage(entries) });
  expect(screen.getByText('Update Remate')).toBeOnTheScreen();
  expect(screen.queryByTestId('repair')).toBeNull();
  expect([...storage.entries]).toEqual(entries);
});

test('a rendering error shows a way back', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await openPuzzle({ puzzle: { ...PITFALLS.enPassant, moves: ['e7e5', 'a1a8'] } });
  logged.mockRestore();
  fireEvent.press(screen.getByText('Back to the start'));
  await wait();
  expect(screen.getByTestId('home-rating')).toHaveTextContent('1500.0');
});
