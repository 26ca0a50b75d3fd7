import { writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { deflateRawSync } from 'node:zlib';
import { Command } from 'commander';
import { ENDING_IDS, ENDING_ROLES, type EndingId } from '../../../src/chess/endings/material';
import { analyseEnding } from '../endings/retrograde';
import { BUNDLE_PATH } from './options';

function writeTable(id: EndingId): void {
  const table = analyseEnding(ENDING_ROLES[id]);
  const distances = deflateRawSync(table, { level: 9 }).toString('base64');
  const path = join(dirname(BUNDLE_PATH), 'endings', `${id}.json`);
  writeFileSync(path, `${JSON.stringify({ distances }, null, 2)}\n`);
  const longest = table.reduce((most, distance) => Math.max(most, distance));
  console.log(`${id}: the longest mate takes ${longest} moves; ${distances.length} bytes`);
}

export const endingsCommand = new Command('endings')
  .description('work out the tables of the five lone-king endings, and write them to assets/endings')
  .action(() => ENDING_IDS.forEach(writeTable));
