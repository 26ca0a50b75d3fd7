import { randomInt } from 'node:crypto';
import { appraise, type CandidatePuzzle } from '../candidate';
import { type Census, countOf, enrol, standingOf } from '../census';
import { loadRater } from '../difficulty/rater';
import { GROUPS } from '../groups';
import { SeenPositions } from '../identity';
import { appendToPool, readPool } from '../pool';
import { onEveryCore } from '../workers';
import { progressTable } from './progress';
import { findStockfish } from '../stockfish';
import type { GameOrder } from './worker';

const REPORT_EVERY_MS = 30_000;

export interface MiningOptions {
  readonly pool: string;
  readonly stockfish: string;
  readonly goal: number;
  readonly minutes?: number;
}

function count(census: Census, candidate: CandidatePuzzle): void {
  const standing = standingOf(candidate);
  if (standing) enrol(census, standing);
}

/** Each puzzle is in the pool from the moment it is proved, so the miner may be killed at any time. */
export async function mine({
  pool,
  stockfish: program,
  goal,
  minutes = Infinity,
}: MiningOptions): Promise<void> {
  const stockfish = findStockfish(program);
  appendToPool(pool, []);
  const entries = readPool(pool);
  console.log(`Rating the ${entries.length} puzzles of ${pool}`);
  const rate = loadRater();
  const seen = new SeenPositions();
  const census: Census = {};
  for (const entry of entries) if (seen.claim(entry)) count(census, appraise(entry, rate));

  const start = { census: { ...census }, time: performance.now() };
  const elapsedMs = (): number => performance.now() - start.time;
  const isDone = (): boolean =>
    elapsedMs() >= minutes * 60_000 || GROUPS.every(({ name }) => countOf(census, name) >= goal);
  const report = (): void => console.table(progressTable(start.census, census, goal, elapsedMs()));
  const reporting = setInterval(report, REPORT_EVERY_MS).unref();

  await onEveryCore<GameOrder, CandidatePuzzle | undefined>(
    require.resolve('./worker'),
    Infinity,
    async (play) => {
      while (!isDone()) {
        const found = await play({ stockfish, seed: randomInt(2 ** 32), census, goal });
        if (!found || !seen.claim(found)) continue;
        appendToPool(pool, [found]);
        count(census, found);
      }
    },
  );
  clearInterval(reporting);
  report();
}
