import type { Problem } from '../../../catalogue/puzzle';
import type { Tag } from '../../../chess/patterns/tags';
import type { Language } from '../../../i18n/language';
import type { Goal } from '../questions/judge';

/** Kept beside the diagram whose squares they name. `*Stars*` make a word bold. */
export type Words = Readonly<Record<Language, string>>;

/** A still position. A checkmate is drawn with the reasons why it is one. */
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

export interface PictureStep extends Picture {
  readonly kind: 'picture';
  /** Absent from a pattern's picture. */
  readonly title?: Words;
  readonly words: Words;
  /** Moves to step through from the picture, in UCI. */
  readonly line?: readonly string[];
  /** Said under the title. A mate to come begins with the line or the first arrow, and its side is at the bottom. */
  readonly shows?: 'check' | 'mate' | 'stalemate' | 'mateInOne' | 'mateInTwo';
}

/** Answered with one move or one button. The answers and their explanations are read from the board. */
interface QuestionStep {
  readonly kind: 'question';
  readonly goal: Goal;
  readonly fen: string;
  /** In place of the goal's own instruction. */
  readonly words?: Words;
}

/** An example is stepped through, and an exercise is solved. */
interface ExerciseStep {
  readonly kind: 'example' | 'exercise';
  /** The id of a bundled exercise, or a problem made for this lesson. */
  readonly exercise: string | Problem;
  /** What to look for. In a pattern's lesson its description says that. */
  readonly words?: Words;
}

export type Step = PictureStep | QuestionStep | ExerciseStep;

export function ask(goal: Goal, fen: string, words?: Words): Step {
  return { kind: 'question', goal, fen, words };
}

export function show(picture: Omit<PictureStep, 'kind'>): Step {
  return { kind: 'picture', ...picture };
}

export function solve(exercises: readonly (string | Problem)[], words?: Words): Step[] {
  return exercises.map((exercise) => ({ kind: 'exercise', exercise, words }));
}

/** For what games seldom give. `moves` begin with the set-up move. */
export function compose(id: string, fen: string, moves: string): Problem {
  return { id, fen, moves: moves.split(' '), difficulty: 0 };
}

/** What the answer to the question at a step is stored under. It has no line to look at again. */
export function problemOfQuestion(lessonId: string, at: number, { fen }: QuestionStep): Problem {
  return { id: `${lessonId}-${at}`, fen, moves: [], difficulty: 0 };
}

/** Whether the player has to answer it. */
export function isTask({ kind }: Step): boolean {
  return kind === 'question' || kind === 'exercise';
}
