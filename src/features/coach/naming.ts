import type { TFunction } from 'i18next';
import { Geometry } from '../../chess/geometry';
import { type Color, COLOR_NAMES, colorOf, Role, ROLE_NAMES, roleOf } from '../../chess/piece';
import type { Position } from '../../chess/position';
import { FILE_LETTERS, fileOf, rankOf, type Square, squareName, SQUARES } from '../../chess/square';
import type en from './locales/naming/en.json';

/** One value of a sentence, which picks its forms: "{{piece.the}} está clavad{{piece.o}}". */
export interface PieceWords {
  /** The whole name: "the rook", "tu torre de e1". */
  readonly the: string;
  readonly noun: string;
  readonly plural: string;
  /** As an object: "her", "lo". */
  readonly it: string;
  /** The ending of a Spanish adjective. */
  readonly o: string;
}

type Style = keyof typeof en.styles;

export function pieceWords(
  t: TFunction<'coach'>,
  role: Role,
  style: Style = 'plain',
  square = 0,
): PieceWords {
  const grammar = t(`naming.roles.${ROLE_NAMES[role]}`, { returnObjects: true });
  return { ...grammar, the: t(`naming.styles.${style}`, { role: grammar, square: squareName(square) }) };
}

/** The shortest name that tells a piece from all others on the board, for the player of one colour. */
export function pieceWordsOn(
  t: TFunction<'coach'>,
  { board }: Position,
  square: Square,
  player: Color,
): PieceWords {
  const piece = board[square];
  const role = roleOf(piece);
  const hasTwin = board.indexOf(piece) !== board.lastIndexOf(piece);
  if (colorOf(piece) === player) return pieceWords(t, role, hasTwin ? 'yoursPlaced' : 'yours', square);
  if (hasTwin) return pieceWords(t, role, 'placed', square);
  const hasRival = role !== Role.King && board.some((other) => other !== piece && roleOf(other) === role);
  return pieceWords(t, role, hasRival ? COLOR_NAMES[colorOf(piece)] : 'plain');
}

export function listOf(t: TFunction<'coach'>, items: readonly string[]): string {
  const last = items[items.length - 1];
  return items.length === 1 ? last : t('naming.list', { most: items.slice(0, -1).join(', '), last });
}

export function squareList(t: TFunction<'coach'>, squares: readonly Square[]): string {
  return listOf(t, squares.map(squareName).sort());
}

/** The file, rank or diagonal through two squares. A diagonal goes by its ends, as players say it. */
export function lineName(t: TFunction<'coach'>, from: Square, to: Square): string {
  if (fileOf(from) === fileOf(to)) return t('naming.file', { letter: FILE_LETTERS[fileOf(from)] });
  if (rankOf(from) === rankOf(to))
    return t(`naming.ranks.${String(rankOf(from) + 1) as keyof typeof en.ranks}`);
  const slope = (square: Square): number => Math.abs(Geometry.STEP[(from << 6) | square]);
  const names = SQUARES.filter((square) => square === from || slope(square) === slope(to))
    .map(squareName)
    .sort();
  return t('naming.diagonal', { from: names[0], to: names[names.length - 1] });
}
