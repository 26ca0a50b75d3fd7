import { distanceBetween } from '../geometry';
import { Color, makePiece, Role } from '../piece';
import { Position } from '../position';
import { fileOf, isLightSquare, rankOf, type Square, SQUARES } from '../square';
import { ENDING_ROLES, type EndingId } from './material';
import { type EndingTables, movesToMate, NEVER } from './table';

export type Chooser = <Item>(items: readonly Item[]) => Item;

export function chooserWith(random: () => number): Chooser {
  return (items) => items[Math.floor(random() * items.length)];
}

const MIDDLE = SQUARES.filter((square) =>
  [fileOf(square), rankOf(square)].every((line) => line > 1 && line < 6),
);

/** Half or more of all placements take this long, so one of the tries all but surely does. */
const FEWEST_MOVES: Readonly<Record<EndingId, number>> = {
  twoRooks: 5,
  queen: 7,
  rook: 12,
  twoBishops: 15,
  bishopAndKnight: 26,
};
const MOST_TRIES = 40;

/** White to move, with Black's king in the middle and nothing near it. */
function scatterPieces(id: EndingId, choose: Chooser): Position {
  const position = new Position();
  const loneKing = choose(MIDDLE);
  position.place(makePiece(Color.Black, Role.King), loneKing);
  for (const role of [Role.King, ...ENDING_ROLES[id]]) {
    const piece = makePiece(Color.White, role);
    const twin = position.board.indexOf(piece);
    const suits = (square: Square): boolean => {
      if (position.board[square] !== 0 || distanceBetween(square, loneKing) < 3) return false;
      if (role === Role.Bishop && twin >= 0 && isLightSquare(twin) === isLightSquare(square)) return false;
      const tried = position.clone();
      tried.place(piece, square);
      return !tried.attacks(square, loneKing);
    };
    position.place(piece, choose(SQUARES.filter(suits)));
  }
  return position;
}

/** A position far enough from the mate to need the whole method. */
export function setUpEnding(tables: EndingTables, id: EndingId, choose: Chooser): Position {
  for (let tries = 1; ; tries++) {
    const position = scatterPieces(id, choose);
    const distance = movesToMate(tables, position);
    if (tries === MOST_TRIES || (distance >= FEWEST_MOVES[id] && distance !== NEVER)) return position;
  }
}
