import { millisecondsInDay } from 'date-fns/constants';
import { loadExercises } from '../../src/catalogue/exercises';
import { parseLine, type Ply } from '../../src/chess/line';
import { formatUci } from '../../src/chess/uci';
import recovery from '../../src/features/recovery/locales/en.json';
import { piecesIn } from '../../tools/browser/drawnBoard';
import type { Driver } from '../../tools/browser/driver';
import { catalogue, problemWith } from '../../tools/browser/puzzles';
import { expect, setVisibility, test } from '../fixtures';
import type { Chance } from './chance';
import { expectTrueBoard, expectTrueRating } from './invariants';

const PROBLEMS = [...catalogue.puzzles, ...loadExercises().all];
const CONTROLS =
  '[data-testid]:is(button, [role=radio], [role=switch], [role=checkbox]):not([aria-disabled=true]):visible';
/** The wanderer stays one player, who can both tap and drag. */
const LEFT_ALONE = /^(square-|input-|home-profiles)/;
/** Taken half of the time, so that runs and lessons come to their ends. */
const ONWARD = /^(solve-next|lesson-next|example-step|ending-(play|finish)|promote-q)/;
/** In turn they outlast a pause, the slide after it and the tap shield. */
const PAUSES_MS = [700, 300];

/** Taps, moves, leaves and comes back at random on any screen. The page's clock must be paused: it keeps the time. */
export class Wander {
  private solution: readonly Ply[] = [];

  constructor(
    private readonly app: Driver,
    private readonly chance: Chance,
  ) {}

  /** From Home by way of `taps`, and home again by Back or by a kill. */
  async goOut(taps: readonly string[], acts: number) {
    const { app, chance } = this;
    for (const testId of taps) await this.act(testId, () => app.tap(testId));
    for (let left = acts; left > 0; left--) await this.actAtRandom();
    while (!(await this.controls()).includes('home-today')) {
      if ((await this.controls()).includes('back') && chance.random() < 0.9) await this.tap('back');
      else await this.act('kill', () => app.page.reload());
    }
    await expect(() => expectTrueRating(app)).toPass({ intervals: [50], timeout: 15_000 });
  }

  private async act(name: string, action: () => Promise<unknown>) {
    const { app } = this;
    await test.step(name, async () => {
      await action();
      await expect(async () => {
        for (const pause of PAUSES_MS) await app.page.clock.fastForward(pause);
        expect(await app.get('tap-shield').or(app.text(recovery.crash.title)).count()).toBe(0);
        expect(await this.controls()).not.toEqual([]);
        await expectTrueBoard(app);
      }, `after ${name}`).toPass({ intervals: [20], timeout: 15_000 });
    });
  }

  /** Those of the dialog, when one is open. */
  private async controls() {
    const testIds = await this.app.page.locator(CONTROLS).evaluateAll((all) => {
      const top = document.querySelector('[aria-modal]') ?? document;
      return all.filter((control) => top.contains(control)).map((control) => control.dataset.testid);
    });
    return testIds.filter((testId) => !LEFT_ALONE.test(testId));
  }

  private async actAtRandom() {
    const { app, chance } = this;
    const controls = await this.controls();
    const lot = chance.random();
    if (lot < 0.03) return this.act('resize', () => app.page.setViewportSize(chance.window()));
    if (lot < 0.06)
      return this.act('leave and come back', () => this.comeBack(chance.oneOf([-1, 0, 1, 1, 3])));
    const canMove = !controls.includes('dialog-cancel') && (await this.squares('[tabindex="0"]')).length > 0;
    const onward = controls.find((testId) => ONWARD.test(testId));
    if (onward && chance.random() < 0.5) return this.tap(onward);
    if (canMove && chance.random() < (onward ? 0.4 : 0.9)) return this.move();
    // By kind first, or the cells of a map would crowd out all else.
    const kindOf = (testId: string) => testId.replace(/\d+$/, '');
    const kind = chance.oneOf([...new Set(controls.map(kindOf))]);
    return this.tap(chance.oneOf(controls.filter((testId) => kindOf(testId) === kind)), lot > 0.9 ? 2 : 1);
  }

  private async tap(testId: string, clickCount = 1) {
    const control = this.chance.oneOf(await this.app.get(testId).all());
    await this.act(`${testId} x ${clickCount}`, () => control.click({ clickCount }));
  }

  private async comeBack(daysLater: number) {
    const { page } = this.app;
    await setVisibility(this.app, 'hidden');
    await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + daysLater * millisecondsInDay);
    await setVisibility(this.app, 'visible');
  }

  private squares(selector: string) {
    return this.app
      .get('board')
      .locator(`[data-testid^=square-]${selector}`)
      .evaluateAll((all) => all.map((square) => square.dataset.testid));
  }

  /** Mostly the right move, where the position is that of a solution. */
  private async move() {
    const { app, chance } = this;
    const pieces = await app.drawnBoard();
    const problem = problemWith(pieces, PROBLEMS);
    if (problem) this.solution = parseLine(problem.fen, problem.moves);
    const right = this.solution.find(({ before }) => piecesIn(before).join() === pieces.join());
    const targets = () => this.squares('[aria-label$="possible move"]');
    const holdsPiece = (await targets()).length > 0;
    if (right && !holdsPiece && chance.random() < 0.8) {
      const squares = formatUci(right.move).slice(0, 4);
      return this.act(squares, () => app.move(squares, chance.gesture()));
    }
    if (!holdsPiece) await this.tap(chance.oneOf(await this.squares('[tabindex="0"]')));
    const target = chance.oneOf(await targets());
    if (target) await this.tap(target);
  }
}
