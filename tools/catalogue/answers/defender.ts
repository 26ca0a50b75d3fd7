import { pointsTaken } from '../../../src/chess/coach/material';
import { formatFen } from '../../../src/chess/fen';
import { movesIn, type Ply } from '../../../src/chess/line';
import { MateSearch } from '../../../src/chess/mateSearch';
import type { Move } from '../../../src/chess/move';
import type { Position } from '../../../src/chess/position';
import { legalMoves } from '../../../src/chess/rules';
import { formatUci, parseUci } from '../../../src/chess/uci';
import type { Stockfish } from '../stockfish';
import { isAsGood, plainReplies } from './plainReplies';
import { isMate, isMated, MATE, type Score, scoreIn } from './score';

/**
 * Stockfish's nodes at a first look, and at each further one that the defender's score is still `below`.
 * A defender who is well ahead stays ahead, while behind a hopeless score there is often a mate.
 */
const EFFORT = {
  tempting: {
    first: 4000,
    further: [
      { below: 450, nodes: 24_000 },
      { below: -650, nodes: 100_000 },
    ],
  },
  other: {
    first: 1200,
    further: [
      { below: 450, nodes: 4000 },
      { below: -550, nodes: 60_000 },
    ],
  },
};
/** Once a mate is found depths fly by, and this ends the search. */
const DEEPEST = 16;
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
      !this.exact.canMate(after.after(reply), movesIn(solution) - 1);
    let replies = legalMoves(after);
    while (replies.length > 0) {
      const choices = await this.choices(played, solution, replies);
      const proved = choices.find(holds);
      if (proved) return proved;
      replies = replies.filter((move) => choices.every(({ reply }) => reply !== move));
    }
    throw new Error(`Nothing stops mate after ${formatUci(played.move)} in ${formatFen(played.before)}`);
  }

  /** The best reply, behind any plainer ones that are as good. */
  private async choices(played: Ply, solution: readonly Ply[], open: readonly Move[]): Promise<Defence[]> {
    const { after } = played;
    const { first, further } = this.isTempting(played) ? EFFORT.tempting : EFFORT.other;
    const mateAfter = (reply: Move): number => this.mateSeen(after.after(reply), solution);
    let replies = open;
    let best = await this.search(after, replies, first);
    if (!isMate(best.score) && mateAfter(best.reply) > 0) {
      const lengths = open.map((reply) => mateAfter(reply) || Infinity);
      const longest = Math.max(...lengths);
      replies = open.filter((_, index) => lengths[index] === longest);
      best = await this.search(after, replies, first);
      if (longest < Infinity) best = { ...best, score: longest - MATE };
    }
    for (const { below, nodes } of further) {
      if (isMate(best.score) || best.score >= below) break;
      const deeper = await this.search(after, replies, nodes);
      if (isMate(deeper.score) || mateAfter(deeper.reply) === 0) best = deeper;
    }
    const { reply, score } = best;
    if (isMated(-score)) return [best];
    const plainer: Defence[] = [];
    for (const plain of plainReplies(played, solution, isMated(score) ? open : replies)) {
      if (plain.includes(reply) || (plainer.length > 0 && !isMated(score))) break;
      const other = await this.search(after, plain, first);
      const length = mateAfter(other.reply);
      if (isAsGood(length > 0 ? length - MATE : other.score, score))
        plainer.push({ reply: other.reply, score });
    }
    return [...plainer, best];
  }

  /** Checks, captures, answers to a check and new threats of mate: the moves that players try. */
  private isTempting({ before, move, after }: Ply): boolean {
    if (after.isCheck() || before.isCheck() || pointsTaken(before, move) > 0) return true;
    return this.exact.canMate(after.afterPass(), 1) && !this.exact.canMate(before, 1);
  }

  private async search(position: Position, replies: readonly Move[], nodes: number): Promise<Defence> {
    const limit = `nodes ${nodes} depth ${DEEPEST} searchmoves ${replies.map(formatUci).join(' ')}`;
    const look = async (): Promise<Defence> => {
      const [best] = await this.engine.analyse(formatFen(position), limit);
      return { reply: parseUci(position, best.move), score: scoreIn(best) };
    };
    const defence = await look();
    // Stopped by its node limit, Stockfish may report a mate before it has tried the other replies.
    return isMated(defence.score) && replies.length > 1 ? look() : defence;
  }

  /** The length of a mate that a short look finds, by checks or after the solution's move; 0 proves nothing. */
  private mateSeen(position: Position, solution: readonly Ply[]): number {
    const [{ move, after }] = solution;
    const movesLeft = movesIn(solution) - 1;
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
