import type { Feature } from '../feature';
import { SprintCard } from './components/SprintCard';
import { sprintLocales } from './locales';
import { SprintScreen } from './screens/SprintScreen';
import { SprintStartScreen } from './screens/SprintStartScreen';
import { SprintSummaryScreen } from './screens/SprintSummaryScreen';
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
  screens: { SprintStart: SprintStartScreen, SprintSummary: SprintSummaryScreen },
  boardScreens: { Sprint: SprintScreen },
  homeCard: SprintCard,
};
