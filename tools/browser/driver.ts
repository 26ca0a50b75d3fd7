import { type CDPSession, expect, type Locator, type Page } from '@playwright/test';
import { writeDemoProfiles } from '../../dev/demoProfiles';
import type { HistoryOptions } from '../../dev/demoHistory';
import { loadExercises } from '../../src/catalogue/exercises';
import type { Problem, Puzzle } from '../../src/catalogue/puzzle';
import { solverTurns } from '../../src/chess/line';
import type { Position } from '../../src/chess/position';
import { MemoryStorage } from '../../test/fakes/memoryStorage';
import { piecesDrawnOn, piecesIn } from './drawnBoard';
import { catalogue, problemWith, wrongMoveIn } from './puzzles';

const TAP_MS = 80;

/** The status bar and the home bar or buttons, in points. */
const SAFE_AREAS = {
  iPhone: { top: 47, bottom: 34 },
  iPhoneSE: { top: 20, bottom: 0 },
  android: { top: 24, bottom: 48 },
};

type Gesture = 'tap' | 'mouse drag' | 'touch drag';

interface Point {
  readonly x: number;
  readonly y: number;
}

/** Uses the web build as a player does. The browser tests, the benchmarks and the screenshots share it. */
export class Driver {
  private session: Promise<CDPSession> | undefined;

  constructor(readonly page: Page) {}

  /** Screens under the top one stay in the page, hidden. */
  get(testId: string | RegExp): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  async tap(...testIds: string[]): Promise<void> {
    for (const testId of testIds) await this.get(testId).first().click();
  }

  /** Launches the app on a storage that holds these generated profiles. */
  async launchWith(...profiles: HistoryOptions[]): Promise<void> {
    const storage = new MemoryStorage();
    await writeDemoProfiles(storage, catalogue, profiles);
    await this.page.goto('/metadata.json');
    await this.page.evaluate(
      (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
      [...storage.entries],
    );
    await this.page.goto('/');
  }

  /** Takes from the window what that phone's system bars take. It lasts through reloads. */
  async emulateSafeAreas(phone: keyof typeof SAFE_AREAS): Promise<void> {
    await (await this.devTools()).send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREAS[phone] });
  }

  async travelTo(timezoneId: string): Promise<void> {
    await (await this.devTools()).send('Emulation.setTimezoneOverride', { timezoneId });
  }

  async createProfile(name: string, elo = '1500'): Promise<void> {
    await this.tap('profile-add');
    await this.get('profile-name').fill(name);
    await this.get('profile-elo').fill(elo);
    await this.tap('profile-save');
  }

  /** From Home. */
  async openMap({ level, theme }: Pick<Puzzle, 'level' | 'theme'>): Promise<void> {
    await this.tap('home-themes', `level-${level}`, `theme-${theme}`);
  }

  /** From Home, by way of its map. */
  async openPuzzle(puzzle: Puzzle): Promise<void> {
    await this.openMap(puzzle);
    const cell = this.get(`cell-${puzzle.indexInGroup}`);
    await this.tap(`range-${Math.floor((puzzle.indexInGroup - 1) / 100)}`);
    if ((puzzle.indexInGroup - 1) % 100 >= 50) await this.get('map').evaluate((map) => map.scrollBy(0, 540));
    await cell.click();
    await this.myTurn();
  }

  /** Waits for what React draws after the board. It needs no timer, so a paused clock does not hold it up. */
  async settle(): Promise<void> {
    await this.page.evaluate(() => scheduler.postTask(() => undefined, { priority: 'background' }));
  }

  async myTurn(): Promise<void> {
    await this.settle();
    // A locator soon looks only twice a second, which is longer than the opponent takes.
    await this.page.waitForFunction(() =>
      [...document.querySelectorAll('[data-testid=board] [tabindex="0"]')].some((square) =>
        square.checkVisibility(),
      ),
    );
  }

  /** The pieces that the board draws, whatever its labels say. */
  drawnBoard(): Promise<string[]> {
    return piecesDrawnOn(this.get('board'));
  }

  /** Waits until nothing slides and the board draws just this position. */
  async expectBoard(position: Position): Promise<void> {
    await expect(async () => {
      expect(await this.get('sliding-piece').count()).toBe(0);
      expect(await this.drawnBoard()).toEqual(piecesIn(position));
    }).toPass({ intervals: [40], timeout: 15_000 });
  }

  /** Tells the puzzle from the drawn board, before the first move. */
  puzzleOnBoard(): Promise<Puzzle> {
    return this.problemOnBoard(catalogue.puzzles);
  }

  exerciseOnBoard(): Promise<Problem> {
    return this.problemOnBoard(loadExercises().all);
  }

  async middleOf(testId: string): Promise<Point> {
    const box = await this.get(testId).boundingBox();
    if (!box) throw new Error(`${testId} is not on the screen`);
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  }

  centreOf(square: string): Promise<Point> {
    return this.middleOf(`square-${square}`);
  }

  async touchOn(testId: string): Promise<void> {
    await this.get(testId).scrollIntoViewIfNeeded();
    await this.touchAt(await this.middleOf(testId));
  }

  /** A finger's tap, which stays down for a moment and lands on whatever is there. */
  async touchAt(spot: Point, downMs = TAP_MS): Promise<void> {
    await this.touch('touchStart', spot);
    await this.page.waitForTimeout(downMs);
    await this.touch('touchEnd');
  }

  /** Sends one event with all the fingers that are down after it. */
  async touch(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    ...fingers: Point[]
  ): Promise<void> {
    await (
      await this.devTools()
    ).send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map((finger, id) => ({ ...finger, id })),
    });
  }

  async move(uci: string, gesture: Gesture = 'tap'): Promise<void> {
    await this.myTurn();
    const [from, to] = [await this.centreOf(uci.slice(0, 2)), await this.centreOf(uci.slice(2, 4))];
    const { mouse } = this.page;
    if (gesture === 'tap') {
      await mouse.click(from.x, from.y);
      await mouse.click(to.x, to.y);
    } else if (gesture === 'mouse drag') {
      await mouse.move(from.x, from.y);
      await mouse.down();
      await mouse.move(to.x, to.y, { steps: 5 });
      await mouse.up();
    } else {
      await this.touch('touchStart', from);
      await this.touch('touchMove', { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 });
      await this.touch('touchMove', to);
      await this.touch('touchEnd');
    }
    if (uci.length > 4) await this.tap(`promote-${uci[4]}`);
  }

  async solve(gesture: Gesture = 'tap'): Promise<Puzzle> {
    const puzzle = await this.puzzleOnBoard();
    for (const uci of solverTurns(puzzle.moves)) await this.move(uci, gesture);
    await expect(this.get('why-mate')).toBeVisible();
    return puzzle;
  }

  async fail(): Promise<Puzzle> {
    const puzzle = await this.puzzleOnBoard();
    await this.move(wrongMoveIn(puzzle));
    await expect(this.get('solve-solution')).toBeVisible();
    return puzzle;
  }

  private async problemOnBoard<Found extends Problem>(among: readonly Found[]): Promise<Found> {
    await this.myTurn();
    await this.page.waitForFunction(() => !document.querySelector('[data-testid=sliding-piece]'));
    const pieces = await this.drawnBoard();
    const found = problemWith(pieces, among);
    if (!found) throw new Error(`None starts with ${pieces.join(', ')}`);
    return found;
  }

  private devTools(): Promise<CDPSession> {
    return (this.session ??= this.page.context().newCDPSession(this.page));
  }
}
