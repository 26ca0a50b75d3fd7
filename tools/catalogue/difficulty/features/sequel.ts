import { bestExchange, pointsTaken } from '../../../../src/chess/coach/material';
import { distanceBetween } from '../../../../src/chess/geometry';
import { fromOf, type Move, toOf } from '../../../../src/chess/move';
import { Color } from '../../../../src/chess/piece';
import type { Position } from '../../../../src/chess/position';
import { checkingMoves, legalMoves } from '../../../../src/chess/rules';
import { rankOf } from '../../../../src/chess/square';
import { IllusionSearch } from './illusion';
import { countOf, hundredths, type Measures } from './measures';

type Illusion = 'seemsMate' | 'seemsMateInTwo' | 'seemsMateInThree' | 'seemsThreat';
export type Sequel = Measures &
  Readonly<Record<Illusion | 'replies' | 'sureGain' | 'hopedGain' | 'nodes', number>>;

/** For each reply: the points that the solver then wins, less those just lost, and the checks left to give. */
function prospectsAfter(position: Position, replies: readonly Move[]): { gains: number[]; checks: number[] } {
  const gains: number[] = [];
  const checks: number[] = [];
  for (const reply of replies) {
    const lost = pointsTaken(position, reply);
    position.play(reply);
    gains.push(bestExchange(position) - lost);
    checks.push(checkingMoves(position).length);
    position.undo();
  }
  return { gains, checks };
}

/** How a move looks after a short calculation: how forcing it is, what it wins and how much it seems to mate. */
export function sequelOf(position: Position, move: Move, budget: number): Sequel {
  const points = pointsTaken(position, move);
  position.play(move);
  const king = position.kingOf(Color.Black);
  const isCheck = position.isCheck();
  const replies = legalMoves(position);
  const flights = replies.filter((reply) => fromOf(reply) === king);
  const captures = replies.filter((reply) => fromOf(reply) !== king && toOf(reply) === toOf(move));
  const { gains, checks } = prospectsAfter(position, isCheck ? replies : []);
  const search = new IllusionSearch(budget);
  const seemsMateIn = (moves: number): number =>
    isCheck ? hundredths(search.seemsLost(position, moves - 1)) : 0;
  const sequel = {
    replies: replies.length,
    flights: flights.length,
    flightsForward: countOf(flights, (flight) => rankOf(toOf(flight)) < rankOf(king)),
    captures: captures.length,
    nearestCapture: Math.min(8, ...captures.map((reply) => distanceBetween(fromOf(reply), toOf(reply)))),
    otherReplies: replies.length - flights.length - captures.length,
    sureGain: points + (isCheck ? Math.min(20, ...gains) : -bestExchange(position)),
    hopedGain: points + Math.max(-20, ...gains),
    fewestNextChecks: Math.min(20, ...checks),
    mostNextChecks: Math.max(-1, ...checks),
    seemsMate: seemsMateIn(1),
    seemsMateInTwo: seemsMateIn(2),
    seemsMateInThree: seemsMateIn(3),
    seemsThreat: isCheck ? 0 : hundredths(search.seemsWon(position.afterPass(), 1)),
    nodes: search.nodes,
  };
  position.undo();
  return sequel;
}
