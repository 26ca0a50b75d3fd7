import { resolve } from 'node:path';
import { Option } from 'commander';

const ROOT = resolve(__dirname, '../../..');
const POOL = 'tools/catalogue/data/pool.csv';
const BUNDLE = 'assets/puzzles.json';

export const BUNDLE_PATH = resolve(ROOT, BUNDLE);

export function poolOption(): Option {
  return new Option('--pool <file>', 'the proved puzzles kept so far').default(resolve(ROOT, POOL), POOL);
}

export function bundleOption(): Option {
  return new Option('--bundle <file>', 'the bundle to write').default(BUNDLE_PATH, BUNDLE);
}

export function stockfishOption(): Option {
  return new Option('--stockfish <program>', 'the name or path of Stockfish')
    .env('STOCKFISH')
    .default('stockfish');
}
