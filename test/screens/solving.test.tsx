import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { PITFALLS } from '../pitfallPuzzles';
import { launchAtHome, launchPhone, openPuzzle, press, tapSquares, wait } from './phone';

jest.useFakeTimers();

const title = () => screen.getByTestId('solve-title');

test('a new player solves a puzzle, and finds the result after a restart', async () => {
  const { storage, speaker, device } = await launchPhone();
  await press('profile-add');
  fireEvent.changeText(screen.getByTestId('profile-name'), 'Ana');
  fireEvent.changeText(screen.getByTestId('profile-elo'), '1500');
  await press('profile-save', 'home-continue');
  expect(screen.getByTestId('stake')).toHaveTextContent('+10.0 / −10.0');
  await tapSquares('e2 e8 e1 e8');
  expect(screen.getByTestId('note-card')).toHaveTextContent(/^Back-rank mate/);
  expect(speaker.play.mock.calls.flat()).toEqual(['move', 'check', 'capture', 'check', 'solved']);
  expect(device.vibrate.mock.calls.flat()).toEqual(['move', 'solved']);
  await press('solve-next');
  expect(screen.getByText('No other unsolved puzzle is left in this group.')).toBeOnTheScreen();

  screen.unmount();
  await launchPhone({ storage });
  expect(screen.getByTestId('home-rating')).toHaveTextContent('1510.0');
  await press('home-tests');
  expect(screen.getByText('No new puzzles in these themes')).toBeOnTheScreen();
  expect(screen.getByTestId('test-start')).toBeDisabled();
  await press('back', 'home-themes', 'theme-M2');
  expect(screen.getByTestId('cell-1')).toHaveAccessibleName('Puzzle 1, Solved');
});

test.each([
  ['threeMates', ['c4 d2', 'c4 a3', 'c3 b2'], 'b2, black queen'],
  ['enPassant', ['b2 e5', 'd5 e6'], 'e5, empty'],
  ['castlingMate', ['e1 g1'], 'f1, white rook'],
  ['opponentCastles', ['h5 h7'], 'f8, black rook'],
  ['rookLikeCastling', ['e1 h1'], 'h1, white rook'],
])('%s is solved by each of %j', async (name, mates, squareAtTheEnd) => {
  await openPuzzle({ puzzle: PITFALLS[name] });
  for (const mate of mates) {
    if (mate !== mates[0]) await press('solve-retry');
    await tapSquares(mate);
    expect(title()).toHaveTextContent('Checkmate');
  }
  expect(screen.getByLabelText(squareAtTheEnd)).toBeOnTheScreen();
});

test('an illegal move and a cancelled promotion cost nothing, and only the knight mates', async () => {
  await openPuzzle({ puzzle: PITFALLS.knightPromotion });
  await tapSquares('g1 g3 f7 f8');
  if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else await press('promote-cancel');
  await tapSquares('f7 f8');
  await press('promote-n');
  expect(screen.getByTestId('solve-change')).toHaveTextContent('+10.0');
  await press('solve-retry');
  await tapSquares('f7 f8');
  await press('promote-q');
  expect(title()).toHaveTextContent('Wrong move');
});

test('stalemate is a wrong move, and is called what it is', async () => {
  await openPuzzle({ puzzle: PITFALLS.stalemate });
  await tapSquares('f1 f7');
  expect(title()).toHaveTextContent('Wrong move');
  expect(screen.getByTestId('refutation')).toHaveAccessibleName(/^Queen f7 is stalemate/);
});

test('a screen reader solves a puzzle in Spanish, with dragging as the only input and no sound', async () => {
  const { speaker } = await launchAtHome({ locale: 'es-AR' });
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  await press('home-settings', 'input-drag', 'setting-sound', 'notation-letters', 'back');
  announce.mockClear();
  await press('home-continue');
  for (const label of [
    'e2, dama blanca',
    'e8, vacía, destino posible',
    'e1, torre blanca',
    'e8, torre negra, destino posible',
  ]) {
    fireEvent(
      screen.getByLabelText(label),
      Platform.OS === 'ios' ? 'accessibilityTap' : 'accessibilityAction',
    );
    await wait();
  }
  expect(announce.mock.calls.map(([message]) => message)).toEqual([
    'Última jugada: a6. Juegan blancas. Mate en 2',
    'Dama e8 jaque es la jugada. Queda una: da mate.',
    'Última jugada: Torre por e8',
    'Jaque mate. Elo 1510,0',
    'Torre por e8 jaque mate',
    expect.stringMatching(/^La torre da jaque/),
  ]);
  expect(screen.getByTestId('move-3')).toHaveTextContent('2.Txe8#');
  expect(speaker.play).not.toHaveBeenCalled();
});

test('the screen stays awake for ten idle minutes, and not after leaving', async () => {
  const { device } = await openPuzzle();
  await wait(9 * 60_000);
  expect(device.keepAwake).toHaveBeenLastCalledWith(true);
  await wait(60_000);
  expect(device.keepAwake).toHaveBeenLastCalledWith(false);
  await tapSquares('e2 e8');
  expect(device.keepAwake).toHaveBeenLastCalledWith(true);
  await press('back');
  expect(device.keepAwake).toHaveBeenLastCalledWith(false);
});
