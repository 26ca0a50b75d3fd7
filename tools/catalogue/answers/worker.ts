import { makePly, parseLine } from '../../../src/chess/line';
import { legalMoves } from '../../../src/chess/rules';
import { hasLegalMove } from '../../../src/chess/moveGeneration';
import { formatUci } from '../../../src/chess/uci';
import { Stockfish } from '../mining/stockfish';
import type { PuzzleLine } from '../puzzleLine';
import { serve } from '../workers';
import { Defender } from './defender';
import type { Findings } from './workFile';

export interface AnswerOrder extends PuzzleLine {
  readonly stockfish: string;
}

let defender: Defender | undefined;

serve(async ({ stockfish, fen, moves }: AnswerOrder): Promise<Findings> => {
  defender ??= new Defender(new Stockfish(stockfish, { Hash: 2 }));
  const line = parseLine(fen, moves);
  const turns: Findings = [];
  for (let index = 1; index < line.length; index += 2) {
    const solution = line.slice(index);
    const turn: Findings[number] = {};
    for (const move of legalMoves(solution[0].before)) {
      const played = makePly(solution[0].before, move);
      if (move === solution[0].move || !hasLegalMove(played.after)) continue;
      const { reply, score } = await defender.answer(played, solution);
      turn[formatUci(move)] = [formatUci(reply), score];
    }
    turns.push(turn);
  }
  return turns;
});
