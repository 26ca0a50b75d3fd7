import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Puzzle } from '../../catalogue/puzzle';
import { type Refutation, refute } from '../../chess/coach/refutation';
import { whatIf } from '../../chess/coach/whatIf';
import type { Ply } from '../../chess/line';
import type { Move } from '../../chess/move';
import type { Position } from '../../chess/position';
import type { Clock } from '../../state/services';
import type { Ending, Outcome, OpenAttempt } from '../../training/scoring';
import {
  giveUp,
  movesLeftAfter,
  opponentMoves,
  type Play,
  playerMoves,
  resultOf,
  startPlay,
  takeHint,
} from '../../training/solving/play';
import { elapsedMs, setRunning, UNSTARTED } from '../../training/solving/stopwatch';
import { stepTo, type Study, studyMistake, studySolution, tryDefence } from '../../training/solving/study';
import { Job } from './job';

/** Long enough to take in the position, and to see one's own move land. */
export const PAUSE_MS = { setup: 450, replying: 280 };

export interface SessionState {
  readonly play: Play;
  /** From the end of the attempt on. */
  readonly study?: Study;
  readonly outcome?: Outcome;
  readonly refutation?: Refutation;
  /** A defence of the player's own awaits its answer. */
  readonly isAnswering?: boolean;
  readonly isFlipped: boolean;
}

export interface Scoring {
  readonly ticket: OpenAttempt;
  record(ending: Ending): Outcome;
}

/** The last move on the board; none before the set-up move. */
export function shownPly({ play, study }: SessionState): Ply | undefined {
  return study ? study.line[study.shown - 1] : play.played[play.played.length - 1];
}

export function shownPosition(state: SessionState): Position {
  return shownPly(state)?.after ?? state.play.solution[0].before;
}

/**
 * One go at one puzzle. It owns its pending reply, its clock and its searches, and Retry or Next makes a new
 * session, so nothing that belongs to one attempt can reach another.
 */
export class Session {
  readonly store: StoreApi<SessionState>;
  private stopwatch = UNSTARTED;
  private isInForeground = true;
  private readonly jobs: Record<'reply' | 'refutation' | 'whatIf', Job>;

  /** Without `scoring` it only shows the solution, and writes nothing. */
  constructor(
    readonly puzzle: Puzzle,
    private readonly clock: Clock,
    readonly scoring?: Scoring,
  ) {
    this.jobs = { reply: new Job(clock), refutation: new Job(clock), whatIf: new Job(clock) };
    const play = startPlay(puzzle);
    this.store = createStore<SessionState>(() => ({
      play,
      study: scoring ? undefined : studySolution(play),
      isFlipped: false,
    }));
  }

  start(): void {
    if (this.scoring) this.awaitOpponent(PAUSE_MS.setup);
  }

  leave(): void {
    Object.values(this.jobs).forEach((job) => job.cancel());
    if (!this.state.study) this.scoring?.record({ result: 'abandoned', activeMs: this.activeMs() });
  }

  setForeground(isInForeground: boolean): void {
    this.isInForeground = isInForeground;
    this.runStopwatchFor(this.state.play);
  }

  activeMs(): number {
    return elapsedMs(this.stopwatch, this.clock.monotonic());
  }

  readonly move = (move: Move): void => {
    const { play, study } = this.state;
    if (study) this.answerDefence(tryDefence(study, move));
    else this.advance(playerMoves(play, move));
  };

  readonly giveUp = (): void => this.advance(giveUp(this.state.play));

  readonly hint = (): void => {
    if (this.scoring?.ticket.hintsAllowed) this.advance(takeHint(this.state.play));
  };

  readonly flip = (): void => this.store.setState({ isFlipped: !this.state.isFlipped });

  readonly stepTo = (shown: number): void =>
    this.store.setState(({ study }) => ({ study: study && stepTo(study, shown) }));

  readonly stepBy = (plies: number): void => this.stepTo((this.state.study?.shown ?? 0) + plies);

  readonly showSolution = (): void => this.show(studySolution(this.state.play));

  readonly showMistake = (): void =>
    this.show(studyMistake(this.state.play, this.state.refutation?.line.slice(1)));

  private get state(): SessionState {
    return this.store.getState();
  }

  private show(study: Study): void {
    this.jobs.whatIf.cancel();
    if (this.state.study) this.store.setState({ study, isAnswering: false });
  }

  private runStopwatchFor({ stage }: Play): void {
    const isSolving = stage === 'thinking' || stage === 'replying';
    this.stopwatch = setRunning(this.stopwatch, isSolving && this.isInForeground, this.clock.monotonic());
  }

  private awaitOpponent(pauseMs: number): void {
    this.jobs.reply.after(pauseMs, () => this.advance(opponentMoves(this.state.play)));
  }

  private advance(play: Play): void {
    if (play === this.state.play) return;
    this.runStopwatchFor(play);
    if (play.stage === 'replying') this.awaitOpponent(PAUSE_MS.replying);
    const result = resultOf(play);
    if (!result) return this.store.setState({ play });
    const outcome = this.scoring?.record({ result, activeMs: this.activeMs(), hinted: play.hinted });
    this.store.setState({
      play,
      outcome,
      study: play.stage === 'wrongMove' ? studyMistake(play) : studySolution(play),
    });
    if (play.stage === 'wrongMove') this.explainMistake(play);
  }

  private explainMistake(play: Play): void {
    const plies = play.played.length;
    this.jobs.refutation.inSlices(
      refute(play.played[plies - 1], play.solution.slice(plies - 1)),
      (refutation) => {
        const { study } = this.state;
        const { line } = studyMistake(play, refutation.line.slice(1));
        this.store.setState({ refutation, study: study?.view === 'mistake' ? { ...study, line } : study });
      },
    );
  }

  private answerDefence(tried: Study): void {
    const { line } = tried;
    if (line === this.state.study?.line) return this.stepTo(tried.shown);
    this.store.setState({ study: tried, isAnswering: true });
    const search = whatIf(line[line.length - 1], movesLeftAfter(this.state.play, line.length));
    this.jobs.whatIf.after(PAUSE_MS.replying, () =>
      this.jobs.whatIf.inSlices(search, (answer) => {
        const { study = tried } = this.state;
        const answered = answer.kind === 'mates' ? { ...study, line: [...line, ...answer.line] } : study;
        this.show(study.shown === line.length ? stepTo(answered, line.length + 1) : answered);
      }),
    );
  }
}
