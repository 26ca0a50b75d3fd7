import { mateLength, menIn, type Problem, solverOf } from '../../../src/catalogue/puzzle';
import { decisivePins } from '../../../src/chess/ideas/guards';
import { parseLine, type Ply } from '../../../src/chess/line';
import { promotionOf, toOf } from '../../../src/chess/move';
import { COLOR_NAMES, Role, ROLE_NAMES, roleOf } from '../../../src/chess/piece';
import { SPARSE_MEN } from './forms';

export type RatedLine = Pick<Problem, 'fen' | 'moves' | 'difficulty'>;

/** A kind of exercise of which lessons or sprints need so many. */
export interface Quota {
  readonly name: string;
  readonly least: number;
  readonly fits: (exercise: RatedLine) => boolean;
}

const STEP_WIDTH = 100;
const EASIEST_STEP = 500;
/** For each colour, step by step: the model rates few mates under 800, and the catalogue takes over at 1200. */
const STEP_SIZES = [20, 45, 95, 140, 160, 160, 160, ...Array<number>(12).fill(60)];
const COMBINATIONS_IN_STEP = [0, 0, 5, 15, 35, 60, 80, ...Array<number>(12).fill(45)];
const FIRST_STEPS_CEILING = 1200;
const MATING_ROLES = [Role.Pawn, Role.Knight, Role.Bishop, Role.Rook, Role.Queen];

const isSparse = (exercise: RatedLine): boolean => menIn(exercise) <= SPARSE_MEN;

function isFirstMate(exercise: RatedLine, length: number): boolean {
  return (
    mateLength(exercise) === length &&
    exercise.difficulty < FIRST_STEPS_CEILING &&
    solverOf(exercise) === 'white' &&
    isSparse(exercise)
  );
}

function firstMatesInOne(how: string, least: number, holds: (mate: Ply) => boolean): Quota {
  return {
    name: `easy sparse mates in 1 for White ${how}`,
    least,
    fits: (exercise) => isFirstMate(exercise, 1) && holds(parseLine(exercise.fen, exercise.moves)[1]),
  };
}

function isGivenBy(role: Role, { move, after }: Ply): boolean {
  const square = toOf(move);
  return (
    !promotionOf(move) &&
    roleOf(after.board[square]) === role &&
    after.attacks(square, after.kingOf(after.turn))
  );
}

/** A sprint keeps one colour, so each colour needs every difficulty. */
function stepQuotas(sizes: readonly number[], shortest: number): Quota[][] {
  return sizes.map((least, step) =>
    COLOR_NAMES.map((color) => ({
      name: `mates in ${shortest} or more for ${color} in the ${EASIEST_STEP + step * STEP_WIDTH}s`,
      least,
      fits: (exercise) =>
        Math.floor((exercise.difficulty - EASIEST_STEP) / STEP_WIDTH) === step &&
        mateLength(exercise) >= shortest &&
        solverOf(exercise) === color,
    })),
  );
}

const STEP_QUOTAS = stepQuotas(STEP_SIZES, 1);
const SCARCE_STEPS = 3;

/** The scarcest first, since a puzzle gives one exercise. An exercise counts for every quota that it fits. */
export const QUOTAS: readonly Quota[] = [
  firstMatesInOne('by promotion', 6, ({ move }) => promotionOf(move) !== undefined),
  firstMatesInOne('with a pin', 8, ({ after }) => decisivePins(after).length > 0),
  ...MATING_ROLES.map((role) =>
    firstMatesInOne(`by a ${ROLE_NAMES[role]}`, 12, (mate) => isGivenBy(role, mate)),
  ),
  { name: 'easy sparse mates in 2 for White', least: 60, fits: (exercise) => isFirstMate(exercise, 2) },
  ...stepQuotas(COMBINATIONS_IN_STEP, 2).flat(),
  ...STEP_QUOTAS.slice(0, SCARCE_STEPS).flat(),
  {
    name: `under ${FIRST_STEPS_CEILING} with ${SPARSE_MEN} men or fewer`,
    least: 450,
    fits: (exercise) => exercise.difficulty < FIRST_STEPS_CEILING && isSparse(exercise),
  },
  ...STEP_QUOTAS.slice(SCARCE_STEPS).flat(),
];
