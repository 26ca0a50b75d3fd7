import type { TFunction } from 'i18next';
import type { Fence } from '../../../chess/ideas/cage';
import type { Guard } from '../../../chess/ideas/guards';
import type { Variation } from '../../../chess/ideas/idea';
import type { Ply } from '../../../chess/line';
import { promotionOf } from '../../../chess/move';
import type { PlacedPiece } from '../../../chess/patterns/mateNet';
import { type Color, COLOR_NAMES, opposite, Role } from '../../../chess/piece';
import { roleLanded } from '../../../chess/plies';
import type { Position } from '../../../chess/position';
import { type Square, squareName } from '../../../chess/square';
import type en from '../locales/ideas/en.json';
import { type PieceWords, pieceWords, pieceWordsOn, squareList } from '../naming';
import { taggedMove } from '../note';

type Paths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string ? Key : `${Key}.${Paths<Tree[Key]>}`;
}[keyof Tree & string];

export type IdeaKey = Paths<typeof en>;
export type Values = Readonly<Record<string, string | number | PieceWords | undefined>>;

/** The clauses that notes share, addressed to the side that gives mate. */
export class Voice {
  constructor(
    readonly t: TFunction<'coach'>,
    private readonly solver: Color,
  ) {}

  say(key: IdeaKey, values: Values = {}): string {
    return this.t(`ideas.${key}`, { replace: values });
  }

  defender(): string {
    return this.t(`sides.${COLOR_NAMES[opposite(this.solver)]}`);
  }

  /** For a piece that the sentence has already singled out. */
  role(role: Role): PieceWords {
    return pieceWords(this.t, role);
  }

  /** Likewise, for a piece of the solver's. "The king" is always the one that is being mated. */
  ownRole(role: Role): PieceWords {
    return pieceWords(this.t, role, role === Role.King ? 'yours' : 'plain');
  }

  /** The piece that a move leaves on its square: "the new queen" after a promotion. */
  landed(ply: Ply): PieceWords {
    return pieceWords(this.t, roleLanded(ply), promotionOf(ply.move) ? 'promoted' : 'plain');
  }

  piece(position: Position, square: Square): PieceWords {
    return pieceWordsOn(this.t, position, square, this.solver);
  }

  squares(squares: readonly Square[]): string {
    return squareList(this.t, squares);
  }

  /** What a guard does, did, would or cannot do. */
  duty(
    tense: 'guards' | 'guarded' | 'wouldGuard' | 'cannot',
    { answer, target }: Guard,
    guard?: PieceWords,
  ): string {
    return this.say(`${tense}.${answer}`, { guard, target: squareName(target) });
  }

  /** The king's own pieces in its way. */
  blockers(topic: 'fence' | 'fenced' | 'mate', blockers: readonly PlacedPiece[]): string {
    const squares = this.squares(blockers.map(({ square }) => square));
    const { role } = blockers[0];
    if (blockers.length === 1) return this.say(`${topic}.blocker`, { piece: this.role(role), squares });
    const areAlike = blockers.every((blocker) => blocker.role === role);
    return this.say(`${topic}.blockers`, {
      pieces: areAlike ? this.role(role).plural : this.say('pieces'),
      squares,
    });
  }

  fence(position: Position, fence: Fence, tense: 'fence' | 'fenced' = 'fence'): string {
    if (fence.kind === 'blocked') return this.blockers(tense, fence.blockers);
    const piece = this.piece(position, fence.piece.square);
    if (fence.kind === 'covers')
      return this.say(`${tense}.covers`, { piece, squares: this.squares(fence.squares) });
    const { role, square } = fence.ward;
    const ward = pieceWords(this.t, role, role === fence.piece.role ? 'placed' : 'plain', square);
    return this.say(`${tense}.protects`, { piece, ward });
  }

  variation({ defence, mate: { first, length } }: Variation): string {
    const moves = { defence: taggedMove(defence, 'defence'), answer: taggedMove(first, 'good'), length };
    return this.say(length === 1 ? 'variation.mate' : 'variation.longer', moves);
  }
}
