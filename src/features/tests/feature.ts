import type { TestSource } from '../../training/runPlan';
import { openTest } from '../../training/tests';
import { ResumeTestRow } from './components/ResumeTestRow';
import { TestsCard } from './components/TestsCard';
import type { Feature } from '../feature';
import { testsLocales } from './locales';

declare module '../../navigation/routes' {
  interface Routes {
    TestBuilder: { source: TestSource };
    TestRunner: { runId: string };
    TestSummary: { runId: string };
    TestHistory: undefined;
  }
}

export const tests: Feature = {
  locales: testsLocales,
  screens: {
    TestBuilder: () =>
      (require('./screens/TestBuilderScreen') as typeof import('./screens/TestBuilderScreen'))
        .TestBuilderScreen,
    TestSummary: () =>
      (require('./screens/TestSummaryScreen') as typeof import('./screens/TestSummaryScreen'))
        .TestSummaryScreen,
    TestHistory: () =>
      (require('./screens/TestHistoryScreen') as typeof import('./screens/TestHistoryScreen'))
        .TestHistoryScreen,
  },
  boardScreens: {
    TestRunner: () =>
      (require('./screens/TestRunnerScreen') as typeof import('./screens/TestRunnerScreen')).TestRunnerScreen,
  },
  homeRows: [{ applies: ({ player }) => openTest(player.runs) !== undefined, Row: ResumeTestRow }],
  homeCard: TestsCard,
};
