import { Command } from 'commander';
import { tagsOf } from '../../../src/chess/patterns/tagsOf';
import { printColumn } from '../lichess/printColumn';

export const tagCommand = new Command('tag')
  .description('print id,tags for each row: its named mate and motifs, space-separated')
  .argument('<file>', 'a Lichess-format .csv or .csv.gz with PuzzleId, FEN and Moves')
  .action((file: string) => printColumn(file, ({ fen, moves }) => tagsOf(fen, moves).join(' ')));
