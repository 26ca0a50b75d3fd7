import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Move } from '../../../chess/move';
import type { Clock } from '../../../state/services';
import type { Ending, OpenAttempt, Outcome } from '../../../training/scoring';
import {
  giveUp,
  opponentMoves,
  type Play,
  playerMoves,
  resultOf,
  startPlay,
  takeHint,
  wrongMoveOf,
} from '../../../training/solving/play';
import { elapsedMs, setRunning, UNSTARTED } from '../../../training/solving/stopwatch';

/** Before the opponent's moves. */
export type Pauses = Readonly<Record<'setup' | 'replying', number>>;

/** Long enough to take in the position, and to see one's own move land. */
export const PAUSE_MS: Pauses = { setup: 450, replying: 280 };

export interface AttemptState {
  readonly play: Play;
  /** From the result on. */
  readonly outcome?: Outcome;
}

/**
 * One go at one problem. It owns its pending reply and its clock, and Retry or Next makes a new one, so
 * nothing that belongs to one attempt can reach another.
 */
export class LiveAttempt {
  readonly state: StoreApi<AttemptState>;
  private stopwatch = UNSTARTED;
  private isWatched = false;
  private isAbandoned = false;
  private reply: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly open: OpenAttempt,
    private readonly clock: Clock,
    private readonly record: (ending: Ending) => Outcome,
    private readonly pauses = PAUSE_MS,
  ) {
    this.state = createStore<AttemptState>(() => ({ play: startPlay(open.problem) }));
  }

  /** The clock runs, and the opponent moves, only while the player can see the board. */
  setWatched(isWatched: boolean): void {
    this.isWatched = isWatched && !this.isAbandoned;
    this.keepTime(this.play);
  }

  /** Does nothing after the result. */
  abandon(): void {
    if (this.isAbandoned || resultOf(this.play)) return;
    this.isAbandoned = true;
    this.setWatched(false);
    this.record({ result: 'abandoned', activeMs: this.activeMs() });
  }

  readonly activeMs = (): number => elapsedMs(this.stopwatch, this.clock.monotonic());

  readonly move = (move: Move): void => this.advance(playerMoves(this.play, move));

  readonly giveUp = (): void => this.advance(giveUp(this.play));

  readonly hint = (): void => {
    if (this.open.hintsAllowed) this.advance(takeHint(this.play));
  };

  private get play(): Play {
    return this.state.getState().play;
  }

  private keepTime({ stage }: Play): void {
    const isSolving = stage === 'thinking' || stage === 'replying';
    this.stopwatch = setRunning(this.stopwatch, isSolving && this.isWatched, this.clock.monotonic());
    clearTimeout(this.reply);
    if (this.isWatched && (stage === 'setup' || stage === 'replying'))
      this.reply = setTimeout(() => this.advance(opponentMoves(this.play)), this.pauses[stage]);
  }

  private advance(play: Play): void {
    if (play === this.play || this.isAbandoned) return;
    this.keepTime(play);
    const result = resultOf(play);
    const outcome =
      result &&
      this.record({ result, activeMs: this.activeMs(), hinted: play.hinted, wrongMove: wrongMoveOf(play) });
    this.state.setState({ play, outcome });
  }
}
