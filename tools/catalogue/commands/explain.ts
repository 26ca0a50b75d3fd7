import { Command } from 'commander';
import { explainFile } from '../answers/explain';

export const explainCommand = new Command('explain')
  .description('print what the app says of wrong moves: a JSON line each, with defence, verdict and sentence')
  .argument(
    '<file>',
    'a JSON array of {"id", "played"}; played is UCI moves, from the set-up move to a wrong one',
  )
  .action((file: string) => {
    for (const explanation of explainFile(file)) console.log(JSON.stringify(explanation));
  });
