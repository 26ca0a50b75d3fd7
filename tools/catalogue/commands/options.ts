import { resolve } from 'node:path';
import { InvalidArgumentError, Option } from 'commander';

const ROOT = resolve(__dirname, '../../..');
const POOL = 'tools/catalogue/data/pool.csv';
const BUNDLE = 'assets/puzzles.json';
const EXERCISES = 'assets/exercises.json';
const LESSON_LINES = 'tools/catalogue/data/lessons.csv';

export const BUNDLE_PATH = resolve(ROOT, BUNDLE);
export const EXERCISES_PATH = resolve(ROOT, EXERCISES);

/** `path` is the default, from the project's root. */
export function fileOption(flag: string, description: string, path: string): Option {
  return new Option(`${flag} <file>`, description).default(resolve(ROOT, path), path);
}

export function poolOption(): Option {
  return fileOption('--pool', 'the proved puzzles kept so far', POOL);
}

export function bundleOption(): Option {
  return fileOption('--bundle', 'the bundle to write', BUNDLE);
}

export function exercisesOption(): Option {
  return fileOption('--exercises', 'the exercises to write', EXERCISES);
}

export function lessonLinesOption(): Option {
  return fileOption('--lessons', 'the positions picked for lessons', LESSON_LINES);
}

export function stockfishOption(): Option {
  return new Option('--stockfish <program>', 'the name or path of Stockfish')
    .env('STOCKFISH')
    .default('stockfish');
}

export function parsePositive(text: string): number {
  if (!(Number(text) > 0)) throw new InvalidArgumentError('It must be a number above 0.');
  return Number(text);
}
