import boardEn from '../board/locales/en.json';
import boardEs from '../board/locales/es.json';
import browseEn from '../features/browse/locales/en.json';
import browseEs from '../features/browse/locales/es.json';
import { coachEn, coachEs } from '../features/coach/locales/words';
import homeEn from '../features/home/locales/en.json';
import homeEs from '../features/home/locales/es.json';
import mistakesEn from '../features/mistakes/locales/en.json';
import mistakesEs from '../features/mistakes/locales/es.json';
import profilesEn from '../features/profiles/locales/en.json';
import profilesEs from '../features/profiles/locales/es.json';
import progressEn from '../features/progress/locales/en.json';
import progressEs from '../features/progress/locales/es.json';
import recoveryEn from '../features/recovery/locales/en.json';
import recoveryEs from '../features/recovery/locales/es.json';
import settingsEn from '../features/settings/locales/en.json';
import settingsEs from '../features/settings/locales/es.json';
import solveEn from '../features/solve/locales/en.json';
import solveEs from '../features/solve/locales/es.json';
import testsEn from '../features/tests/locales/en.json';
import testsEs from '../features/tests/locales/es.json';
import commonEn from './locales/en.json';
import commonEs from './locales/es.json';

const en = {
  common: commonEn,
  board: boardEn,
  browse: browseEn,
  coach: coachEn,
  home: homeEn,
  mistakes: mistakesEn,
  profiles: profilesEn,
  progress: progressEn,
  recovery: recoveryEn,
  settings: settingsEn,
  solve: solveEn,
  tests: testsEn,
};

// Typed as the English, so that a missing Spanish key fails the type check.
const es: typeof en = {
  common: commonEs,
  board: boardEs,
  browse: browseEs,
  coach: coachEs,
  home: homeEs,
  mistakes: mistakesEs,
  profiles: profilesEs,
  progress: progressEs,
  recovery: recoveryEs,
  settings: settingsEs,
  solve: solveEs,
  tests: testsEs,
};

export const RESOURCES = { en, es };
