import type { Ply } from '../../../src/chess/line';
import { MateSearch } from '../../../src/chess/mateSearch';
import type { Move } from '../../../src/chess/move';
import { type Color, opposite } from '../../../src/chess/piece';
import type { Position } from '../../../src/chess/position';
import { drawIndex, type Random } from './random';
import { sensibleMove } from './sensibleMoves';

const OPENING_PLIES = 16;
const GAME_PLIES_IN_WALK = 3;
const LONGEST_WALK = 13;

const search = new MateSearch({ tableBits: 0 });

/** A few moves on from a position of a game. The side that begins also ends it, with the set-up move. */
export interface Walk {
  readonly start: Position;
  readonly moves: readonly Move[];
}

/** How many moves are cut from a walk, how many fresh ones take their place, and how often that is tried. */
const EDITS = [
  { cut: 0, fresh: 2, weight: 4 },
  { cut: 1, fresh: 1, weight: 4 },
  { cut: 2, fresh: 2, weight: 2 },
  { cut: 2, fresh: 0, weight: 1 },
] as const;

/** Each stretch of the game after its opening. */
export function walksOf(game: readonly Ply[]): Walk[] {
  const plies = game.slice(OPENING_PLIES);
  return plies.slice(0, 1 - GAME_PLIES_IN_WALK).map(({ before }, index) => ({
    start: before.clone(),
    moves: plies.slice(index, index + GAME_PLIES_IN_WALK).map(({ move }) => move),
  }));
}

/** The walk's moves after one edit, most often near the end; undefined stands for a fresh move. */
function edited({ moves }: Walk, random: Random): (Move | undefined)[] {
  const weights = EDITS.map(({ cut, fresh, weight }) =>
    cut <= moves.length && moves.length - cut + fresh <= LONGEST_WALK ? weight : 0,
  );
  const { cut, fresh } = EDITS[drawIndex(random, weights)];
  const place = moves.length - cut - Math.floor(random() ** 2 * (moves.length - cut + 1));
  return [...moves.slice(0, place), ...Array<undefined>(fresh), ...moves.slice(place + cut)];
}

function rewind(position: Position): void {
  while (position.ply > 0) position.undo();
}

/** A walk much like this one, in which every move is sensible and nobody overlooks a mate in 1. */
export function varied(walk: Walk, random: Random): Walk | undefined {
  const { start } = walk;
  const attacker: Color = opposite(start.turn);
  const wishes = edited(walk, random);
  const moves: Move[] = [];
  let hasLeftWalk = false;
  for (const wish of wishes) {
    hasLeftWalk ||= wish === undefined || wish !== walk.moves[moves.length];
    if (search.canMate(start, 1)) break;
    const move = hasLeftWalk ? sensibleMove(start, attacker, random, wish) : wish;
    if (move === undefined) break;
    start.play(move);
    moves.push(move);
  }
  rewind(start);
  return moves.length === wishes.length ? { start, moves } : undefined;
}

/** Lends `look` the position after these moves of a walk. */
export function atEndOf<Result>({ start, moves }: Walk, look: (position: Position) => Result): Result {
  for (const move of moves) start.play(move);
  const result = look(start);
  rewind(start);
  return result;
}
