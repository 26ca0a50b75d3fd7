import type { Feature } from '../feature';
import { savedLocales } from './locales';

declare module '../../navigation/routes' {
  interface Routes {
    Saved: undefined;
    SavedRound: { runId: string };
    SavedSummary: { runId: string };
  }
}

export const saved: Feature = {
  locales: savedLocales,
  screens: {
    Saved: () => (require('./screens/SavedScreen') as typeof import('./screens/SavedScreen')).SavedScreen,
    SavedSummary: () =>
      (require('./screens/SavedSummaryScreen') as typeof import('./screens/SavedSummaryScreen'))
        .SavedSummaryScreen,
  },
  boardScreens: {
    SavedRound: () =>
      (require('./screens/SavedRoundScreen') as typeof import('./screens/SavedRoundScreen')).SavedRoundScreen,
  },
};
