import { Command } from 'commander';
import { sample } from 'simple-statistics';
import { storedWrongMove } from '../../../src/catalogue/answers';
import { loadBundledCatalogue } from '../../../src/catalogue/bundled';
import { findReply } from '../../../src/chess/coach/reply';
import { capturedBy } from '../../../src/chess/rules';
import { formatUci } from '../../../src/chess/uci';
import { finish } from '../../../test/coach/deviations';
import { seededRandom } from '../../seededRandom';
import { rule } from '../answers/referee';
import { slipsByTurn } from '../answers/slips';
import { findStockfish, Stockfish } from '../mining/stockfish';
import { parsePositive, stockfishOption } from './options';

const SEED = 2;

interface RefereeOptions {
  readonly puzzles: number;
  readonly nodes: number;
  readonly stockfish: string;
}

function share(cases: readonly boolean[]): string {
  const count = cases.filter(Boolean).length;
  return `${count} of ${cases.length} (${((100 * count) / cases.length).toFixed(1)}%)`;
}

async function referee({ puzzles, nodes, stockfish }: RefereeOptions): Promise<void> {
  const engine = new Stockfish(findStockfish(stockfish), {});
  const random = seededRandom(SEED);
  const [stored, searched, costly, given, untrue]: boolean[][] = [[], [], [], [], []];
  for (const puzzle of sample([...loadBundledCatalogue().puzzles], puzzles, random)) {
    const tempting = slipsByTurn(puzzle)
      .flat()
      .filter(({ played }) => played.after.isCheck() || capturedBy(played.before, played.move) !== 0);
    for (const { played, solution } of sample(tempting, 1, random)) {
      const note = (cases: boolean[], fault: string, isFault: boolean): void => {
        cases.push(isFault);
        if (isFault) console.log(`${puzzle.id} ${formatUci(played.move)}: ${fault}`);
      };
      const { defence, verdict } = storedWrongMove(puzzle.id, played, solution) ?? {};
      const { ply } = finish(findReply(played.after));
      const ruling = await rule(engine, played.after, nodes);
      note(stored, 'stored reply', !defence || (await ruling.changesOutcome(defence.move)));
      const isWorse = await ruling.changesOutcome(ply.move);
      note(searched, 'searched reply', isWorse);
      costly.push(isWorse && !ruling.isHopeless);
      given.push(verdict !== undefined);
      if (verdict) note(untrue, `verdict "${verdict}"`, !ruling.isTrue(verdict));
    }
  }
  engine.quit();
  console.log(`Stored replies that change the outcome: ${share(stored)}`);
  console.log(`Moves with a verdict: ${share(given)}`);
  console.log(`False verdicts: ${share(untrue)}`);
  console.log(`Replies of the app's own search that change the outcome: ${share(searched)}`);
  console.log(`The same, leaving out lost games that become mates: ${share(costly)}`);
}

export const refereeCommand = new Command('referee')
  .description(
    "judge the coach's replies and verdicts by a deeper Stockfish, on a wrong check or capture a puzzle",
  )
  .option('--puzzles <number>', 'how many puzzles to draw', parsePositive, 600)
  .option('--nodes <number>', "Stockfish's nodes for each move", parsePositive, 1_000_000)
  .addOption(stockfishOption())
  .action(referee);
