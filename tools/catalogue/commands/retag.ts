import { basename } from 'node:path';
import { Command } from 'commander';
import { retag } from '../bundle/retag';
import { BUNDLE_PATH, EXERCISES_PATH } from './options';

export const retagCommand = new Command('retag')
  .description('rewrite only the tags of what ships, after a change to the patterns')
  .action(() => {
    for (const path of [BUNDLE_PATH, EXERCISES_PATH])
      console.log(`${basename(path)}: ${retag(path)} records changed`);
  });
