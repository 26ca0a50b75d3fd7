import type { FirstStep } from '../firstSteps';
import { CHECK } from './firstSteps/check';
import { GAME_OVER } from './firstSteps/gameOver';
import { MATE_IN_ONE } from './firstSteps/mateInOne';
import { MATE_IN_TWO } from './firstSteps/mateInTwo';
import { REAL_GAMES } from './firstSteps/realGames';
import { TEAMWORK } from './firstSteps/teamwork';
import type { Step } from './lesson';

export { IDEA_LESSONS } from './ideaLessons';
export { MATE_LESSONS } from './mateLessons';

export const FIRST_LESSONS: Record<FirstStep, readonly Step[]> = {
  ...CHECK,
  ...GAME_OVER,
  ...MATE_IN_ONE,
  ...TEAMWORK,
  ...REAL_GAMES,
  ...MATE_IN_TWO,
};
