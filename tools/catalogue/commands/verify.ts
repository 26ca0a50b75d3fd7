import { existsSync, realpathSync } from 'node:fs';
import { Command } from 'commander';
import { loadBundledCatalogue } from '../../../src/catalogue/bundled';
import { type PuzzleRecord, readRecords } from '../bundle/file';
import { mislabelling, shapeFaults } from '../bundle/shape';
import { exerciseFaults } from '../exercises/shape';
import { flawsOf } from '../proof/proveAll';
import { BUNDLE_PATH, EXERCISES_PATH } from './options';

/** The files that ship have a shape to keep, beyond each record's proof. */
const SHAPE_CHECKS = [
  { file: BUNDLE_PATH, faultsOf: shapeFaults },
  {
    file: EXERCISES_PATH,
    faultsOf: (exercises: readonly PuzzleRecord[]): string[] =>
      exerciseFaults(exercises, loadBundledCatalogue().puzzles),
  },
];

async function verify(path: string = BUNDLE_PATH): Promise<void> {
  const { records, faults } = readRecords(path);
  const puzzles = records.map(({ puzzle }) => puzzle);
  const shape = SHAPE_CHECKS.find(
    ({ file }) => existsSync(file) && realpathSync(file) === realpathSync(path),
  );
  const flaws = await flawsOf(puzzles);
  records.forEach(({ puzzle, line }, index) => {
    const flaw = flaws[index] ?? mislabelling(puzzle);
    if (flaw) faults.push(`${puzzle.id} (line ${line}): ${flaw}`);
  });
  if (shape && faults.length === 0) faults.push(...shape.faultsOf(puzzles));

  for (const fault of faults) console.log(fault);
  if (faults.length > 0) throw new Error(`Faults found: ${faults.length}.`);
  console.log(`Puzzles proved and fair: ${records.length}.${shape ? ' The file has the right shape.' : ''}`);
}

export const verifyCommand = new Command('verify')
  .description('prove every puzzle, and name each bad one with the reason')
  .argument(
    '[file]',
    'a JSON array of puzzles (default: the bundle); the shape of a shipped file is checked too',
  )
  .action(verify);
