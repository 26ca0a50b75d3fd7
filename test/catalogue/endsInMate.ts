import { Chess } from 'chessops/chess';
import { parseFen } from 'chessops/fen';
import { parseUci } from 'chessops/util';

/** By chessops, which shares no code with ours and is quick enough for the whole catalogue. */
export function endsInMate({ fen, moves }: { fen: string; moves: readonly string[] }): boolean {
  const chess = Chess.fromSetup(parseFen(fen).unwrap()).unwrap();
  for (const move of moves.map(parseUci)) {
    if (!move || !chess.isLegal(move)) return false;
    chess.play(move);
  }
  return chess.isCheckmate();
}
