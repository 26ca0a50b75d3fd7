import { Command } from 'commander';
import { distancesIn } from '../endings/distances';

export const distanceCommand = new Command('distance')
  .description('print the moves to mate a lone king, or "draw", for each position')
  .argument('<file>', 'one FEN a line, with the stronger side to move')
  .action((file: string) => distancesIn(file).forEach((distance) => console.log(distance)));
