import { MateSearch } from '../../../src/chess/mateSearch';
import { type Move, promotionOf } from '../../../src/chess/move';
import { Role, roleOf } from '../../../src/chess/piece';
import type { Position } from '../../../src/chess/position';
import { capturedBy, legalMoves } from '../../../src/chess/rules';
import { rivalCheck } from '../proof/fairness';

const LONGEST_MATE = 7;
const CHECKS_BUDGET = 500;
const LINE_BUDGET = 20_000;

const byChecks = new MateSearch({ checksOnly: true, tableBits: 14 });
const exact = new MateSearch({ tableBits: 14 });

export interface Probe {
  /** How many positions the checks led to: the more, the sharper the position. */
  readonly checkNodes: number;
  /** 0 when no mate was found. */
  readonly length: number;
  readonly search: MateSearch;
}

/** A quick look for a mate by checks and, failing that, for any mate within `quietBudget` positions. */
export function probe(position: Position, quietBudget: number): Probe {
  const look = (search: MateSearch, budget: number): number =>
    search.within(budget, position, () => search.shortestMate(position, LONGEST_MATE)) ?? 0;
  const nodesBefore = byChecks.nodes;
  const length = look(byChecks, CHECKS_BUDGET);
  const checkNodes = byChecks.nodes - nodesBefore;
  return length > 0 || quietBudget === 0
    ? { checkNodes, length, search: byChecks }
    : { checkNodes, length: look(exact, quietBudget), search: exact };
}

/** Of the longest defences, the one that takes the most: a sacrifice is best shown accepted. */
function defend(search: MateSearch, position: Position, movesLeft: number): Move[] | undefined {
  const taken = (move: Move): number => roleOf(capturedBy(position, move));
  for (const reply of legalMoves(position).sort((first, second) => taken(second) - taken(first))) {
    position.play(reply);
    const rest = search.canMate(position, movesLeft - 1) ? undefined : attack(search, position, movesLeft);
    position.undo();
    if (rest) return [reply, ...rest];
  }
  return undefined;
}

function attack(search: MateSearch, position: Position, movesLeft: number): Move[] | undefined {
  if (movesLeft === 1) {
    const mates = search.matingMoves(position, 1);
    // An underpromotion is listed only where nothing else will do.
    return [mates.find((move) => (promotionOf(move) ?? Role.Queen) === Role.Queen) ?? mates[0]];
  }
  const [move, second] = search.matingMoves(position, movesLeft, 2);
  if (second || rivalCheck(byChecks, position, move, movesLeft)) return undefined;
  position.play(move);
  const rest = defend(search, position, movesLeft - 1);
  position.undo();
  return rest && [move, ...rest];
}

/** A line of the probe's mate in which each move looks like the only one. The proof has the last word. */
export function solutionOf(position: Position, { search, length }: Probe): Move[] | undefined {
  // A forced first move leaves the player nothing to find.
  if (legalMoves(position).length === 1) return undefined;
  return byChecks.within(LINE_BUDGET, position, () => attack(search, position, length));
}
