import { mateLength, type Problem } from '../src/catalogue/puzzle';
import { distanceBetween } from '../src/chess/geometry';
import { parseLine } from '../src/chess/line';
import { type Move, toOf } from '../src/chess/move';
import { attackersOf, checkingMoves, isCheckmate, legalMoves } from '../src/chess/rules';
import { formatUci } from '../src/chess/uci';
import type { Attempt, ResultKind, WrongMove } from '../src/training/attempt';
import { randomId } from '../test/fakes/seeded';

/** What draws a player's eye to a move. */
const APPEAL = { check: 3, safeSquare: 3, whim: 5 };

/** A first move that a player might well try: a check or a move towards the king, and seldom one that hangs a piece. */
function temptingMove({ fen, moves }: Problem, random: () => number): WrongMove | undefined {
  // The storage tests' puzzles have no positions.
  if (moves.length === 0) return undefined;
  const {
    before,
    move: right,
    after: { turn: defender },
  } = parseLine(fen, moves.slice(0, 2))[1];
  const checks = checkingMoves(before);
  const isNearTheKing = (move: Move): boolean => distanceBetween(toOf(move), before.kingOf(defender)) <= 2;
  const appealOf = (move: Move): number => {
    const isSafe = attackersOf(before, toOf(move), defender).length === 0;
    return (
      (checks.includes(move) ? APPEAL.check : 0) + (isSafe ? APPEAL.safeSquare : 0) + APPEAL.whim * random()
    );
  };
  const [best] = legalMoves(before)
    .filter(
      (move) =>
        move !== right && (checks.includes(move) ? !isCheckmate(before.after(move)) : isNearTheKing(move)),
    )
    .map((move) => ({ move, appeal: appealOf(move) }))
    .sort((one, other) => other.appeal - one.appeal);
  return best && { step: 1, uci: formatUci(best.move) };
}

/** An unrated attempt in no run. `slowness` scales the time that it takes. */
export function demoAttempt(
  {
    problem,
    result,
    startedAt,
    slowness = 1,
  }: { problem: Problem; result: ResultKind; startedAt: number; slowness?: number },
  random: () => number,
): Attempt {
  const activeMs = Math.round(slowness * Math.max(1, mateLength(problem)) * (4_000 + 30_000 * random() ** 2));
  return {
    id: randomId(random),
    puzzleId: problem.id,
    startedAt,
    endedAt: startedAt + activeMs,
    activeMs,
    result,
    hinted: false,
    rated: false,
    ratingDelta: 0,
    runId: undefined,
    wrongMove: result === 'failed' ? temptingMove(problem, random) : undefined,
  };
}
