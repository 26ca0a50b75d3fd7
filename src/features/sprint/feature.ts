import type { Feature } from '../feature';
import { SprintCard } from './components/SprintCard';
import { sprintLocales } from './locales';
import type { SprintPace } from './sprints';

declare module '../../navigation/routes' {
  interface Routes {
    SprintStart: undefined;
    Sprint: { runId: string; pace: SprintPace };
    SprintSummary: Routes['Sprint'];
  }
}

export const sprint: Feature = {
  locales: sprintLocales,
  screens: {
    SprintStart: () =>
      (require('./screens/SprintStartScreen') as typeof import('./screens/SprintStartScreen'))
        .SprintStartScreen,
    SprintSummary: () =>
      (require('./screens/SprintSummaryScreen') as typeof import('./screens/SprintSummaryScreen'))
        .SprintSummaryScreen,
  },
  boardScreens: {
    Sprint: () => (require('./screens/SprintScreen') as typeof import('./screens/SprintScreen')).SprintScreen,
  },
  homeCard: SprintCard,
};
