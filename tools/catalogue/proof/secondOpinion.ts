import { formatFen } from '../../../src/chess/fen';
import { parseLine, solverTurns } from '../../../src/chess/line';
import { formatUci } from '../../../src/chess/uci';
import type { Stockfish } from '../stockfish';
import type { PuzzleLine } from '../puzzleLine';

/** An engine prunes, so a mate that it has not seen may still be there; one that it has seen is. */
export type Opinion = 'confirmed' | 'not seen' | 'contradicted';

/** The longer search is for the moves that the shorter one leaves open. */
const LIMITS = ['nodes 200000', 'nodes 5000000'];

type Engine = Pick<Stockfish, 'analyse'>;

async function opinionOfMove(
  engine: Engine,
  fen: string,
  listed: string,
  movesLeft: number,
): Promise<Opinion> {
  for (const limit of LIMITS) {
    const variations = await engine.analyse(fen, limit);
    const mates = variations.filter(({ unit, score }) => unit === 'mate' && score > 0 && score <= movesLeft);
    if (mates.some(({ move, score }) => score < movesLeft || (movesLeft > 1 && move !== listed))) {
      return 'contradicted';
    }
    if (mates.length > 0) return 'confirmed';
  }
  return 'not seen';
}

/** Confirmed when, at each turn, the engine's two best lines hold the listed mate and no rival as fast. */
export async function secondOpinion(engine: Engine, { fen, moves }: PuzzleLine): Promise<Opinion> {
  const plies = solverTurns(parseLine(fen, moves));
  const opinions: Opinion[] = [];
  for (const [index, { before, move }] of plies.entries()) {
    opinions.push(await opinionOfMove(engine, formatFen(before), formatUci(move), plies.length - index));
  }
  return (['contradicted', 'not seen'] as const).find((opinion) => opinions.includes(opinion)) ?? 'confirmed';
}
