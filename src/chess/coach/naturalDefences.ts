import { Geometry, squaresBetween } from '../geometry';
import { makePly, type Ply } from '../line';
import { checkMates } from '../mateInOne';
import { fromOf, type Move, toOf } from '../move';
import { givesCheck } from '../moveGeneration';
import type { Position } from '../position';
import { checkingMoves, legalMoves } from '../rules';
import { bestExchange, exchangeGain, pointsTaken } from './material';

const { REACHED_BY } = Geometry;

/** What makes a defence natural, in pawns. */
const APPEAL = {
  mate: 100,
  check: 0.6,
  guard: 0.3,
  obstruction: 0.2,
  kingMove: 0.1,
  passive: -0.4,
  spiteCheck: -20,
};

export interface Candidate {
  readonly ply: Ply;
  /** The piece that moves is lost for less than it is worth. */
  readonly isGiveAway: boolean;
}

interface Rated {
  readonly move: Move;
  readonly appeal: number;
  /** Undefined until what the move loses has been counted. */
  readonly isGiveAway?: boolean;
}

/** Rates how far a move gets in the way of the solver's moves in a line. */
function hindranceTo(solution: readonly Ply[], position: Position): (move: Move) => number {
  const attacks = solution.filter((_, index) => index % 2 === 0).map(({ move }) => move);
  const targets = attacks.map(toOf);
  const paths = attacks.flatMap((move) => [fromOf(move), ...squaresBetween(fromOf(move), toOf(move))]);
  const king = position.kingOf(position.turn);
  return (move) => {
    const from = move & 63;
    const to = (move >> 6) & 63;
    if (from === king) return APPEAL.kingMove;
    const pieceBit = 1 << position.board[from];
    const guards = targets.some(
      (target) =>
        REACHED_BY[(to << 6) | target] & pieceBit &&
        position.isClear(to, target) &&
        !position.attacks(from, target),
    );
    return (guards ? APPEAL.guard : 0) + (paths.includes(to) ? APPEAL.obstruction : 0);
  };
}

function checkAppeal(position: Position, move: Move): number {
  if (!givesCheck(position, move)) return 0;
  return checkMates(position, move) ? APPEAL.mate : APPEAL.check;
}

function lessDrawbacks(position: Position, { move, appeal }: Rated): Rated {
  const taken = pointsTaken(position, move);
  position.play(move);
  const lostOnArrival = exchangeGain(position, toOf(move));
  const isGiveAway = lostOnArrival > taken;
  let rest = appeal - Math.max(lostOnArrival, bestExchange(position));
  if (position.isCheck()) rest += isGiveAway ? APPEAL.spiteCheck : 0;
  else if (checkingMoves(position.afterPass()).length === 0) rest += APPEAL.passive;
  position.undo();
  return { move, isGiveAway, appeal: rest };
}

/** Every legal move, the most natural first. Counting losses is slow, so it waits until a move leads. */
export function* naturalDefences(position: Position, solution: readonly Ply[]): Generator<Candidate> {
  const hindrance = hindranceTo(solution, position);
  const queue: Rated[] = legalMoves(position)
    .map((move) => ({
      move,
      appeal: pointsTaken(position, move) + hindrance(move) + checkAppeal(position, move),
    }))
    .sort((first, second) => second.appeal - first.appeal);
  for (let leader = queue.shift(); leader; leader = queue.shift()) {
    if (leader.isGiveAway === undefined) {
      const rated = lessDrawbacks(position, leader);
      let place = 0;
      while (place < queue.length && queue[place].appeal > rated.appeal) place++;
      queue.splice(place, 0, rated);
    } else {
      yield { ply: makePly(position, leader.move), isGiveAway: leader.isGiveAway };
    }
  }
}
