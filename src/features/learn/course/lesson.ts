import type { Tag } from '../../../chess/patterns/tags';
import type { Language } from '../../../i18n/language';

/** Kept beside the diagram whose squares they name. `*Stars*` make a word bold. */
export type Words = Readonly<Record<Language, string>>;

/** A still position, with White at the bottom. A checkmate is drawn with the reasons why it is one. */
export interface Picture {
  readonly fen: string;
  /** Each from a square to a square, as in `d1d8`. */
  readonly arrows?: readonly string[];
  /** Lit up. */
  readonly squares?: readonly string[];
}

/** The lesson of a named mate or an idea. Its title is the pattern's name. */
export interface PatternLesson {
  readonly tag: Tag;
  /** Only the pieces that matter. A named mate stands mated; an idea has White to move. */
  readonly picture: Picture;
  /** An idea's moves from the picture to mate, in UCI. The first is drawn as an arrow. */
  readonly line?: readonly string[];
  /**
   * A tighter FEN for the hub's card, if the picture's pieces do not fit. The card shows the four files and three
   * ranks that hold Black's king and the most pieces.
   */
  readonly card?: string;
  /** What to look for, in two or three sentences. */
  readonly words: Words;
  /** The id of the exercise that is stepped through with the coach's notes. */
  readonly example: string;
  /** Six or more ids, from a bare mate in 1 to a real combination. */
  readonly exercises: readonly string[];
}
