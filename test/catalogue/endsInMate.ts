import { Chess } from 'chess.js';

/** By chess.js, which shares no code with ours. */
export function endsInMate({ fen, moves }: { fen: string; moves: readonly string[] }): boolean {
  const chess = new Chess(fen);
  for (const move of moves) chess.move({ from: move.slice(0, 2), to: move.slice(2, 4), promotion: move[4] });
  return chess.isCheckmate();
}
