import { accessSync, constants } from 'node:fs';
import { dirname } from 'node:path';
import { Command, Option } from 'commander';
import { accuracyOn, splitMates } from '../difficulty/evaluation';
import { MODEL_PATH, writeModel } from '../difficulty/model';
import { loadRater } from '../difficulty/rater';
import { trainModel } from '../difficulty/train';
import { findXgboost } from '../difficulty/xgboost';
import { readRatedMates } from '../lichess/puzzles';

const FEWEST_MATES = 1000;

interface TrainOptions {
  readonly model: string;
  readonly xgboost: string;
  readonly tune?: boolean;
}

async function train(file: string, { model: modelPath, xgboost, tune = false }: TrainOptions): Promise<void> {
  const trainer = findXgboost(xgboost);
  accessSync(dirname(modelPath), constants.W_OK);
  const mates = await readRatedMates(file);
  const distinct = new Set(mates.map(({ id }) => id)).size;
  if (distinct < FEWEST_MATES)
    throw new Error(`Training needs ${FEWEST_MATES} mates or more, and ${file} has ${distinct}`);
  const { training, heldOut } = splitMates(mates, tune);
  const model = await trainModel(training, trainer, console.error);
  if (!tune) writeModel(modelPath, model);
  console.log(
    tune ? 'On the tuning tenth (no model was written):' : `Wrote ${modelPath}. On the test tenth:`,
  );
  console.table(accuracyOn(heldOut, loadRater(model)));
}

export const trainCommand = new Command('train')
  .description('train the difficulty model with XGBoost and print its error on held-out rows')
  .argument('<file>', 'a Lichess-format .csv or .csv.gz with PuzzleId, FEN, Moves and Rating')
  .addOption(new Option('--model <file>', 'the model to write').default(MODEL_PATH, 'the committed one'))
  .addOption(
    new Option('--xgboost <program>', 'the name or path of XGBoost').env('XGBOOST').default('xgboost'),
  )
  .addOption(
    new Option(
      '--tune',
      'measure on the tuning tenth, leave the test tenth unseen and write nothing',
    ).conflicts('model'),
  )
  .action(train);
