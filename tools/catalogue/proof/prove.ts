import { parseLine, type Ply, solverTurns } from '../../../src/chess/line';
import { MateSearch } from '../../../src/chess/mateSearch';
import { isCheckmate, legalMoves, materialLead } from '../../../src/chess/rules';
import { formatUci } from '../../../src/chess/uci';
import { messageOf } from '../errors';
import type { PuzzleLine } from '../puzzleLine';
import { LARGEST_LEAD, rivalCheck } from './fairness';

/** Positions that the search may visit for one of the solver's moves. */
const PROOF_BUDGET = 200_000_000;

const exact = new MateSearch({ tableBits: 20 });
const byChecks = new MateSearch({ checksOnly: true, tableBits: 18 });

interface Turn extends Ply {
  readonly number: number;
  /** This move included. */
  readonly movesLeft: number;
}

/** Turns are taken in order, so a shorter mate after the first is the fault of the reply before it. */
function whyUnproved({ before, move, after, number, movesLeft }: Turn): string | undefined {
  const shorter = exact.shortestMate(before, movesLeft - 1);
  if (shorter > 0) {
    const mate = `${formatUci(exact.matingMoves(before, shorter, 1)[0])} mates in ${shorter}, not ${movesLeft}`;
    return number === 1 ? `a faster mate: ${mate}` : `a weak defence before move ${number}: ${mate}`;
  }
  const defence = legalMoves(after).find((reply) => !exact.canMate(after.after(reply), movesLeft - 1));
  if (defence) return `a weak defence after move ${number}: ${formatUci(defence)} holds out longer`;
  const second = exact.matingMoves(before, movesLeft, 2).find((other) => other !== move);
  return second
    ? `a second solution at move ${number}: ${formatUci(second)} also mates in ${movesLeft}`
    : undefined;
}

function whyUnfair({ before, move, number, movesLeft }: Turn): string | undefined {
  const rival = rivalCheck(byChecks, before, move, movesLeft);
  return rival
    ? `unfair at move ${number}: ${formatUci(rival)} mates by checks a move or two later`
    : undefined;
}

function firstFlaw(
  turns: readonly Turn[],
  search: MateSearch,
  budget: number,
  rule: (turn: Turn) => string | undefined,
): string | undefined {
  for (const turn of turns) {
    const verdict = search.within(budget, turn.before, () => ({ flaw: rule(turn) }));
    if (!verdict)
      return `not proved: the search at move ${turn.number} ran out of its budget of ${budget} positions`;
    if (verdict.flaw) return verdict.flaw;
  }
  return undefined;
}

function flawOfPlies(plies: readonly Ply[], budget: number): string | undefined {
  if (plies.length === 0 || plies.length % 2 === 1) {
    return `no mate: the set-up move and the solution make an even number of moves, not ${plies.length}`;
  }
  if (!isCheckmate(plies[plies.length - 1].after)) return 'no mate: the last move does not give checkmate';
  // Any mate is accepted on the last move, so that one need not be unique.
  const turns = solverTurns(plies)
    .map((ply, index, all) => ({ ...ply, number: index + 1, movesLeft: all.length - index }))
    .slice(0, -1);
  const start = plies[0].after;
  const lead = materialLead(start, start.turn);
  return (
    firstFlaw(turns, exact, budget, whyUnproved) ??
    firstFlaw(turns, byChecks, budget, whyUnfair) ??
    (lead > LARGEST_LEAD
      ? `unfair: the solver starts ${lead} points ahead, more than ${LARGEST_LEAD}`
      : undefined)
  );
}

/** Why a puzzle is not proved and fair (rules 1 and 2 of docs/catalogue.md), or undefined when it is both. */
export function flawOf({ fen, moves }: PuzzleLine, budget = PROOF_BUDGET): string | undefined {
  try {
    return flawOfPlies(parseLine(fen, moves), budget);
  } catch (error) {
    return messageOf(error);
  }
}
