import * as v from 'valibot';

import type { Attempt } from '../training/attempt';
import { RunEvent } from '../training/runPlan';
import type { LogName } from './keys';
import { AttemptRow } from './schemas';

/** How the entries of an append-only list become rows of JSON, and back. */
export interface Log<Entry> {
  readonly name: LogName;
  readonly rows: v.GenericSchema<unknown, Entry[]>;
  toRow(entry: Entry): unknown;
}

const RESULT_BY_CODE = ['failed', 'solved', 'abandoned', 'solved'] as const;
const HINTED_SOLVE_CODE = 3;

function attemptFrom(row: v.InferOutput<typeof AttemptRow>): Attempt {
  // Destructuring would run the iterator protocol for each row, which is slow on an interpreter.
  return {
    id: row[0],
    puzzleId: row[1],
    startedAt: row[2],
    activeMs: row[3],
    result: RESULT_BY_CODE[row[4]],
    hinted: row[4] === HINTED_SOLVE_CODE,
    rated: row[5] !== null,
    ratingDelta: row[5] ?? 0,
    endedAt: row[6],
    runId: row[7] ?? undefined,
    wrongMove: row[8] ?? undefined,
  };
}

export const ATTEMPT_LOG: Log<Attempt> = {
  name: 'attempts',
  rows: v.pipe(v.array(AttemptRow), v.nonEmpty(), v.mapItems(attemptFrom)),
  toRow({
    id,
    puzzleId,
    startedAt,
    activeMs,
    result,
    hinted,
    rated,
    ratingDelta,
    endedAt,
    runId,
    wrongMove,
  }) {
    const code = hinted ? HINTED_SOLVE_CODE : RESULT_BY_CODE.indexOf(result);
    const row = [id, puzzleId, startedAt, activeMs, code, rated ? ratingDelta : null];
    return [...row, endedAt, runId ?? null, wrongMove ?? null];
  },
};

export const TEST_LOG: Log<RunEvent> = {
  name: 'tests',
  rows: v.pipe(v.array(RunEvent), v.nonEmpty()),
  toRow: (event) => event,
};
