import { Command, InvalidArgumentError } from 'commander';
import { LARGEST_GROUP } from '../groups';
import { mine } from '../mining/mine';
import { poolOption, stockfishOption } from './options';

function parsePositive(text: string): number {
  if (!(Number(text) > 0)) throw new InvalidArgumentError('It must be a number above 0.');
  return Number(text);
}

export const mineCommand = new Command('mine')
  .description('find and prove new puzzles on every core; stop it at any time, and it resumes from the pool')
  .option('--goal <puzzles>', 'stop once every group has this many', parsePositive, LARGEST_GROUP)
  .option('--minutes <number>', 'stop after this long at the latest', parsePositive)
  .addOption(poolOption())
  .addOption(stockfishOption())
  .action(mine);
