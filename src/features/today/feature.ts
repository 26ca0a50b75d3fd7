import type { Feature } from '../feature';
import { reviewRow } from './components/ReviewRow';
import { TodayPanel } from './components/TodayPanel';
import { todayLocales } from './locales';

declare module '../../navigation/routes' {
  interface Routes {
    Today: { runId: string };
    TodaySummary: { runId: string };
  }
}

export const today: Feature = {
  locales: todayLocales,
  screens: {
    TodaySummary: () =>
      (require('./screens/TodaySummaryScreen') as typeof import('./screens/TodaySummaryScreen'))
        .TodaySummaryScreen,
  },
  boardScreens: {
    Today: () => (require('./screens/TodayScreen') as typeof import('./screens/TodayScreen')).TodayScreen,
  },
  homePanel: TodayPanel,
  homeRows: [reviewRow],
};
