import { makePly, type Ply } from '../line';
import { MateSearch } from '../mateSearch';
import { givesCheck } from '../moveGeneration';
import type { Position } from '../position';
import { checkingMoves, legalMoves } from '../rules';
import { forcingFirst } from './forcingFirst';
import { type Budget, SLICE_WORK, type Sliced } from './slices';

/** The mate search in slices. A question too big for one slice is split into one for each move. */
export class Prover {
  private readonly search: MateSearch;
  private readonly checksOnly: boolean;

  /** Its tables are sized for a mate in `moves`. With `checksOnly` it sees further, but only mates by checks. */
  constructor(
    private readonly budget: Budget,
    moves: number,
    { checksOnly = false } = {},
  ) {
    this.checksOnly = checksOnly;
    this.search = new MateSearch({ checksOnly, tableBits: Math.min(6 + 2 * moves, 16) });
  }

  /** Whether the side to move forces mate in `moves` or fewer. */
  private *canMate(position: Position, moves: number): Sliced<boolean> {
    const answer = yield* this.ask(position, () => this.search.canMate(position, moves));
    return answer ?? (yield* this.matingMove(position, moves)) !== undefined;
  }

  /** Whether the side to move is mated within `moves`, whatever it plays. */
  private *isLost(position: Position, moves: number): Sliced<boolean> {
    const answer = yield* this.ask(position, () => this.search.isLost(position, moves));
    return answer ?? (yield* this.holdingMove(position, moves)) === undefined;
  }

  /** The length of the shortest mate for the side to move, or 0 if there is none within `moves`. */
  *shortestMate(position: Position, moves: number): Sliced<number> {
    for (let length = 1; length <= moves; length++) if (yield* this.canMate(position, length)) return length;
    return 0;
  }

  /** The shortest mate within `moves` against the longest defence; empty if there is none. */
  *matingLine(position: Position, moves: number): Sliced<Ply[]> {
    const length = yield* this.shortestMate(position, moves);
    return length > 0 ? yield* this.lineOfLength(position, length) : [];
  }

  private *lineOfLength(position: Position, length: number): Sliced<Ply[]> {
    const attack = yield* this.matingMove(position, length);
    if (!attack) return [];
    const reply = yield* this.holdingMove(attack.after, length - 2);
    return reply ? [attack, reply, ...(yield* this.lineOfLength(reply.after, length - 1))] : [attack];
  }

  *matingMove(position: Position, moves: number): Sliced<Ply | undefined> {
    const quiet = this.checksOnly ? [] : legalMoves(position).filter((move) => !givesCheck(position, move));
    for (const move of checkingMoves(position).concat(quiet)) {
      const ply = makePly(position, move);
      if (yield* this.isLost(ply.after, moves - 1)) return ply;
    }
    return undefined;
  }

  /** The first of the defences that stops mate in `moves`. */
  *holdingMove(
    position: Position,
    moves: number,
    defences = forcingFirst(position, moves),
  ): Sliced<Ply | undefined> {
    for (const move of defences) {
      const ply = makePly(position, move);
      if (!(yield* this.canMate(ply.after, moves))) return ply;
    }
    return undefined;
  }

  /** The answer to a question, or undefined if it is too big for one slice. */
  private *ask(position: Position, question: () => boolean): Sliced<boolean | undefined> {
    const { budget, search } = this;
    if (budget.endsSlice()) yield;
    const nodesBefore = search.nodes;
    const answer = search.within(SLICE_WORK, position, question);
    budget.spent += search.nodes - nodesBefore + 1;
    return answer;
  }
}
