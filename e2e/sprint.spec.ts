import { solverOf } from '../src/catalogue/puzzle';
import { parseLine, solverTurns } from '../src/chess/line';
import type { Driver } from '../tools/browser/driver';
import { wrongMoveIn } from '../tools/browser/puzzles';
import { expect, setVisibility, test } from './fixtures';

async function solveOne(app: Driver, score: number) {
  const exercise = await app.exerciseOnBoard();
  for (const uci of solverTurns(exercise.moves)) await app.move(uci);
  await expect(app.get('sprint-score')).toHaveText(`${score}`);
  return exercise;
}

test('a sprint goes on by itself, shows what was missed, ends at three misses and rates nothing', async ({
  ana: app,
  page,
}) => {
  await app.tap('home-sprint', 'sprint-untimed', 'sprint-start');
  const served = [await solveOne(app, 1), await solveOne(app, 2)];
  while (served.length < 5) {
    const exercise = await app.exerciseOnBoard();
    served.push(exercise);
    await app.move(wrongMoveIn(exercise));
    await expect(app.get('sprint-correction')).toHaveAccessibleName(
      new RegExp(exercise.moves[1].slice(2, 4)),
    );
    await expect(app.get('sprint-correction')).toHaveCount(0);
  }
  expect(new Set(served.map(solverOf)).size).toBe(1);
  await expect(app.get('summary-title')).toHaveText('2 mates');
  await expect(app.get('result')).toHaveCount(5);
  await app.tap('result');
  await app.expectBoard(parseLine(served[2].fen, [served[2].moves[0], wrongMoveIn(served[2])])[1].after);
  await app.tap('back', 'summary-done', 'home-sprint');
  await expect(app.get('sprint-best')).toHaveText(['1Ana2']);
  await page.reload();
  await expect(app.get('home-sprint')).toContainText('Best 2');
  await expect(app.get('home-rating')).toHaveText('1500.0');
  await expect(app.get('home-mistakes')).toContainText('None');
});

test('out of sight its clock stops and its board is hidden, and it ends after three minutes', async ({
  ana: app,
  page,
}) => {
  await page.clock.install();
  await app.tap('home-sprint', 'sprint-start');
  await solveOne(app, 1);
  await setVisibility(app, 'hidden');
  await expect(app.get('board')).toHaveCount(0);
  await page.clock.fastForward('10:00');
  await setVisibility(app, 'visible');
  await solveOne(app, 2);
  await page.clock.fastForward('02:00');
  await expect(app.get('timer')).toHaveText(/^0:/);
  await page.clock.fastForward('01:00');
  await expect(app.get('summary-title')).toHaveText('2 mates');
});
