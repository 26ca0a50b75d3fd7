import { makePly, type Ply } from '../line';
import { MateSearch } from '../mateSearch';
import type { Move } from '../move';
import { givesCheck } from '../moveGeneration';
import type { Position } from '../position';
import { checkingMoves, legalMoves } from '../rules';
import { pointsTaken } from './material';
import type { Sliced } from './slices';

/** About 2 ms on an interpreter. A slice holds at most two steps. */
const STEP_NODES = 120;
const TABLE_BITS = 14;

/** The mate search in slices. A question too big for one step is split into one for each move. */
export class Prover {
  private readonly search: MateSearch;

  constructor(
    private readonly checksOnly: boolean,
    private readonly slice: { nodes: number },
  ) {
    this.search = new MateSearch({ checksOnly, tableBits: TABLE_BITS });
  }

  /** Whether the side to move forces mate in `moves` or fewer. */
  *canMate(position: Position, moves: number): Sliced<boolean> {
    const answer = yield* this.step(position, () => this.search.canMate(position, moves));
    return answer ?? (yield* this.matingMove(position, moves)) !== undefined;
  }

  /** Whether the side to move is mated within `moves`, whatever it plays. */
  *isLost(position: Position, moves: number): Sliced<boolean> {
    const answer = yield* this.step(position, () => this.search.isLost(position, moves));
    return answer ?? (yield* this.holdingMove(position, moves)) === undefined;
  }

  /** The shortest mate within `moves` against the longest defence; empty if there is none. */
  *matingLine(position: Position, moves: number): Sliced<Ply[]> {
    let length = 1;
    while (length <= moves && !(yield* this.canMate(position, length))) length++;
    return length <= moves ? yield* this.lineOfLength(position, length) : [];
  }

  private *lineOfLength(position: Position, length: number): Sliced<Ply[]> {
    const attack = yield* this.matingMove(position, length);
    if (!attack) return [];
    const reply = yield* this.holdingMove(attack.after, length - 2);
    return reply ? [attack, reply, ...(yield* this.lineOfLength(reply.after, length - 1))] : [attack];
  }

  private *matingMove(position: Position, moves: number): Sliced<Ply | undefined> {
    const quiet = this.checksOnly ? [] : legalMoves(position).filter((move) => !givesCheck(position, move));
    for (const move of checkingMoves(position).concat(quiet)) {
      const ply = makePly(position, move);
      if (yield* this.isLost(ply.after, moves - 1)) return ply;
    }
    return undefined;
  }

  private *holdingMove(position: Position, moves: number): Sliced<Ply | undefined> {
    for (const move of forcingFirst(position)) {
      const ply = makePly(position, move);
      if (!(yield* this.canMate(ply.after, moves))) return ply;
    }
    return undefined;
  }

  private *step(position: Position, question: () => boolean): Sliced<boolean | undefined> {
    const { search, slice } = this;
    if (slice.nodes >= STEP_NODES) {
      slice.nodes = 0;
      yield;
    }
    const nodesBefore = search.nodes;
    const answer = search.within(STEP_NODES, position, question);
    slice.nodes += search.nodes - nodesBefore + 1;
    return answer;
  }
}

function forcingFirst(position: Position): Move[] {
  return legalMoves(position)
    .map((move) => ({ move, force: pointsTaken(position, move) + (givesCheck(position, move) ? 10 : 0) }))
    .sort((first, second) => second.force - first.force)
    .map(({ move }) => move);
}

export interface Provers {
  readonly exact: Prover;
  /** Sees further for the same work, but only mates in which every move checks. */
  readonly byChecks: Prover;
}

/** Fresh tables for each explanation, so that the same move always gets the same one. */
export function makeProvers(): Provers {
  const slice = { nodes: 0 };
  return { exact: new Prover(false, slice), byChecks: new Prover(true, slice) };
}
