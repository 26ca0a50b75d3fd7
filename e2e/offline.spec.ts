import { DEMO_PROFILES } from '../dev/demoProfiles';
import { expect, homeAppears, test } from './fixtures';

test('a browser that goes offline as Home appears still has the coach, lessons, endings, sprints and sounds', async ({
  app,
  page,
}) => {
  const heard = new Set<string>();
  await page.exposeFunction('hear', (file: string) => heard.add(/sounds\/(\w+)/.exec(file)![1]));
  await page.addInitScript(`{
    const { play } = Audio.prototype;
    Audio.prototype.play = function () { return play.call(this).then(() => hear(this.src)); };
  }`);
  // A route turns the cache off, which would otherwise answer for the network.
  await page.route('**', (route) => route.continue());
  await app.launchWith(DEMO_PROFILES.livedIn);
  await homeAppears(app);
  await page.context().setOffline(true);

  await app.tap('home-themes', 'theme-M1', 'map-continue');
  await app.fail();
  await expect(app.get('refutation')).toBeVisible();
  await app.tap('back', 'back', 'back', 'home-learn', 'open-backRankMate', 'lesson-next-0', 'example-step');
  await app.tap('back', 'open-ending-bishopAndKnight', 'ending-play', 'ending-hint');
  expect(await app.drawnBoard()).toHaveLength(4);
  await app.tap('back', 'back', 'home-sprint', 'sprint-start');
  await app.move((await app.exerciseOnBoard()).moves[1]);
  await expect(app.get('sprint-score')).toHaveText('1');
  await expect.poll(() => [...heard]).toEqual(expect.arrayContaining(['failed', 'solved']));
});
