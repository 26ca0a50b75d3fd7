import { fakeCatalogue } from '../../test/fakes/fakeCatalogue';
import { afterPlaying, fakePlayer } from '../../test/fakes/fakePlayer';
import type { Level } from '../catalogue/puzzle';
import type { Player } from './player';
import { settledLevel } from './settledLevel';

const catalogue = fakeCatalogue(100);
const hardest = (level: Level, count: number, theme: 'M2' | 'M3' = 'M2') =>
  catalogue.group(level, theme).slice(-count);
const at = (level: Level, player: Player): Player => ({ ...player, profile: { ...player.profile, level } });
const onTheEdge = fakePlayer(catalogue, 1799);

test('a rating settles in the next band with its fortieth result there, and not on crossing', () => {
  const settled = [1, 39, 40].map((count) =>
    settledLevel(afterPlaying(onTheEdge, 'solved', hardest('INT', count))),
  );
  expect(settled).toEqual([undefined, undefined, 'ADV']);
});

test('it can settle in a lower band too', () => {
  expect(settledLevel(afterPlaying(fakePlayer(catalogue, 1800), 'failed', hardest('ADV', 40)))).toBe('INT');
});

test('a dip out of the band starts the count again', () => {
  const risen = afterPlaying(onTheEdge, 'solved', hardest('INT', 30));
  const dipped = afterPlaying(risen, 'failed', catalogue.group('INT', 'M1').slice(0, 5));
  const back = afterPlaying(dipped, 'solved', hardest('INT', 30, 'M3'));
  expect([dipped, back].map(({ progress }) => progress.rating >= 18_000)).toEqual([false, true]);
  expect(settledLevel(back)).toBeUndefined();
});

test('a level chosen against the rating is left alone', () => {
  const ambitious = afterPlaying(at('HIGH', fakePlayer(catalogue, 1500)), 'failed', hardest('HIGH', 60));
  const promoted = at('ADV', afterPlaying(onTheEdge, 'solved', hardest('INT', 40)));
  const returned = at('INT', afterPlaying(promoted, 'solved', hardest('ADV', 1)));
  expect([ambitious, at('HIGH', promoted), returned].map(settledLevel)).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});
