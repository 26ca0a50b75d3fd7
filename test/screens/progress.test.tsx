import { screen } from '@testing-library/react-native';
import { createProfile, launchPhone, press, tapSquares, wait } from './phone';

jest.useFakeTimers();

test('Progress and its lists open empty, and then count a lesson’s question that has no position', async () => {
  const { storage } = await launchPhone();
  await createProfile();
  await press('home-progress');
  await wait();
  await press('patterns-all', 'progress-saved');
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
