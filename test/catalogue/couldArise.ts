import { Chess, isImpossibleCheck, isStandardMaterial } from 'chessops/chess';
import { parseFen } from 'chessops/fen';
import { COLORS, opposite, pawnAttacks, squareFile, squareRank, SquareSet } from 'chessops';

/** The fewest captures that bring these pawns, each from a file of its own, to where they stand. */
function capturesBehind([pawn, ...others]: { file: number; steps: number }[], taken: number[] = []): number {
  if (!pawn) return 0;
  const homes = [0, 1, 2, 3, 4, 5, 6, 7].filter(
    (file) => !taken.includes(file) && Math.abs(file - pawn.file) <= Math.min(pawn.steps, 3),
  );
  return Math.min(
    ...homes.map((file) => Math.abs(file - pawn.file) + capturesBehind(others, [...taken, file])),
  );
}

/** False for what no game reaches: an impossible check, a bishop walled in away from home, too many pawn captures. */
export function couldArise(fen: string): boolean {
  const position = Chess.fromSetup(parseFen(fen).unwrap()).unwrap();
  const { board } = position;
  const sidesArePossible = COLORS.every((color) => {
    const pawns = board.pieces(color, 'pawn');
    const isWalledIn = (bishop: number) =>
      ![2, 5].includes(squareFile(bishop)) && pawns.supersetOf(pawnAttacks(color, bishop));
    const journeys = [...pawns].map((square) => ({
      file: squareFile(square),
      steps: color === 'white' ? squareRank(square) - 1 : 6 - squareRank(square),
    }));
    return (
      ![...board.pieces(color, 'bishop').intersect(SquareSet.backrank(color))].some(isWalledIn) &&
      capturesBehind(journeys) <= 16 - board[opposite(color)].size()
    );
  });
  return sidesArePossible && isStandardMaterial(position) && !isImpossibleCheck(position);
}
