import type { Attempt } from '../../training/attempt';
import type { PracticeSource } from '../../training/practiceSource';
import type { Feature } from '../feature';
import { practiceLocales } from './locales';
import { PracticeScreen } from './screens/PracticeScreen';
import { PracticeSummaryScreen } from './screens/PracticeSummaryScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Practice: { puzzleId: string; source: PracticeSource };
    PracticeSummary: { source: PracticeSource; made: readonly Attempt[] };
  }
}

export const practice: Feature = {
  locales: practiceLocales,
  boardScreens: { Practice: PracticeScreen },
  screens: { PracticeSummary: PracticeSummaryScreen },
};
