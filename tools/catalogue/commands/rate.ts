import { Command } from 'commander';
import { loadRater } from '../difficulty/rater';
import { printColumn } from '../lichess/printColumn';

export const rateCommand = new Command('rate')
  .description('print id,difficulty for each row, from its FEN and moves alone')
  .argument('<file>', 'a Lichess-format .csv or .csv.gz with PuzzleId, FEN and Moves')
  .action((file: string) => printColumn(file, loadRater()));
