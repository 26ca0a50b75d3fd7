import { existsSync } from 'node:fs';
import type { Puzzle } from '../../../src/catalogue/puzzle';
import { appraise, type CandidatePuzzle } from '../candidate';
import { loadRater } from '../difficulty/rater';
import { BUNDLE_SIZE, cappedLength, groupOf, GROUPS } from '../groups';
import { contentId, SeenPositions } from '../identity';
import { readPool } from '../pool';
import { readBundle, writeBundle } from './file';
import { select } from './select';
import { shapeFaults } from './shape';

/** Group by group, each numbered from easiest to hardest. */
export function numbered(candidates: readonly CandidatePuzzle[]): Puzzle[] {
  return GROUPS.flatMap((group) =>
    candidates
      .filter((candidate) => groupOf(candidate) === group)
      .sort((first, second) => first.difficulty - second.difficulty)
      .map(({ fen, moves, difficulty, tags, lichess }, index) => ({
        id: lichess?.id ?? contentId({ fen, moves }),
        fen,
        moves,
        mateIn: cappedLength({ moves }),
        difficulty,
        theme: group.theme,
        level: group.level,
        indexInGroup: index + 1,
        ...(tags.length > 0 && { tags }),
      })),
  );
}

/** Writes nothing unless the pool fills a bundle of the right shape. */
export function rebuildBundle(poolPath: string, bundlePath: string): Puzzle[] {
  const shipped = new Set(existsSync(bundlePath) ? readBundle(bundlePath).map(({ id }) => id) : []);
  const seen = new SeenPositions();
  const entries = readPool(poolPath).filter((entry) => seen.claim(entry));
  const rate = loadRater();
  const candidates = entries.map((entry) => appraise(entry, rate));
  const chosen = new Set(
    select(candidates, BUNDLE_SIZE, (entry) => entry.lichess !== undefined || shipped.has(contentId(entry))),
  );
  const puzzles = numbered(candidates.filter((candidate) => chosen.has(candidate)));
  const faults = shapeFaults(puzzles);
  if (faults.length > 0) {
    throw new Error(['The pool cannot fill the bundle yet, so nothing was written.', ...faults].join('\n'));
  }
  writeBundle(bundlePath, puzzles);
  return puzzles;
}
