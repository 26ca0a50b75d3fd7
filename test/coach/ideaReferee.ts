import { Chess, type Color, type Move as Played, type Square as Name } from 'chess.js';
import { sample } from 'simple-statistics';
import { loadBundledCatalogue } from '../../src/catalogue/bundled';
import { formatFen } from '../../src/chess/fen';
import type { Fence } from '../../src/chess/ideas/cage';
import type { Variation } from '../../src/chess/ideas/idea';
import { parseLine, type Ply } from '../../src/chess/line';
import { MateSearch } from '../../src/chess/mateSearch';
import { fromOf, toOf } from '../../src/chess/move';
import { MOTIFS } from '../../src/chess/patterns/tags';
import { ROLE_LETTERS } from '../../src/chess/piece';
import type { Position } from '../../src/chess/position';
import { squareName } from '../../src/chess/square';
import { seededRandom } from '../fakes/seeded';

/** A seeded sample of solutions: some of each motif, so that rare ideas turn up, and more of any kind. */
export function sampleLines(ofEachMotif: number, ofAnyKind: number): Ply[][] {
  const { puzzles } = loadBundledCatalogue();
  const random = seededRandom(1);
  const tagged = MOTIFS.flatMap((motif) =>
    sample(
      puzzles.filter(({ tags }) => tags?.includes(motif)),
      ofEachMotif,
      random,
    ),
  );
  return [...tagged, ...sample([...puzzles], ofAnyKind, random)].map(({ fen, moves }) =>
    parseLine(fen, moves),
  );
}

export const nameOf = (square: number) => squareName(square) as Name;
export const originOf = ({ move }: Ply) => nameOf(fromOf(move));
export const landingOf = ({ move }: Ply) => nameOf(toOf(move));
export const gameOf = (position: Position) => new Chess(formatFen(position));
export const waiting = (game: Chess): Color => (game.turn() === 'w' ? 'b' : 'w');
export const kingIn = (game: Chess) => game.findPiece({ type: 'k', color: game.turn() })[0];
export const movesOf = (game: Chess, square?: Name): Played[] => game.moves({ square, verbose: true });
export const reachOf = (game: Chess, square: Name) =>
  movesOf(game, square)
    .map(({ to }) => to)
    .sort();

export function without(position: Position, ...squares: Name[]): Chess {
  const game = gameOf(position);
  for (const square of squares) game.remove(square);
  return game;
}

/** Who would take the king of the side to move on a square. */
export function holdersOf(position: Position, square: Name): Name[] {
  const game = without(position, nameOf(position.kingOf(position.turn)));
  return game.attackers(square, waiting(game));
}

export function expectFence(position: Position, fence: Fence | undefined): void {
  if (!fence) return;
  const game = gameOf(position);
  const expectBesideKing = (square: Name) =>
    expect(game.attackers(square, game.turn())).toContain(kingIn(game));
  if (fence.kind === 'blocked') {
    for (const { role, square } of fence.blockers) {
      expect(game.get(nameOf(square))).toEqual({
        color: game.turn(),
        type: ROLE_LETTERS[role].toLowerCase(),
      });
      expect(holdersOf(position, nameOf(square))).toEqual([]);
      expectBesideKing(nameOf(square));
    }
    return;
  }
  for (const square of (fence.kind === 'covers' ? fence.squares : [fence.ward.square]).map(nameOf)) {
    expect(game.get(square)?.color).toBe(fence.kind === 'covers' ? undefined : waiting(game));
    expect(holdersOf(position, square)).toContain(nameOf(fence.piece.square));
    expectBesideKing(square);
  }
}

/** By chess.js for a mate in 1. Longer ones go to the exact search with no budget, which has its own tests. */
export function expectMate(first: Ply, length: number): void {
  if (length === 1) expect(gameOf(first.after).isCheckmate()).toBe(true);
  else
    expect(new MateSearch({ tableBits: 12 }).forcesMate(first.before.clone(), first.move, length)).toBe(true);
}

export function expectVariation(position: Position, { defence, mate }: Variation): void {
  expect(reachOf(gameOf(position), originOf(defence))).toContain(landingOf(defence));
  expect(formatFen(mate.first.before)).toBe(formatFen(position.after(defence.move)));
  expectMate(mate.first, mate.length);
}
