import type { PracticeSource } from '../../training/practiceSource';
import { reviewRow } from './components/ReviewRow';
import type { Feature } from '../feature';
import { practiceLocales } from './locales';
import { PracticeScreen } from './screens/PracticeScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Practice: { puzzleId: string; source: PracticeSource };
  }
}

export const practice: Feature = {
  locales: practiceLocales,
  boardScreens: { Practice: PracticeScreen },
  homeRows: [reviewRow],
};
