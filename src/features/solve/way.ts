import type { ReactNode } from 'react';
import type { Problem } from '../../catalogue/puzzle';
import type { IconName } from '../../components/Icon';
import type { Attempt } from '../../training/attempt';
import type { Player } from '../../training/player';
import type { Rules } from '../../training/scoring';
import type { Note } from '../coach/note';

export interface Heading {
  /** Follows the player's name above the title. A short phone leaves it out. */
  readonly context: string;
  readonly title: string;
  /** A `StepStrip`. */
  readonly strip?: ReactNode;
}

interface WayOut {
  readonly label: string;
  onPress(made: readonly Attempt[]): void;
}

/**
 * A way to train. A feature's screen makes one, anew on each render if it likes, and hands it to `Trainer`.
 * `made` is always the attempts that came to a result on this screen, oldest first.
 */
export interface Way<Served extends Problem = Problem> {
  readonly rules: Rules;
  readonly allowsRetry: boolean;
  /** No clock, no points and no links to other lessons, and a wrong move leads to Retry instead of Next. */
  readonly isLesson?: boolean;
  /** Undefined when the way has come to its end. It must change nothing. */
  next(player: Player, after: Served, made: readonly Attempt[]): Served | undefined;
  heading(problem: Served, made: readonly Attempt[]): Heading;
  /** Shown under the board until the player's first move. */
  briefing?(problem: Served): Note | undefined;
  onOpen?(problem: Served): void;
  /** Told once of each result, which is the last of `made`. */
  onResult?(attempt: Attempt, made: readonly Attempt[]): void;
  /** The first button after a result. */
  readonly exit?: WayOut & { readonly icon: IconName };
  /** Takes the place of Next when nothing comes next. */
  readonly ending: WayOut;
  /** While it is given, the title bar's Back and the system's do this instead. It must leave the screen. */
  onBack?(made: readonly Attempt[]): void;
}
