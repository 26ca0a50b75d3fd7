import { KING_TRIANGLE, mirrorFor, NEVER } from '../../../src/chess/endings/table';
import { Geometry } from '../../../src/chess/geometry';
import { Role } from '../../../src/chess/piece';
import { type Square, SQUARES } from '../../../src/chess/square';

const { KING_STEPS, REACHED_BY, STEP } = Geometry;

/** Six bits a man, from the highest: the stronger king, the lone king, then the pieces. */
type PackedMen = number;

const KING = 0;
const LONE_KING = 1;

/** Works back from every checkmate, a move at a time, with the stronger king kept in a1's quarter. */
class Analysis {
  /** With the stronger side to move; 0 until a mate is found. */
  readonly distances: Uint8Array;
  private readonly roles: readonly Role[];
  private readonly attackers: readonly number[];
  /** By man and square: where it could go on an empty board. */
  private readonly ranges: readonly Square[][][];
  /** By man: the distances once the lone king has taken it. */
  private readonly afterLosing: readonly (Uint8Array | undefined)[];
  /** Placements with the lone king to move, by how many more moves the mate takes. */
  private readonly lost: PackedMen[][] = [];

  constructor(pieces: readonly Role[]) {
    this.roles = [Role.King, Role.King, ...pieces];
    this.attackers = [...this.roles.keys()].filter((man) => man !== LONE_KING);
    this.ranges = this.roles.map((role) =>
      SQUARES.map((from) => SQUARES.filter((to) => REACHED_BY[(from << 6) | to] & (1 << role))),
    );
    this.distances = new Uint8Array(64 ** this.roles.length);
    this.afterLosing = this.roles.map((role, man) =>
      role === Role.King ? undefined : new Analysis(pieces.filter((_, nth) => nth + 2 !== man)).distances,
    );
    for (let placement = 0; placement < this.distances.length; placement++) {
      if (mirrorFor(this.squareOf(placement, KING)) === 0 && this.isPossible(placement))
        this.fileIfLost(placement);
    }
    for (let moves = 0; moves < this.lost.length; moves++) {
      for (const placement of this.lost[moves] ?? []) this.retractAttacks(placement, moves + 1);
    }
  }

  private shiftOf(man: number): number {
    return 6 * (this.roles.length - 1 - man);
  }

  private squareOf(placement: PackedMen, man: number): Square {
    return (placement >> this.shiftOf(man)) & 63;
  }

  private moved(placement: PackedMen, man: number, to: Square): PackedMen {
    return placement ^ ((this.squareOf(placement, man) ^ to) << this.shiftOf(man));
  }

  private mirrored(placement: PackedMen): PackedMen {
    const oneForEachMan = (this.distances.length - 1) / 63;
    return placement ^ (mirrorFor(this.squareOf(placement, KING)) * oneForEachMan);
  }

  private without(placement: PackedMen, man: number): PackedMen {
    const shift = this.shiftOf(man);
    return ((placement >> (shift + 6)) << shift) | (placement & ((1 << shift) - 1));
  }

  /** The first man on a square, or -1. */
  private manOn(placement: PackedMen, square: Square): number {
    for (let man = 0; man < this.roles.length; man++)
      if (this.squareOf(placement, man) === square) return man;
    return -1;
  }

  private reaches(placement: PackedMen, man: number, to: Square): boolean {
    const from = this.squareOf(placement, man);
    if (!(REACHED_BY[(from << 6) | to] & (1 << this.roles[man]))) return false;
    const step = STEP[(from << 6) | to];
    for (let square = from + step; step !== 0 && square !== to; square += step) {
      if (this.manOn(placement, square) >= 0) return false;
    }
    return true;
  }

  private isCheck(placement: PackedMen): boolean {
    const loneKing = this.squareOf(placement, LONE_KING);
    return this.attackers.some((man) => this.reaches(placement, man, loneKing));
  }

  private isPossible(placement: PackedMen): boolean {
    return (
      this.roles.every((_, man) => this.manOn(placement, this.squareOf(placement, man)) === man) &&
      !this.reaches(placement, KING, this.squareOf(placement, LONE_KING))
    );
  }

  /** `NEVER` for stalemate, and while any of the lone king's moves is not yet known to lose. */
  private longestDefence(placement: PackedMen): number {
    let longest = 0;
    for (const to of KING_STEPS[this.squareOf(placement, LONE_KING)]) {
      const next = this.moved(placement, LONE_KING, to);
      if (this.isCheck(next)) continue;
      const taken = this.manOn(placement, to);
      const distance =
        taken < 0 ? this.distances[next] : this.afterLosing[taken]?.[this.without(next, taken)];
      if (!distance) return NEVER;
      longest = Math.max(longest, distance);
    }
    return longest > 0 || this.isCheck(placement) ? longest : NEVER;
  }

  /** Taking one of two rooks still loses, but later, so a placement may be filed many moves ahead. */
  private fileIfLost(placement: PackedMen): void {
    const moves = this.longestDefence(placement);
    if (moves !== NEVER) (this.lost[moves] ??= []).push(placement);
  }

  /** None of these men has a one-way move, so each came from a square that it reaches. */
  private canRetract(placement: PackedMen, man: number, from: Square): boolean {
    return this.reaches(placement, man, from) && this.isPossible(this.moved(placement, man, from));
  }

  private retractAttacks(lost: PackedMen, distance: number): void {
    for (const man of this.attackers) {
      for (const from of this.ranges[man][this.squareOf(lost, man)]) {
        const won = this.mirrored(this.moved(lost, man, from));
        if (this.distances[won] !== 0 || !this.canRetract(lost, man, from) || this.isCheck(won)) continue;
        this.distances[won] = distance;
        this.retractDefences(won);
      }
    }
  }

  private retractDefences(won: PackedMen): void {
    for (const from of KING_STEPS[this.squareOf(won, LONE_KING)]) {
      if (this.canRetract(won, LONE_KING, from)) this.fileIfLost(this.moved(won, LONE_KING, from));
    }
  }
}

/** The table of a king and these pieces against a lone king, as `movesToMate` reads it. */
export function analyseEnding(pieces: readonly Role[]): Uint8Array {
  const { distances } = new Analysis(pieces);
  const perKing = distances.length / 64;
  return Buffer.concat(KING_TRIANGLE.map((king) => distances.subarray(king * perKing, (king + 1) * perKing)));
}
