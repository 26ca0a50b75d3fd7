import { MoveFlag } from './move';
import {
  Color,
  COLOR_NAMES,
  colorOf,
  makePiece,
  opposite,
  type Piece,
  Role,
  ROLE_LETTERS,
  roleOf,
} from './piece';
import { CASTLING_RIGHTS, Position } from './position';
import { legalMoves } from './rules';
import { NO_SQUARE, parseSquare, rankOf, squareName } from './square';

export const INITIAL_FEN = 'rnbqkbnr/pppppppp/8/8/8/8/PPPPPPPP/RNBQKBNR w KQkq - 0 1';

/** Indexed by piece. */
const PIECE_LETTERS = `${ROLE_LETTERS} ${ROLE_LETTERS.toLowerCase()}`;

function refuse(cause: string): never {
  throw new Error(`Bad FEN: ${cause}`);
}

function parseRank(text: string, rank: number): Piece[] {
  const pieces: Piece[] = [];
  for (const letter of text) {
    if (letter >= '1' && letter <= '8') for (let gap = Number(letter); gap > 0; gap--) pieces.push(0);
    else if (PIECE_LETTERS.includes(letter)) pieces.push(PIECE_LETTERS.indexOf(letter));
    else refuse(`"${letter}" is not a piece`);
  }
  if (pieces.length !== 8) refuse(`rank ${rank + 1} has ${pieces.length} squares, not 8`);
  if (rank % 7 === 0 && /p/i.test(text)) refuse(`a pawn stands on rank ${rank + 1}`);
  return pieces;
}

function placePieces(position: Position, placement: string): void {
  const ranks = placement.split('/').reverse();
  if (ranks.length !== 8) refuse(`it has ${ranks.length} ranks, not 8`);
  const pieces = ([] as Piece[]).concat(...ranks.map(parseRank));
  COLOR_NAMES.forEach((name, color) => {
    const side = pieces.filter((piece) => piece !== 0 && colorOf(piece) === color);
    const kings = side.filter((piece) => roleOf(piece) === Role.King).length;
    if (kings !== 1) refuse(`${name} has ${kings} kings`);
    if (side.length > 16) refuse(`${name} has more than 16 pieces`);
  });
  pieces.forEach((piece, square) => piece !== 0 && position.place(piece, square));
}

function grantCastling(position: Position, letters: string): void {
  for (const letter of letters) {
    const index = CASTLING_RIGHTS.findIndex((right) => right.letter === letter);
    if (index < 0) refuse(`"${letter}" is not a castling right`);
    const { color, king, rook } = CASTLING_RIGHTS[index];
    if (position.kingOf(color) !== king || position.board[rook] !== makePiece(color, Role.Rook)) {
      refuse(
        `castling right "${letter}" needs a king on ${squareName(king)} and a rook on ${squareName(rook)}`,
      );
    }
    position.castling |= 1 << index;
  }
}

function grantEnPassant(position: Position, name: string): void {
  const { board, turn } = position;
  const square = parseSquare(name);
  const forward = turn === Color.White ? 8 : -8;
  if (
    rankOf(square) !== (turn === Color.White ? 5 : 2) ||
    board[square - forward] !== makePiece(opposite(turn), Role.Pawn) ||
    board[square] !== 0 ||
    board[square + forward] !== 0
  ) {
    refuse(`no pawn has just crossed the en passant square "${name}"`);
  }
  position.enPassant = square;
}

function parseCounter(text: string): number {
  return /^\d{1,6}$/.test(text) ? Number(text) : refuse(`"${text}" is not a move counter`);
}

/** The two move counters may be left out. Throws an error that names the cause. */
export function parseFen(fen: string): Position {
  const fields = fen.trim().split(/\s+/);
  if (fields.length < 4 || fields.length > 6) refuse(`it needs 4 to 6 fields and has ${fields.length}`);
  const [placement, turn, castling, enPassant, halfmoves = '0', fullmoves = '1'] = fields;
  const position = new Position();
  placePieces(position, placement);
  if (turn !== 'w' && turn !== 'b') refuse(`the side to move is "${turn}", not w or b`);
  position.turn = turn === 'w' ? Color.White : Color.Black;
  if (position.isAttacked(position.kingOf(opposite(position.turn)), position.turn)) {
    refuse('the side that has just moved is in check');
  }
  if (castling !== '-') grantCastling(position, castling);
  if (enPassant !== '-') grantEnPassant(position, enPassant);
  position.halfmoves = parseCounter(halfmoves);
  position.fullmoves = parseCounter(fullmoves);
  return position;
}

function formatPlacement({ board }: Position): string {
  const ranks = [7, 6, 5, 4, 3, 2, 1, 0].map((rank) =>
    board.subarray(rank * 8, rank * 8 + 8).reduce((text, piece) => text + PIECE_LETTERS[piece], ''),
  );
  return ranks.join('/').replace(/ +/g, (gap) => String(gap.length));
}

/** Names the en passant square only when the capture is legal, so that equal positions read the same. */
export function formatFen(position: Position): string {
  const rights = CASTLING_RIGHTS.filter((_, index) => position.castling & (1 << index));
  const canTakeEnPassant =
    position.enPassant !== NO_SQUARE && legalMoves(position).some((move) => move & MoveFlag.EnPassant);
  return [
    formatPlacement(position),
    position.turn === Color.White ? 'w' : 'b',
    rights.map(({ letter }) => letter).join('') || '-',
    canTakeEnPassant ? squareName(position.enPassant) : '-',
    position.halfmoves,
    position.fullmoves,
  ].join(' ');
}
