import { mateLength, type Theme, themeFor, THEMES } from '../../../src/catalogue/puzzle';
import type { RatedMate } from '../lichess/puzzles';
import { catchesEye, choicesAt } from './features/choices';
import { rowOf } from './features/measures';
import { puzzleRow, type Reading, readPuzzle } from './features/puzzle';
import { withWhiteSolving } from './features/whiteSolver';
import { Forest } from './forest';
import type { Model } from './model';
import type { Example, Settings, Trainer } from './xgboost';

const TREES: Settings = { tree_method: 'hist', grow_policy: 'lossguide', max_depth: 0, max_bin: 64 };
const RATINGS: Settings = { ...TREES, objective: 'reg:pseudohubererror', huber_slope: 300, base_score: 1300 };
const SETTINGS: Readonly<Record<keyof Model, Settings>> = {
  instinct: {
    ...TREES,
    objective: 'binary:logistic',
    base_score: 0.5,
    num_round: 80,
    eta: 0.25,
    max_leaves: 63,
    lambda: 10,
  },
  turn: {
    ...RATINGS,
    num_round: 500,
    eta: 0.08,
    max_leaves: 95,
    colsample_bytree: 0.3,
    min_child_weight: 80,
    lambda: 50,
  },
  puzzle: {
    ...RATINGS,
    num_round: 900,
    eta: 0.035,
    max_leaves: 63,
    colsample_bytree: 0.15,
    min_child_weight: 40,
    lambda: 50,
  },
};

/** Long mates are rare, yet each theme counts alike in the catalogue. */
const WEIGHTS: Readonly<Record<Theme, number>> = { M1: 1, M2: 1, M3: 1, M4: 2, M5P: 3 };
/** Instinct has learnt what it can from so many puzzles of a theme. */
const INSTINCT_SAMPLE = 25_000;

interface ReadMate extends Reading {
  readonly rating: number;
}

function* instinctExamples(mates: readonly RatedMate[]): Generator<Example> {
  const sample = THEMES.flatMap((theme) =>
    mates.filter((mate) => themeFor(mateLength(mate)) === theme).slice(0, INSTINCT_SAMPLE),
  );
  for (const mate of sample) {
    const plies = withWhiteSolving(mate);
    for (let index = 1; index < plies.length; index += 2) {
      for (const { move, glance, isRight } of choicesAt(plies, index)) {
        // A dull move is a choice only when it is right, which would teach that dull moves are right.
        if (catchesEye(plies[index].before, move))
          yield { row: rowOf(glance), label: Number(isRight), weight: 1 };
      }
    }
  }
}

function* turnExamples(mates: readonly ReadMate[]): Generator<Example> {
  for (const { turns, rating } of mates) for (const { row } of turns) yield { row, label: rating, weight: 1 };
}

function* puzzleExamples(mates: readonly ReadMate[], turnForest: Forest): Generator<Example> {
  for (const mate of mates) {
    yield {
      row: puzzleRow(mate, turnForest),
      label: mate.rating,
      weight: WEIGHTS[themeFor(mate.turns.length)],
    };
  }
}

export async function trainModel(
  mates: readonly RatedMate[],
  train: Trainer,
  report: (step: string) => void,
): Promise<Model> {
  report('1 of 4: learning which moves look right');
  const instinct = await train(instinctExamples(mates), SETTINGS.instinct);
  report(`2 of 4: computing the features of ${mates.length} mates`);
  const instinctForest = new Forest(instinct);
  const read = mates.map((mate) => ({ ...readPuzzle(mate, instinctForest), rating: mate.rating }));
  report('3 of 4: learning how hard a turn is');
  const turn = await train(turnExamples(read), SETTINGS.turn);
  report('4 of 4: learning how hard a puzzle is');
  const puzzle = await train(puzzleExamples(read, new Forest(turn)), SETTINGS.puzzle);
  return { instinct, turn, puzzle };
}
