import type { PuzzleLine } from '../../puzzleLine';
import type { Forest } from '../forest';
import { joinRows, type Row } from './measures';
import { overviewOf } from './overview';
import { readTurns, type Turn } from './turn';
import { withWhiteSolving } from './whiteSolver';

export interface Reading {
  readonly overview: Row;
  readonly turns: readonly Turn[];
}

export function readPuzzle(line: PuzzleLine, instinct: Forest): Reading {
  const plies = withWhiteSolving(line);
  return { overview: overviewOf(plies), turns: readTurns(plies, instinct) };
}

function combine([first, ...others]: readonly Row[], merge: (soFar: number, value: number) => number): Row {
  const combined = first.slice();
  for (const row of others) {
    for (let column = 0; column < row.length; column++)
      combined[column] = merge(combined[column], row[column]);
  }
  return combined;
}

/** A row of one length for a mate of any length: its telling turns, and means, totals and extremes over all of them. */
export function puzzleRow({ overview, turns }: Reading, turnForest: Forest): Row {
  const rows = turns.map(({ row }) => joinRows([Int32Array.of(Math.round(turnForest.predict(row))), row]));
  const difficultyOf = (row: Row): number => row[0];
  const hardestFirst = [...rows].sort((first, second) => difficultyOf(second) - difficultyOf(first));
  const briefLength = 1 + turns[0].temptationLength;
  const inBrief = (row?: Row): Row => row?.subarray(0, briefLength) ?? new Int32Array(briefLength);
  const briefs = rows.map(inBrief);
  const totals = combine(rows, (sum, value) => sum + value);
  return joinRows([
    overview,
    rows[0],
    rows[rows.length - 1],
    hardestFirst[0],
    totals.map((total) => Math.round((10 * total) / rows.length)),
    ...[totals, rows.at(1), rows.at(-2), hardestFirst.at(1)].map(inBrief),
    combine(briefs, Math.max),
    combine(briefs, Math.min),
  ]);
}
