import { Command } from 'commander';
import { mean } from 'simple-statistics';
import { agreementWith } from '../lichess/agreement';

const HELD_OUT_EVERY = 3;

async function printAgreement(file: string, { heldOut }: { heldOut?: boolean }): Promise<void> {
  const rows = await agreementWith(file, heldOut ? HELD_OUT_EVERY : 1);
  if (rows.length === 0) throw new Error(`${file}: no row has a named mate among its Themes`);
  console.table(
    Object.fromEntries(
      rows.map(({ name, f1, ...counts }) => [name, { ...counts, F1: Number(f1.toFixed(3)) }]),
    ),
  );
  console.log(`Mean F1 of the ${rows.length} names: ${mean(rows.map(({ f1 }) => f1)).toFixed(3)}`);
}

export const namesCommand = new Command('names')
  .description("print how well our named mates agree with a Lichess file's themes")
  .argument('<file>', 'a Lichess-format .csv or .csv.gz with PuzzleId, FEN, Moves and Themes')
  .option('--held-out', 'count only every third row, which is kept out of tuning')
  .action(printAgreement);
