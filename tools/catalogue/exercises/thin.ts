import { menIn } from '../../../src/catalogue/puzzle';
import { formatFen, parseFen } from '../../../src/chess/fen';
import { distanceBetween } from '../../../src/chess/geometry';
import { parseLine, type Ply } from '../../../src/chess/line';
import { matesInOne } from '../../../src/chess/mateInOne';
import { enemiesAttacking } from '../../../src/chess/patterns/mateNet';
import { colorOf, opposite, Role, ROLE_POINTS, roleOf } from '../../../src/chess/piece';
import type { Position } from '../../../src/chess/position';
import { capturedBy, isCheckmate, materialLead, squaresOf } from '../../../src/chess/rules';
import type { Square } from '../../../src/chess/square';
import { bestGain } from '../mining/sensibleMoves';
import { LARGEST_LEAD } from '../proof/fairness';
import { flawOf } from '../proof/prove';
import type { PuzzleLine } from '../puzzleLine';

const PROOF_BUDGET = 50_000;
/** A pawn this near its own king is a shelter, which makes a thin board look like a game. */
const SHELTER_DISTANCE = 2;

function fenWithout(position: Position, gone: readonly Square[]): string {
  return formatFen(position.withPieces(Object.fromEntries(gone.map((square) => [square, 0]))));
}

/** Even trades and single men, those farthest from the hunted king first. */
function removals(position: Position): Square[][] {
  const { board, turn } = position;
  const [defenders, attackers] = [turn, opposite(turn)].map((color) => squaresOf(position, color).slice(1));
  const points = (square: Square): number => ROLE_POINTS[roleOf(board[square])];
  const isShelter = (square: Square): boolean =>
    roleOf(board[square]) === Role.Pawn &&
    distanceBetween(square, position.kingOf(colorOf(board[square]))) <= SHELTER_DISTANCE;
  const idleness = (squares: Square[]): number =>
    squares.some(isShelter)
      ? 0
      : squares.reduce(
          (sum, square) => sum + points(square) + distanceBetween(square, position.kingOf(turn)),
          0,
        );
  const trades = attackers.flatMap((attacker) =>
    defenders
      .filter((defender) => points(defender) === points(attacker))
      .map((defender) => [attacker, defender]),
  );
  return [...trades, ...[...attackers, ...defenders].map((square) => [square])].sort(
    (first, second) => idleness(second) - idleness(first),
  );
}

/** What each move takes and who checks before it. With these the same, the moves mean what they did. */
function storyOf(plies: readonly Ply[]): string {
  return JSON.stringify(
    plies.map(({ before, move }) => [
      capturedBy(before, move),
      enemiesAttacking(before, before.kingOf(before.turn)),
    ]),
  );
}

/** Counts of what would make a board look composed, or blur its point. None may grow. */
function odditiesOf(plies: readonly Ply[]): number[] {
  const [{ before, after: start }] = plies;
  return [
    Math.max(1, bestGain(before)),
    Math.max(1, bestGain(start)),
    Math.max(LARGEST_LEAD, Math.abs(materialLead(start, start.turn))),
    matesInOne(before).length,
    matesInOne(plies[plies.length - 1].before).length,
  ];
}

function matingPlies({ fen, moves }: PuzzleLine): Ply[] | undefined {
  try {
    const plies = parseLine(fen, moves);
    return isCheckmate(plies[plies.length - 1].after) ? plies : undefined;
  } catch {
    // A man that moves, or that shields a king, was taken off.
    return undefined;
  }
}

/** The same moves with bystanders taken off while the proof holds, until `fewest` men are left or none can go. */
export function thinned(line: PuzzleLine, fewest: number): PuzzleLine {
  if (menIn(line) <= fewest) return line;
  const original = parseLine(line.fen, line.moves);
  const story = storyOf(original);
  const oddities = odditiesOf(original);
  const position = parseFen(line.fen);
  for (const gone of removals(position)) {
    const thinner = { fen: fenWithout(position, gone), moves: line.moves };
    const plies = matingPlies(thinner);
    const isAsGood =
      plies !== undefined &&
      storyOf(plies) === story &&
      odditiesOf(plies).every((count, index) => count <= oddities[index]) &&
      flawOf(thinner, PROOF_BUDGET) === undefined;
    if (isAsGood) return thinned(thinner, fewest);
  }
  return line;
}
