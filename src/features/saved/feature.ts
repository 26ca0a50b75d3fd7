import type { Feature } from '../feature';
import { savedLocales } from './locales';
import { SavedRoundScreen } from './screens/SavedRoundScreen';
import { SavedScreen } from './screens/SavedScreen';
import { SavedSummaryScreen } from './screens/SavedSummaryScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Saved: undefined;
    SavedRound: { runId: string };
    SavedSummary: { runId: string };
  }
}

export const saved: Feature = {
  locales: savedLocales,
  screens: { Saved: SavedScreen, SavedSummary: SavedSummaryScreen },
  boardScreens: { SavedRound: SavedRoundScreen },
};
