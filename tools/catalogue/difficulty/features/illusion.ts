import { distanceBetween } from '../../../../src/chess/geometry';
import { MAX_MOVES, type Move } from '../../../../src/chess/move';
import * as moveGeneration from '../../../../src/chess/moveGeneration';
import type { Position } from '../../../../src/chess/position';

const { generateChecks, generateMoves } = moveGeneration;

const DEEPEST = 3;
const NEGLIGIBLE = 0.02;
const stack = new Int32Array(MAX_MOVES * 2 * DEEPEST);

/** A rough chance that the solver overlooks a defence: blocks and distant captures hide best. */
function chanceOfMissing(position: Position, defence: Move): number {
  const from = defence & 63;
  const to = (defence >> 6) & 63;
  const captures = position.board[to] !== 0;
  if (from === position.kingOf(position.turn)) return captures ? 0.05 : 0.25;
  if (!captures) return 0.4;
  return Math.min(0.08 * distanceBetween(from, to), 0.3);
}

/** Follows a run of checks as a player does who may overlook any defence. */
export class IllusionSearch {
  nodes = 0;

  /** Past `budget` positions, no further defence is followed up. */
  constructor(private readonly budget = 0) {}

  /** The chance that the side to move seems mated, now or within `checks` more checks. */
  seemsLost(position: Position, checks: number, floor = NEGLIGIBLE, start = 0): number {
    this.nodes++;
    const end = generateMoves(position, stack, start);
    let chance = 1;
    for (let index = start; index < end && chance > floor; index++) {
      const missed = chanceOfMissing(position, stack[index]);
      let answered = 0;
      if (checks > 0 && this.nodes < this.budget) {
        position.play(stack[index]);
        answered = this.seemsWon(position, checks, end);
        position.undo();
      }
      chance *= missed + (1 - missed) * answered;
    }
    return chance > floor ? chance : 0;
  }

  /** The chance that the side to move seems to mate within `checks` checks. */
  seemsWon(position: Position, checks: number, start = 0): number {
    const end = generateChecks(position, stack, start);
    let best = 0;
    for (let index = start; index < end && best < 1; index++) {
      position.play(stack[index]);
      best = Math.max(best, this.seemsLost(position, checks - 1, Math.max(best, NEGLIGIBLE), end));
      position.undo();
    }
    return best;
  }
}
