import { existsSync } from 'node:fs';
import { Command } from 'commander';
import { rebuildBundle } from '../bundle/build';
import { printSummary } from '../bundle/summary';
import { LARGEST_GROUP } from '../groups';
import { admit } from '../lichess/admit';
import { readRatedMates } from '../lichess/puzzles';
import { appendAllOrNone, readPool } from '../pool';
import { bundleOption, poolOption } from './options';

async function importFile(file: string, { pool, bundle }: { pool: string; bundle: string }): Promise<void> {
  const mates = await readRatedMates(file);
  const kept = existsSync(pool) ? readPool(pool) : [];
  const { admitted, refusals } = await admit(mates, kept, LARGEST_GROUP);
  for (const refusal of refusals) console.log(refusal);
  const passedOver = mates.length - admitted.length - refusals.length;
  console.log(
    `Of ${mates.length} mates, ${admitted.length} join the pool, ${refusals.length} were refused and ` +
      `${passedOver} were passed over (imported before, rated outside every group, or their group is full).`,
  );
  if (admitted.length > 0) appendAllOrNone(pool, admitted);
  // An earlier run may have been stopped between the pool and the bundle.
  if ([...kept, ...admitted].some(({ lichess }) => lichess)) printSummary(rebuildBundle(pool, bundle));
}

export const importCommand = new Command('import')
  .description(
    'prove Lichess puzzles, add them to the pool with their ids and ratings, and rebuild the bundle',
  )
  .argument('<file>', 'the official .csv, or a .csv.gz, with PuzzleId, FEN, Moves and Rating')
  .addOption(poolOption())
  .addOption(bundleOption())
  .action(importFile);
