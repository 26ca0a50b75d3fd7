import { screen } from '@testing-library/react-native';
import { PITFALLS } from '../pitfallPuzzles';
import { launchAtHome, launchPhone, openPuzzle, press, tapSquares, wait } from './phone';

jest.useFakeTimers();

const get = (testId: string) => screen.getByTestId(testId);
const listedMoves = () => screen.getAllByTestId(/^move-/).map((move) => move.props.accessibilityLabel);

test('under StrictMode a puzzle that is left and then solved is rated', async () => {
  const { storage } = await openPuzzle({ isStrict: true });
  await press('back', 'home-continue');
  await tapSquares('e2 e8');
  expect(get('note')).toHaveAccessibleName('Queen e8 check is right. One move left: give mate.');
  await tapSquares('e1 e8');
  screen.unmount();
  await launchPhone({ storage });
  expect(get('home-rating')).toHaveTextContent('1510.0');
});

test('after a wrong move the words follow the board, and the player can find the mate unaided', async () => {
  const { storage } = await openPuzzle();
  await tapSquares('e2 e7');
  const stored = [...storage.entries];
  expect(get('solve-title')).toHaveTextContent('Wrong move');
  expect(get('solve-caption')).toHaveTextContent('Saved to Mistakes');
  expect(screen.queryByLabelText(/Queen e8/)).toBeNull();

  await press('step-back');
  expect(get('solve-title')).toHaveTextContent('Before the mistake');
  expect(screen.queryByLabelText(/Queen e8/)).toBeNull();
  await tapSquares('e2 e8');
  expect(get('solve-title')).toHaveTextContent('Your line');
  expect(get('note-card')).toHaveTextContent(/Right move/);
  expect(listedMoves()).toEqual(['1. Queen e8 check', 'Rook takes e8']);

  await press('solve-mistake', 'solve-solution');
  expect(get('solve-title')).toHaveTextContent('Solution');
  expect(screen.queryByTestId(/refutation|why-mate/)).toBeNull();
  await press('move-3');
  expect(get('why-mate')).toHaveAccessibleName(/^The rook.*checks/);
  expect([...storage.entries]).toEqual(stored);

  await press('pill-backRankMate');
  expect(screen.queryByTestId('why-mate')).toBeNull();
  await press('back');
  expect(get('move-3')).toBeChecked();
});

test('failing a puzzle that has a best time says both that and Mistakes, and Black starts with "1…"', async () => {
  await openPuzzle({ puzzle: PITFALLS.threeMates });
  await tapSquares('c4 d2');
  await press('solve-retry');
  await tapSquares('c3 c2');
  expect(get('solve-caption')).toHaveTextContent('In Mistakes · Best 0:00');
  expect(listedMoves()).toEqual(['1… Queen c2 check', '2. King takes c2']);
});

test('the star is kept, and nothing claims to be saved while writes fail', async () => {
  const { storage } = await openPuzzle();
  expect(screen.queryByTestId('solve-star')).toBeNull();
  await tapSquares('e2 e7');
  await press('solve-star');
  screen.unmount();
  await launchPhone({ storage });
  await press('home-continue');
  storage.writeFault = 'refused';
  await tapSquares('e2 e7');
  expect(get('solve-star')).toBeChecked();
  expect(get('solve-caption')).toHaveTextContent('In Mistakes, not saved');
});

test('the clock and the points can be hidden, and a solve goes on by itself unless it is studied', async () => {
  await launchAtHome();
  await press('home-settings', 'setting-hideFigures', 'setting-autoNext', 'back', 'home-continue');
  expect(screen.queryByTestId('timer')).toBeNull();
  expect(screen.queryByText(/10\.0|1500/)).toBeNull();
  await tapSquares('e2 e8 e1 e8');
  await press('step-back');
  await wait(5000);
  expect(get('solve-change')).toHaveTextContent('+10.0');
  await press('solve-retry');
  await tapSquares('e2 e8 e1 e8');
  await wait();
  expect(get('summary-done')).toBeOnTheScreen();
});

test('Back from a finished test shows its score, and a second look shows the move that was played', async () => {
  await launchAtHome();
  await press('home-tests', 'test-start');
  await tapSquares('e2 e8 e1 e7');
  await press('back', 'test-answer');
  expect(get('solve-title')).toHaveTextContent('Wrong move');
  expect(get('move-3')).toBeChecked();
  expect(get('refutation')).toHaveAccessibleName(/Rook e7/);
});
