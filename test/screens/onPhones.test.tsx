import { act, fireEvent, screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { AppState, DeviceEventEmitter, Modal, Platform } from 'react-native';
import { touchSquare } from './board';
import { launchAtHome, launchPhone, openPuzzle, press, tapSquares, wait } from './phone';

jest.useFakeTimers();

const isAndroid = Platform.OS === 'android';
const isShown = (testId: string) => screen.queryByTestId(testId) !== null;
const system = (event: string, state?: string) => act(() => DeviceEventEmitter.emit(event, state));

/** Android's button, or else the top bar's. */
async function goBack() {
  if (!isAndroid) return press('back');
  system('hardwareBackPress');
  await wait();
}

/** A finger's tap, which a phone reports with its place and no count of clicks. */
async function tapAt(testId: string, pageY: number, thenMs = 130) {
  fireEvent.press(screen.getByTestId(testId), { nativeEvent: { pageX: 100, pageY } });
  await wait(thenMs);
}

beforeEach(() => {
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((event, listener) => DeviceEventEmitter.addListener(event, listener));
});

test("the clock stops in the background and under the system's shade, but not under a dialog", async () => {
  const { clock } = await openPuzzle();
  const spend = (seconds: number, [leave, comeBack]) => {
    system(...leave);
    clock.advance(seconds * 1000);
    system(...comeBack);
  };
  clock.advance(5000);
  spend(60, [
    ['change', 'background'],
    ['change', 'active'],
  ]);
  spend(
    120,
    isAndroid
      ? [['blur'], ['focus']]
      : [
          ['change', 'inactive'],
          ['change', 'active'],
        ],
  );
  await press('solve-give-up');
  spend(20, [['blur'], ['focus']]);
  await press('dialog-cancel');
  await tapSquares('e2 e8 e1 e8');
  expect(screen.getByText(/Best time 0:25/i)).toBeOnTheScreen();
});

test('a drag that the system takes over plays nothing, and only then is its Back swipe ignored', async () => {
  await openPuzzle();
  const swipeFrom = (square: string) => {
    touchSquare('Grant', square);
    touchSquare('Move', square, 100);
    touchSquare('Terminate', square);
  };
  swipeFrom('e2');
  if (isAndroid) await goBack();
  expect([isShown('stake'), isShown('held-piece')]).toEqual([true, false]);
  swipeFrom('a4');
  await goBack();
  expect(screen.getByTestId('home-rating')).toHaveTextContent('1500.0');
});

test('a test starts once; Back closes its dialog first, and in a drag leaves it to be resumed', async () => {
  await launchAtHome();
  await press('home-tests');
  const start = screen.getByTestId('test-start');
  for (const pageY of [700, 704]) fireEvent.press(start, { nativeEvent: { pageX: 100, pageY } });
  await wait();
  expect(isShown('dialog-cancel')).toBe(false);

  await press('solve-give-up');
  if (isAndroid) fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  else fireEvent(screen.getByTestId('dialog-cancel'), 'accessibilityEscape');
  expect([isShown('dialog-cancel'), isShown('stake')]).toEqual([false, true]);
  touchSquare('Grant', 'e2');
  touchSquare('Move', 'e2', 100);
  await goBack();
  await press('test-resume');
  await tapSquares('e2 e8 e1 e8');
  expect(screen.getByTestId('solve-change')).toHaveTextContent('+10.0');
});

test('a double tap acts once, while quick taps elsewhere, on a control that stays or on Back all count', async () => {
  await launchAtHome();
  await tapAt('home-themes', 300);
  await tapAt('theme-M2', 305, 0);
  expect(isShown('cell-1')).toBe(false);
  await tapAt('theme-M2', 340);
  await tapAt('cell-1', 200, 1000);
  await tapSquares('e2 e8 e1 e8');
  for (const pageY of [600, 604, 598]) await tapAt('step-back', pageY);
  expect(screen.getByTestId('square-e2')).toHaveAccessibleName('e2, white queen');
  for (const pageY of [30, 34, 28]) await tapAt('back', pageY);
  await tapAt('home-profiles', 30);
  expect(isShown('home-rating')).toBe(true);
});

test("a sprint's summary outlasts a tap that comes as the time runs out", async () => {
  await launchAtHome();
  await press('home-sprint');
  await tapAt('sprint-start', 700, 0);
  await wait(180_100);
  await tapAt('summary-done', 300, 1000);
  expect(isShown('summary-done')).toBe(true);
});

test('two taps on Repair leave its report up', async () => {
  const { storage } = await launchAtHome();
  screen.unmount();
  storage.failingReads = Infinity;
  await launchPhone({ storage });
  storage.failingReads = 0;
  await tapAt('repair', 700, 450);
  await tapAt('repair-continue', 700, 600);
  expect(isShown('home-rating')).toBe(false);
  await tapAt('repair-continue', 700);
  expect(isShown('home-rating')).toBe(true);
});

test("the navigation bar's buttons follow Appearance", async () => {
  await launchAtHome();
  await press('home-settings', 'appearance-dark');
  expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe('light');
  await press('appearance-light');
  expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe('dark');
});
