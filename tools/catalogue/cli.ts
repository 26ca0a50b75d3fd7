import { Command } from 'commander';
import { answerCommand } from './commands/answer';
import { buildCommand } from './commands/build';
import { compareCommand } from './commands/compare';
import { distanceCommand } from './commands/distance';
import { endingsCommand } from './commands/endings';
import { exercisesCommand } from './commands/exercises';
import { explainCommand } from './commands/explain';
import { ideasCommand } from './commands/ideas';
import { importCommand } from './commands/import';
import { mineCommand } from './commands/mine';
import { namesCommand } from './commands/names';
import { rateCommand } from './commands/rate';
import { refereeCommand } from './commands/referee';
import { retagCommand } from './commands/retag';
import { tagCommand } from './commands/tag';
import { trainCommand } from './commands/train';
import { verifyCommand } from './commands/verify';
import { messageOf } from './errors';

const program = new Command('catalogue').description("Mines, proves, rates and bundles Remate's puzzles.");
const verbs = [
  mineCommand,
  buildCommand,
  exercisesCommand,
  verifyCommand,
  compareCommand,
  answerCommand,
  explainCommand,
  refereeCommand,
  trainCommand,
  rateCommand,
  tagCommand,
  retagCommand,
  namesCommand,
  ideasCommand,
  importCommand,
  endingsCommand,
  distanceCommand,
];
for (const verb of verbs) program.addCommand(verb);

process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  // A reader such as `head` has had enough. The verb still runs to its end, so the exit code stays true.
  if (error.code !== 'EPIPE') throw error;
});

program.parseAsync().catch((error: unknown) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
