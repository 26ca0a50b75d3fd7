import { seededRandom } from '../../seededRandom';
import type { CandidatePuzzle } from '../candidate';
import type { Census } from '../census';
import { loadRater } from '../difficulty/rater';
import { flawOf } from '../proof/prove';
import { Demand } from './demand';
import { explore } from './explore';
import { playGame, startPlayer } from './selfPlay';
import type { Stockfish } from '../stockfish';

export interface GameOrder {
  readonly stockfish: string;
  readonly seed: number;
  readonly census: Census;
  readonly goal: number;
}

/** A small part of what `verify` allows, so that whatever is kept passes there with room to spare. */
const PROOF_BUDGET = 2_000_000;
const PROOFS_PER_GAME = 3;

const rate = loadRater();
let player: Stockfish | undefined;

/** Plays one game and returns at most one puzzle from it: the worthiest that can be proved. */
export default async function mineGame({
  stockfish,
  seed,
  census,
  goal,
}: GameOrder): Promise<CandidatePuzzle | undefined> {
  player ??= startPlayer(stockfish);
  const random = seededRandom(seed);
  const finds = explore(await playGame(player, random), new Demand(census, goal), rate, random);
  return finds.slice(0, PROOFS_PER_GAME).find((found) => flawOf(found, PROOF_BUDGET) === undefined);
}
