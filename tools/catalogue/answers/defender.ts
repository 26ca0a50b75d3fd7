import { pointsTaken } from '../../../src/chess/coach/material';
import { lengthOf } from '../../../src/chess/coach/prover';
import { formatFen } from '../../../src/chess/fen';
import type { Ply } from '../../../src/chess/line';
import { MateSearch } from '../../../src/chess/mateSearch';
import type { Move } from '../../../src/chess/move';
import type { Position } from '../../../src/chess/position';
import { legalMoves } from '../../../src/chess/rules';
import { formatUci, parseUci } from '../../../src/chess/uci';
import type { Stockfish } from '../mining/stockfish';
import { isAsGood, plainReplies } from './plainReplies';
import { isMate, isMated, MATE, type Score, scoreOf } from './score';

/** Stockfish's nodes: a first look, and a second unless the first has settled the outcome. */
const EFFORT = { tempting: [4000, 24_000], other: [1200, 3000] } as const;
/** A defender this far ahead at the first look stays ahead. */
const SETTLED = 450;
/** Our own search looks this many moves past the limit for mates that a short look by Stockfish misses. */
const LOOK_AHEAD = 3;
const LOOK_AHEAD_NODES = 1500;

export interface Defence {
  readonly reply: Move;
  /** Of the best reply, which may be less plain than `reply`. */
  readonly score: Score;
}

/** Finds the best reply to wrong moves. It keeps its tables, since the moves of one puzzle share much. */
export class Defender {
  private readonly exact = new MateSearch({ tableBits: 19 });
  private readonly byChecks = new MateSearch({ checksOnly: true, tableBits: 14 });

  constructor(private readonly engine: Pick<Stockfish, 'analyse'>) {}

  /** `solution` runs from the move that should have been played. The reply is proved to stop mate in time. */
  async answer(played: Ply, solution: readonly Ply[]): Promise<Defence> {
    const { after } = played;
    const [mate] = this.exact.matingMoves(after, 1, 1);
    if (mate) return { reply: mate, score: MATE - 1 };

    const holds = ({ reply }: Defence): boolean =>
      !this.exact.canMate(after.after(reply), lengthOf(solution) - 1);
    let replies = legalMoves(after);
    while (replies.length > 0) {
      const choices = await this.choices(played, solution, replies);
      const proved = choices.find(holds);
      if (proved) return proved;
      replies = replies.filter((move) => choices.every(({ reply }) => reply !== move));
    }
    throw new Error(`Nothing stops mate after ${formatUci(played.move)} in ${formatFen(played.before)}`);
  }

  /** The best reply, behind a plainer one if that is as good. */
  private async choices(played: Ply, solution: readonly Ply[], open: readonly Move[]): Promise<Defence[]> {
    const { after } = played;
    const [firstLook, secondLook] = this.isTempting(played) ? EFFORT.tempting : EFFORT.other;
    const mateAfter = (reply: Move): number => this.mateSeen(after.after(reply), solution);
    let replies = open;
    let best = await this.search(after, replies, firstLook);
    if (!isMate(best.score) && mateAfter(best.reply) > 0) {
      const lengths = open.map((reply) => mateAfter(reply) || Infinity);
      const longest = Math.max(...lengths);
      replies = open.filter((_, index) => lengths[index] === longest);
      best = await this.search(after, replies, firstLook);
      if (longest < Infinity) best = { ...best, score: longest - MATE };
    }
    if (!isMate(best.score) && best.score < SETTLED) {
      const deeper = await this.search(after, replies, secondLook);
      if (isMate(deeper.score) || mateAfter(deeper.reply) === 0) best = deeper;
    }
    const { reply, score } = best;
    const plain = isMated(-score) ? replies : plainReplies(played, solution, replies);
    if (plain.includes(reply)) return [best];
    const other = await this.search(after, plain, firstLook);
    const isSafe = isMated(score) || mateAfter(other.reply) === 0;
    return isSafe && isAsGood(other.score, score) ? [{ reply: other.reply, score }, best] : [best];
  }

  /** Checks, captures, answers to a check and new threats of mate: the moves that players try. */
  private isTempting({ before, move, after }: Ply): boolean {
    if (after.isCheck() || before.isCheck() || pointsTaken(before, move) > 0) return true;
    return this.exact.canMate(after.afterPass(), 1) && !this.exact.canMate(before, 1);
  }

  private async search(position: Position, replies: readonly Move[], nodes: number): Promise<Defence> {
    const limit = `nodes ${nodes} depth 16 searchmoves ${replies.map(formatUci).join(' ')}`;
    const [best] = await this.engine.analyse(formatFen(position), limit);
    return { reply: parseUci(position, best.move), score: scoreOf(best) };
  }

  /** The length of a mate that a short look finds, by checks or after the solution's move; 0 proves nothing. */
  private mateSeen(position: Position, solution: readonly Ply[]): number {
    const [{ move, after }] = solution;
    const movesLeft = lengthOf(solution) - 1;
    const { byChecks } = this;
    const look = (): number => {
      const isStillThere =
        !after.isCheck() &&
        legalMoves(position).includes(move) &&
        byChecks.forcesMate(position, move, movesLeft + 1);
      return isStillThere ? movesLeft + 1 : byChecks.shortestMate(position, movesLeft + LOOK_AHEAD);
    };
    return byChecks.within(LOOK_AHEAD_NODES, position, look) ?? 0;
  }
}
