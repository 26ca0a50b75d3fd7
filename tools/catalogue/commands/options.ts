import { resolve } from 'node:path';
import { Option } from 'commander';

const ROOT = resolve(__dirname, '../../..');
const POOL = 'tools/catalogue/data/pool.csv';
const BUNDLE = 'assets/puzzles.json';
const EXERCISES = 'assets/exercises.json';
const LESSON_LINES = 'tools/catalogue/data/lessons.csv';

export const BUNDLE_PATH = resolve(ROOT, BUNDLE);
export const EXERCISES_PATH = resolve(ROOT, EXERCISES);

export function poolOption(): Option {
  return new Option('--pool <file>', 'the proved puzzles kept so far').default(resolve(ROOT, POOL), POOL);
}

export function bundleOption(): Option {
  return new Option('--bundle <file>', 'the bundle to write').default(BUNDLE_PATH, BUNDLE);
}

export function exercisesOption(): Option {
  return new Option('--exercises <file>', 'the exercises to write').default(EXERCISES_PATH, EXERCISES);
}

export function lessonLinesOption(): Option {
  return new Option('--lessons <file>', 'the positions picked for lessons').default(
    resolve(ROOT, LESSON_LINES),
    LESSON_LINES,
  );
}

export function stockfishOption(): Option {
  return new Option('--stockfish <program>', 'the name or path of Stockfish')
    .env('STOCKFISH')
    .default('stockfish');
}
