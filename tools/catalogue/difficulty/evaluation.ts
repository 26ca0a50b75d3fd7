import { createHash } from 'node:crypto';
import { mean } from 'simple-statistics';
import {
  LEVEL_BANDS,
  levelOfRating,
  LEVELS,
  mateLength,
  themeFor,
  THEMES,
} from '../../../src/catalogue/puzzle';
import type { Rate } from '../candidate';
import type { RatedMate } from '../lichess/puzzles';

const TEST_TENTH = 0;
const TUNING_TENTH = 1;

function tenthOf({ id }: RatedMate): number {
  return createHash('sha256').update(id).digest().readUInt32BE() % 10;
}

/** By id, so that a puzzle keeps its side in any edition of the file. Tuning never sees the test tenth. */
export function splitMates(
  mates: readonly RatedMate[],
  isTuning: boolean,
): Record<'training' | 'heldOut', RatedMate[]> {
  const heldOutTenth = isTuning ? TUNING_TENTH : TEST_TENTH;
  return {
    training: mates.filter((mate) => tenthOf(mate) > heldOutTenth),
    heldOut: mates.filter((mate) => tenthOf(mate) === heldOutTenth),
  };
}

interface Accuracy {
  readonly rows: number;
  /** The mean absolute error. */
  readonly error: number;
  /** Above 0 where the model rates higher than players do. */
  readonly bias: number;
}

function averageOf(parts: readonly Accuracy[]): Accuracy {
  return {
    rows: parts.reduce((sum, { rows }) => sum + rows, 0),
    error: Number(mean(parts.map(({ error }) => error)).toFixed(1)),
    bias: Number(mean(parts.map(({ bias }) => bias)).toFixed(1)),
  };
}

/** By theme, over the themes, and by predicted level. A theme or level with no rows is left out. */
export function accuracyOn(mates: readonly RatedMate[], rate: Rate): Record<string, Accuracy> {
  const results = mates.map((mate) => {
    const difficulty = rate(mate);
    const level = difficulty >= LEVEL_BANDS.INT.from ? [levelOfRating(difficulty)] : [];
    const groups: string[] = [themeFor(mateLength(mate)), ...level];
    return { groups, rows: 1, error: Math.abs(difficulty - mate.rating), bias: difficulty - mate.rating };
  });
  const tableOf = (names: readonly string[]): Record<string, Accuracy> =>
    Object.fromEntries(
      names.flatMap((name) => {
        const members = results.filter(({ groups }) => groups.includes(name));
        return members.length > 0 ? [[name, averageOf(members)]] : [];
      }),
    );
  const themes = tableOf(THEMES);
  return { ...themes, 'Mean of the themes': averageOf(Object.values(themes)), ...tableOf(LEVELS) };
}
