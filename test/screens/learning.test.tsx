import { screen } from '@testing-library/react-native';
import { loadExercises } from '../../src/catalogue/exercises';
import { launchAtHome, launchPhone, press, tapSquares } from './phone';

jest.useFakeTimers();

const expectNote = (text: string) => expect(screen.getByTestId('lesson-note')).toHaveAccessibleName(text);

test('a wrong answer is explained and tried again, and the lesson and its stars survive a kill', async () => {
  const { storage } = await launchAtHome();
  await press('home-learn', 'learn-first-steps', 'open-moveKing', 'lesson-next-0');
  expect(screen.getByTestId('lesson-hint')).toHaveTextContent(/Hint$/);
  await tapSquares('d4 d3');
  expectNote('The king may not go to d3: the rook on d8 would attack him there.');
  await press('lesson-again');
  await tapSquares('d4 c5');
  expectNote('Your king is safe: nothing attacks him on c5.');

  screen.unmount();
  await launchPhone({ storage });
  await press('home-learn', 'learn-next', 'lesson-resume', 'lesson-hint', 'lesson-hint');
  expectNote('Move the king from g1 to h1.');
  for (const [index, move] of ['g1 h1', 'g1 h2', 'h4 g3'].entries()) {
    await tapSquares(move);
    await press(`lesson-next-${index + 2}`);
  }
  await tapSquares('e1 f1');

  screen.unmount();
  await launchPhone({ storage });
  expect(screen.getByTestId('home-rating')).toHaveTextContent('1500.0');
  await press('home-learn', 'learn-first-steps');
  expect(screen.getByTestId('open-moveKing')).toContainElement(screen.getByLabelText('2 of 3 stars'));
});

test("a beginner's Today drops its lesson once First steps are turned down, and promises no puzzle", async () => {
  const { store, loadCatalogue } = await launchAtHome({ elo: 700 });
  await press('home-settings', 'today-size-5', 'back', 'home-today');
  expect(screen.getByTestId('lesson-note')).toBeOnTheScreen();
  await press('back', 'tour-decline', 'home-first-steps-decline', 'home-today');
  const [plan] = (await store.peek(loadCatalogue())).players[0].runEvents;
  for (const id of plan.puzzleIds) {
    const mate = loadExercises().find(id).moves[1];
    await tapSquares(`${mate.slice(0, 2)} ${mate.slice(2)}`);
    await press('solve-next');
  }
  expect(screen.getByTestId('today-tomorrow')).toHaveTextContent(/more easy mates/);
  await press('today-more');
  expect(screen.getByTestId('stake')).toBeOnTheScreen();
});
