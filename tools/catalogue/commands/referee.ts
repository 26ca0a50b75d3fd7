import { Command } from 'commander';
import { printFaults, type TrialOptions } from '../answers/trial';
import { parsePositive, stockfishOption } from './options';

export const refereeCommand = new Command('referee')
  .description("judge the coach's replies and verdicts by a deeper Stockfish, on one wrong move a puzzle")
  .option('--puzzles <number>', 'how many puzzles to draw', parsePositive, 2400)
  .option('--seed <number>', 'another seed draws other puzzles and moves', parsePositive, 3)
  .option('--quiet-moves', 'draw quiet moves in place of checks and captures', false)
  .option('--nodes <number>', "Stockfish's nodes for each move", parsePositive, 1_000_000)
  .addOption(stockfishOption())
  .action((options: TrialOptions) => printFaults(options));
