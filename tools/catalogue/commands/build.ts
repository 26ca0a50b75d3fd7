import { Command } from 'commander';
import { rebuildBundle } from '../bundle/build';
import { printSummary } from '../bundle/summary';
import { bundleOption, poolOption } from './options';

export const buildCommand = new Command('build')
  .description('rate the pool, choose the puzzles that ship and write the bundle')
  .addOption(poolOption())
  .addOption(bundleOption())
  .action(({ pool, bundle }: { pool: string; bundle: string }) => printSummary(rebuildBundle(pool, bundle)));
