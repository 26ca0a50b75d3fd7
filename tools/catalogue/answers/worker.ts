import { formatUci } from '../../../src/chess/uci';
import { Stockfish } from '../stockfish';
import type { PuzzleLine } from '../puzzleLine';
import { Defender } from './defender';
import { slipsByTurn } from './slips';
import type { Findings } from './workFile';

export interface AnswerOrder extends PuzzleLine {
  readonly stockfish: string;
}

let defender: Defender | undefined;

export default async function answerPuzzle({ stockfish, fen, moves }: AnswerOrder): Promise<Findings> {
  defender ??= new Defender(new Stockfish(stockfish, { Hash: 2 }));
  const turns: Findings = [];
  for (const slips of slipsByTurn({ fen, moves })) {
    const turn: Findings[number] = {};
    for (const { played, solution } of slips) {
      const { reply, score } = await defender.answer(played, solution);
      turn[formatUci(played.move)] = [formatUci(reply), score];
    }
    turns.push(turn);
  }
  return turns;
}
