import { screen } from '@testing-library/react-native';
import { launchAtHome, launchPhone, press, tapSquares } from './phone';

jest.useFakeTimers();
jest.mock('../../src/chess/endings/setUp', () => ({
  ...jest.requireActual('../../src/chess/endings/setUp'),
  setUpEnding: () => jest.requireActual('../../src/chess/fen').parseFen('7k/4Q3/8/5K2/8/8/8/8 w - -'),
}));

const expectPosition = (words: string) => expect(screen.getByTestId('position')).toHaveAccessibleName(words);

test('a stalemate and a pending reply are taken back, and one result and its stars survive a kill', async () => {
  const { storage, store, loadCatalogue } = await launchAtHome({ isStrict: true });
  await press('home-learn', 'open-ending-queen', 'ending-play');
  await tapSquares('e7 f7');
  expect(screen.getByTestId('ending-note')).toHaveAccessibleName(/has no move: that is stalemate/);
  await press('ending-take-back');

  await tapSquares('f5 g6', 0);
  expectPosition('White: King g6; Queen e7. Black: King h8.');
  await press('ending-take-back');
  expectPosition('White: King f5; Queen e7. Black: King h8.');

  await tapSquares('f5 g6');
  await press('ending-method', 'ending-play');
  expectPosition('White: King g6; Queen e7. Black: King g8.');
  await tapSquares('e7 g7');
  expect(screen.queryByTestId('ending-take-back')).toBeNull();
  const saved = await store.peek(loadCatalogue());
  expect(saved?.players[0].attempts).toMatchObject([
    { puzzleId: 'ending-queen', result: 'failed', rated: false },
  ]);

  screen.unmount();
  await launchPhone({ storage });
  await press('home-learn');
  expect(screen.getByTestId('open-ending-queen')).toHaveAccessibleName('King and queen, 2 of 3 stars');
});
