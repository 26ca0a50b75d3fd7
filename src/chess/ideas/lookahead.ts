import { makePly, movesIn, type Ply } from '../line';
import { matesInOne } from '../mateInOne';
import { MateSearch } from '../mateSearch';
import type { Position } from '../position';
import { legalMoves } from '../rules';
import type { Variation } from './idea';

/** Positions for one note, and for one question within it. Counting them keeps every device's notes the same. */
const NODES = { note: 450, question: 300 };
const TABLE_BITS = 8;

function lineOfLength(search: MateSearch, position: Position, length: number): Ply[] {
  const attack = makePly(position, search.matingMoves(position, length, 1)[0]);
  if (length === 1) return [attack];
  const longest = legalMoves(attack.after).find(
    (move) => !search.canMate(attack.after.after(move), length - 2),
  );
  if (longest === undefined) return [attack];
  const reply = makePly(attack.after, longest);
  return [attack, reply, ...lineOfLength(search, reply.after, length - 1)];
}

/** The little searching that one note may do. Whatever it cannot settle in time is `undefined`. */
export class Lookahead {
  private nodesLeft = NODES.note;
  private readonly searches: { checks?: MateSearch; all?: MateSearch } = {};

  /** Whether the side to move mates within `moves`, giving check with each. */
  matesByChecks(position: Position, moves: number): boolean | undefined {
    if (moves <= 1) return moves === 1 && matesInOne(position).length > 0;
    return this.ask(position, 'checks', (search) => search.canMate(position, moves));
  }

  /** The shortest mate within `moves`, against the longest defence. Empty if there is none. */
  matingLine(position: Position, moves: number, by: 'checks' | 'all'): Ply[] | undefined {
    const [mate] = matesInOne(position);
    if (mate !== undefined) return [makePly(position, mate)];
    if (moves === 1) return [];
    return this.ask(position, by, (search) => {
      const length = search.shortestMate(position, moves);
      return length === 0 ? [] : lineOfLength(search, position, length);
    });
  }

  /** How a defence loses within `moves`. */
  variation(defence: Ply, moves: number): Variation | undefined {
    const byChecks = this.matingLine(defence.after, moves, 'checks');
    const line = byChecks?.length === 0 ? this.matingLine(defence.after, moves, 'all') : byChecks;
    return line?.[0] && { defence, mate: { first: line[0], length: movesIn(line) } };
  }

  private ask<Answer>(
    position: Position,
    by: 'checks' | 'all',
    question: (search: MateSearch) => Answer,
  ): Answer | undefined {
    if (this.nodesLeft <= 0) return undefined;
    const search = (this.searches[by] ??= new MateSearch({
      checksOnly: by === 'checks',
      tableBits: TABLE_BITS,
    }));
    const { nodes } = search;
    const answer = search.within(Math.min(this.nodesLeft, NODES.question), position, () => question(search));
    this.nodesLeft -= search.nodes - nodes;
    return answer;
  }
}
