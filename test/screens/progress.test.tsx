import { screen } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { launchAtHome, launchPhone, openPuzzle, press, tapSquares, wait } from './phone';

jest.useFakeTimers();

test('Progress and its lists open empty, and then count a lesson’s question that has no position', async () => {
  const { storage } = await launchAtHome();
  await press('home-progress');
  await wait();
  expect(screen.getByText(/what it overlooked is counted here/)).toBeOnTheScreen();
  await press('progress-saved');
  expect(screen.getByText('No saved puzzles yet')).toBeOnTheScreen();
  await press('back', 'progress-recent');
  expect(screen.getByText('No results yet')).toBeOnTheScreen();
  await press('back', 'back', 'home-learn', 'learn-first-steps', 'open-moveKing', 'lesson-next-0');
  await tapSquares('d4 c5');

  screen.unmount();
  await launchPhone({ storage });
  await press('home-progress');
  expect(screen.getByTestId('calendar')).toHaveAccessibleName(/You played on 1 day/);
  await press('progress-recent');
  expect(screen.getByTestId('recent-tasks')).toHaveTextContent(/1 task in lessons and endings1\/1/);
});

test("the dates of the rating's chart follow the day", async () => {
  const { clock } = await openPuzzle();
  await tapSquares('e2 e8 e1 e8');
  await press('back', 'home-progress');
  await wait();
  expect(screen.getByText('Today')).toBeOnTheScreen();
  clock.advance(millisecondsInDay);
  await wait(millisecondsInMinute);
  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});
