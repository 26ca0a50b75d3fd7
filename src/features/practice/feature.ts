import type { Attempt } from '../../training/attempt';
import type { PracticeSource } from '../../training/practiceSource';
import type { Feature } from '../feature';
import { practiceLocales } from './locales';

declare module '../../navigation/routes' {
  interface Routes {
    Practice: { puzzleId: string; source: PracticeSource };
    PracticeSummary: { source: PracticeSource; made: readonly Attempt[] };
  }
}

export const practice: Feature = {
  locales: practiceLocales,
  boardScreens: {
    Practice: () =>
      (require('./screens/PracticeScreen') as typeof import('./screens/PracticeScreen')).PracticeScreen,
  },
  screens: {
    PracticeSummary: () =>
      (require('./screens/PracticeSummaryScreen') as typeof import('./screens/PracticeSummaryScreen'))
        .PracticeSummaryScreen,
  },
};
