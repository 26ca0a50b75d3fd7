import { millisecondsInDay } from 'date-fns/constants';
import * as v from 'valibot';

import type { Attempt } from './attempt';
import { LAST_MOMENT } from './moment';
import { LARGEST_STAKE } from './rating';

/** An attempt as it is stored. Fields that say nothing are left off its end. */
type Row = readonly [
  id: string,
  puzzleId: string,
  startedAt: number,
  activeMs: number,
  resultCode: 0 | 1 | 2 | 3,
  ratingDelta: number | null,
  runId?: string | null,
  /** The rest of the time from start to end: negative if the clock was set back meanwhile. */
  idleMs?: number,
  wrongMove?: readonly [step: number, uci: string],
];

const RESULT_BY_CODE = ['failed', 'solved', 'abandoned', 'solved'] as const;
const HINTED_SOLVE_CODE = 3;
const UCI = /^[a-h][1-8][a-h][1-8][qrbn]?$/;
const LAST_STEP = 99;

// A launch reads tens of thousands of rows on an interpreter, where an import is a getter, destructuring
// runs the iterator protocol, and `v.tuple` allocates for every field.
const lastMoment = LAST_MOMENT;
const longestThink = 365 * millisecondsInDay;
const largestStake = LARGEST_STAKE;

function isRatingDelta(delta: unknown, resultCode: number): boolean {
  if (typeof delta !== 'number' || delta % 1 !== 0 || resultCode === 2) return false;
  const stake = resultCode === 0 ? -delta : delta;
  return stake >= 0 && stake <= largestStake;
}

function isWrongMove(move: unknown): boolean {
  if (!Array.isArray(move) || typeof move[1] !== 'string') return false;
  return Number.isInteger(move[0]) && move[0] >= 0 && move[0] <= LAST_STEP && UCI.test(move[1]);
}

function isRow(row: unknown): boolean {
  if (!Array.isArray(row)) return false;
  const { length } = row;
  const startedAt = row[2];
  const activeMs = row[3];
  const code = row[4];
  const idleMs = length > 7 ? row[7] : 0;
  if (typeof startedAt !== 'number' || typeof activeMs !== 'number' || typeof idleMs !== 'number')
    return false;
  const endedAt = startedAt + activeMs + idleMs;
  return (
    typeof row[0] === 'string' &&
    typeof row[1] === 'string' &&
    startedAt >= 0 &&
    startedAt <= lastMoment &&
    endedAt >= 0 &&
    endedAt <= lastMoment &&
    activeMs >= 0 &&
    activeMs <= longestThink &&
    (code === 1 || code === 0 || code === 2 || code === 3) &&
    (row[5] === null || isRatingDelta(row[5], code)) &&
    (length < 7 || row[6] === null || typeof row[6] === 'string') &&
    (length < 9 || isWrongMove(row[8]))
  );
}

function attemptFrom(row: Row): Attempt {
  const wrongMove = row[8];
  return {
    id: row[0],
    puzzleId: row[1],
    startedAt: row[2],
    endedAt: row[2] + row[3] + (row[7] ?? 0),
    activeMs: row[3],
    result: RESULT_BY_CODE[row[4]],
    hinted: row[4] === HINTED_SOLVE_CODE,
    rated: row[5] !== null,
    ratingDelta: row[5] ?? 0,
    runId: row[6] ?? undefined,
    wrongMove: wrongMove && { step: wrongMove[0], uci: wrongMove[1] },
  };
}

export const AttemptRows = v.pipe(
  v.custom<Row[]>((rows) => Array.isArray(rows) && rows.every(isRow)),
  v.mapItems(attemptFrom),
);

export function rowOfAttempt(attempt: Attempt): unknown[] {
  const { id, puzzleId, startedAt, activeMs, runId = null, wrongMove } = attempt;
  const code = attempt.hinted ? HINTED_SOLVE_CODE : RESULT_BY_CODE.indexOf(attempt.result);
  const idleMs = attempt.endedAt - startedAt - activeMs;
  const row = [id, puzzleId, startedAt, activeMs, code, attempt.rated ? attempt.ratingDelta : null];
  if (wrongMove) return [...row, runId, idleMs, [wrongMove.step, wrongMove.uci]];
  if (idleMs !== 0) return [...row, runId, idleMs];
  return runId === null ? row : [...row, runId];
}
