import { Command } from 'commander';
import { answerAll, type AnsweringOptions } from '../answers/answerAll';
import { bundledProblems } from '../answers/problems';
import { fileOption, stockfishOption } from './options';

export const answerCommand = new Command('answer')
  .description(
    'store the best defence to every wrong move, on every core; stop it at any time, and it resumes',
  )
  .addOption(fileOption('--answers', 'the answers to bring up to date', 'assets/answers.json'))
  .addOption(fileOption('--work', "Stockfish's findings so far", 'build/answers.jsonl'))
  .addOption(stockfishOption())
  .action((options: AnsweringOptions) => answerAll(bundledProblems(), options));
