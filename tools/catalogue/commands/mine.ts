import { Command } from 'commander';
import { LARGEST_GROUP } from '../groups';
import { mine } from '../mining/mine';
import { parsePositive, poolOption, stockfishOption } from './options';

export const mineCommand = new Command('mine')
  .description('find and prove new puzzles on every core; stop it at any time, and it resumes from the pool')
  .option('--goal <puzzles>', 'stop once every group has this many', parsePositive, LARGEST_GROUP)
  .option('--minutes <number>', 'stop after this long at the latest', parsePositive)
  .addOption(poolOption())
  .addOption(stockfishOption())
  .action(mine);
