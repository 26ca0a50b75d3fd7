import { realpathSync } from 'node:fs';
import { Command } from 'commander';
import { readRecords } from '../bundle/file';
import { mislabelling, shapeFaults } from '../bundle/shape';
import { flawsOf } from '../proof/proveAll';
import { BUNDLE_PATH } from './options';

async function verify(path = BUNDLE_PATH): Promise<void> {
  const { records, faults } = readRecords(path);
  const isBundle = realpathSync(path) === realpathSync(BUNDLE_PATH);
  const flaws = await flawsOf(records.map(({ puzzle }) => puzzle));
  records.forEach(({ puzzle, line }, index) => {
    const flaw = flaws[index] ?? mislabelling(puzzle);
    if (flaw) faults.push(`${puzzle.id} (line ${line}): ${flaw}`);
  });
  if (isBundle && faults.length === 0) faults.push(...shapeFaults(records.map(({ puzzle }) => puzzle)));

  for (const fault of faults) console.log(fault);
  if (faults.length > 0) throw new Error(`Faults found: ${faults.length}.`);
  console.log(
    `Puzzles proved and fair: ${records.length}.${isBundle ? ' The bundle has the right shape.' : ''}`,
  );
}

export const verifyCommand = new Command('verify')
  .description('prove every puzzle, and name each bad one with the reason')
  .argument('[file]', 'a JSON array of puzzles (default: the bundle, whose shape is checked too)')
  .action((path?: string) => verify(path));
