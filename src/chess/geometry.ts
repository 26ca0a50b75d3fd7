import { Color, makePiece, Role } from './piece';
import { fileOf, NO_SQUARE, rankOf, type Square, squareAt, SQUARES } from './square';

type Offset = readonly [files: number, ranks: number];

// prettier-ignore
const LINE_OFFSETS: readonly Offset[] = [[0, 1], [1, 0], [0, -1], [-1, 0], [1, 1], [1, -1], [-1, -1], [-1, 1]];
// prettier-ignore
const KNIGHT_OFFSETS: readonly Offset[] = [[1, 2], [2, 1], [2, -1], [1, -2], [-1, -2], [-2, -1], [-2, 1], [-1, 2]];

function shifted(square: Square, [files, ranks]: Offset): Square {
  return squareAt(fileOf(square) + files, rankOf(square) + ranks);
}

function neighbours(offsets: readonly Offset[]): Square[][] {
  return SQUARES.map((from) =>
    offsets.map((offset) => shifted(from, offset)).filter((to) => to !== NO_SQUARE),
  );
}

function eitherColor(role: Role): number {
  return (1 << makePiece(Color.White, role)) | (1 << makePiece(Color.Black, role));
}

function piecesReaching([files, ranks]: Offset, distance: number): number {
  const diagonal = files !== 0 && ranks !== 0;
  const sliders = eitherColor(Role.Queen) | eitherColor(diagonal ? Role.Bishop : Role.Rook);
  if (distance > 1) return sliders;
  const pawn = diagonal ? 1 << makePiece(ranks > 0 ? Color.White : Color.Black, Role.Pawn) : 0;
  return sliders | eitherColor(Role.King) | pawn;
}

const KING_STEPS = neighbours(LINE_OFFSETS);
const KNIGHT_JUMPS = neighbours(KNIGHT_OFFSETS);
const NEXT = new Int8Array(8 * 64);
const STEP = new Int8Array(64 * 64);
const REACHED_BY = new Uint16Array(64 * 64);

for (const from of SQUARES) {
  for (const to of KNIGHT_JUMPS[from]) REACHED_BY[(from << 6) | to] = eitherColor(Role.Knight);
  LINE_OFFSETS.forEach((offset, direction) => {
    NEXT[(direction << 6) | from] = shifted(from, offset);
    for (
      let to = shifted(from, offset), distance = 1;
      to !== NO_SQUARE;
      to = shifted(to, offset), distance++
    ) {
      STEP[(from << 6) | to] = (to - from) / distance;
      REACHED_BY[(from << 6) | to] = piecesReaching(offset, distance);
    }
  });
}

/**
 * Hot code destructures these once at the top of its file: bundlers turn each use of an imported name
 * into a getter call, which an interpreter pays for every time.
 */
export const Geometry = {
  KING_STEPS,
  KNIGHT_JUMPS,
  /** `[direction << 6 | square]`: the next square or -1. Directions 0 to 3 are straight, 4 to 7 diagonal. */
  NEXT,
  /** `[from << 6 | to]`: what to add to `from` to walk towards `to`, or 0 when they share no line. */
  STEP,
  /** `[from << 6 | to]`: has bit `1 << piece` for each piece that attacks `to` from `from` on an empty board. */
  REACHED_BY,
} as const;

/** In king moves. */
export function distanceBetween(first: Square, second: Square): number {
  return Math.max(Math.abs(fileOf(first) - fileOf(second)), Math.abs(rankOf(first) - rankOf(second)));
}

/** Empty for neighbours and for squares that share no line. */
export function squaresBetween(from: Square, to: Square): Square[] {
  const step = STEP[(from << 6) | to];
  const between: Square[] = [];
  for (let square = from + step; step !== 0 && square !== to; square += step) between.push(square);
  return between;
}
