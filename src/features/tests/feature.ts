import type { TestSource } from '../../training/runPlan';
import { openTest } from '../../training/tests';
import { ResumeTestRow } from './components/ResumeTestRow';
import { TestsCard } from './components/TestsCard';
import type { Feature } from '../feature';
import { testsLocales } from './locales';
import { TestBuilderScreen } from './screens/TestBuilderScreen';
import { TestHistoryScreen } from './screens/TestHistoryScreen';
import { TestRunnerScreen } from './screens/TestRunnerScreen';
import { TestSummaryScreen } from './screens/TestSummaryScreen';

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
  screens: { TestBuilder: TestBuilderScreen, TestSummary: TestSummaryScreen, TestHistory: TestHistoryScreen },
  boardScreens: { TestRunner: TestRunnerScreen },
  homeRows: [{ applies: ({ player }) => openTest(player.runs) !== undefined, Row: ResumeTestRow }],
  homeCard: TestsCard,
};
