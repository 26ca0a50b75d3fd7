import { Command } from 'commander';
import { sample } from 'simple-statistics';
import { loadBundledCatalogue } from '../../../src/catalogue/bundled';
import { seededRandom } from '../../seededRandom';
import { GROUPS } from '../groups';
import { findStockfish, Stockfish } from '../stockfish';
import { type Opinion, secondOpinion } from '../proof/secondOpinion';
import { stockfishOption } from './options';

const PUZZLES_PER_GROUP = 30;
const SEED = 1;

async function compare({ stockfish }: { stockfish: string }): Promise<void> {
  const engine = new Stockfish(findStockfish(stockfish), { MultiPV: 2 });
  const catalogue = loadBundledCatalogue();
  const random = seededRandom(SEED);
  const tally: Record<Opinion, number> = { confirmed: 0, 'not seen': 0, contradicted: 0 };
  for (const { level, theme } of GROUPS) {
    for (const puzzle of sample([...catalogue.group(level, theme)], PUZZLES_PER_GROUP, random)) {
      const opinion = await secondOpinion(engine, puzzle);
      if (opinion !== 'confirmed') console.log(`${puzzle.id}: ${opinion}`);
      tally[opinion]++;
    }
  }
  engine.quit();
  console.table(tally);
  if (tally.contradicted > 0) throw new Error('Stockfish contradicts the proof.');
}

export const compareCommand = new Command('compare')
  .description(`ask Stockfish for a second opinion on ${PUZZLES_PER_GROUP} puzzles of each group`)
  .addOption(stockfishOption())
  .action(compare);
