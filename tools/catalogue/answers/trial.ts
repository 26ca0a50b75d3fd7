import { availableParallelism } from 'node:os';
import { sample } from 'simple-statistics';
import { storedWrongMove } from '../../../src/catalogue/answers';
import { loadBundledCatalogue } from '../../../src/catalogue/bundled';
import { findReply } from '../../../src/chess/coach/reply';
import { capturedBy } from '../../../src/chess/rules';
import { formatUci } from '../../../src/chess/uci';
import { finish } from '../../../test/coach/deviations';
import { seededRandom } from '../../seededRandom';
import { findStockfish, Stockfish } from '../stockfish';
import { rule } from './referee';
import { type Slip, slipsByTurn } from './slips';

export interface TrialOptions {
  readonly puzzles: number;
  readonly seed: number;
  readonly quietMoves: boolean;
  readonly nodes: number;
  readonly stockfish: string;
}

type Case = Slip & { readonly id: string };

interface Result {
  readonly hasVerdict: boolean;
  readonly faults: readonly Fault[];
}

type Fault = 'stored reply' | 'searched reply' | 'verdict';

function isQuiet({ played }: Slip): boolean {
  return !played.after.isCheck() && capturedBy(played.before, played.move) === 0;
}

function drawCases({ puzzles, seed, quietMoves }: TrialOptions): Case[] {
  const random = seededRandom(seed);
  return sample([...loadBundledCatalogue().puzzles], puzzles, random).flatMap((puzzle) => {
    const slips = slipsByTurn(puzzle)
      .flat()
      .filter((slip) => isQuiet(slip) === quietMoves);
    return sample(slips, 1, random).map((slip) => ({ ...slip, id: puzzle.id }));
  });
}

/** Each case has a Stockfish of its own, so that no result depends on which came before. */
async function tryCase({ id, played, solution }: Case, stockfish: string, nodes: number): Promise<Result> {
  const engine = new Stockfish(stockfish, {});
  const { defence, verdict } = storedWrongMove(id, played, solution) ?? {};
  const searched = finish(findReply(played.after)).ply;
  const ruling = await rule(engine, played.after, nodes);
  const faults: Fault[] = [];
  if (!defence || (await ruling.changesOutcome(defence.move))) faults.push('stored reply');
  if (await ruling.changesOutcome(searched.move)) faults.push('searched reply');
  if (verdict && !ruling.isTrue(verdict)) faults.push('verdict');
  engine.quit();
  return { hasVerdict: verdict !== undefined, faults };
}

function share(count: number, total: number): string {
  return `${count} of ${total} (${((100 * count) / Math.max(total, 1)).toFixed(1)}%)`;
}

/** Judges a sample of wrong moves on every core. Prints each that the coach gets wrong, then the totals. */
export async function printFaults(options: TrialOptions): Promise<void> {
  const stockfish = findStockfish(options.stockfish);
  const waiting = drawCases(options).values();
  const results: Result[] = [];
  const work = async (): Promise<void> => {
    for (const next of waiting) {
      const result = await tryCase(next, stockfish, options.nodes);
      results.push(result);
      if (result.faults.length > 0)
        console.log(`${next.id} ${formatUci(next.played.move)}: ${result.faults.join(', ')}`);
    }
  };
  await Promise.all(Array.from({ length: availableParallelism() }, work));

  const count = (fault: Fault): number => results.filter(({ faults }) => faults.includes(fault)).length;
  const verdicts = results.filter(({ hasVerdict }) => hasVerdict).length;
  console.log(`Stored replies that change the outcome: ${share(count('stored reply'), results.length)}`);
  console.log(`Moves with a verdict: ${share(verdicts, results.length)}`);
  console.log(`False verdicts: ${share(count('verdict'), verdicts)}`);
  console.log(`Searched replies that change the outcome: ${share(count('searched reply'), results.length)}`);
}
