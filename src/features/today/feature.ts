import type { Feature } from '../feature';
import { reviewRow } from './components/ReviewRow';
import { TodayPanel } from './components/TodayPanel';
import { todayLocales } from './locales';
import { TodayScreen } from './screens/TodayScreen';
import { TodaySummaryScreen } from './screens/TodaySummaryScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Today: { runId: string };
    TodaySummary: { runId: string };
  }
}

export const today: Feature = {
  locales: todayLocales,
  screens: { TodaySummary: TodaySummaryScreen },
  boardScreens: { Today: TodayScreen },
  homePanel: TodayPanel,
  homeRows: [reviewRow],
};
