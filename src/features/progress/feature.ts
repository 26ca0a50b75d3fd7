import { ProgressCard } from './components/ProgressCard';
import type { Feature } from '../feature';
import { progressLocales } from './locales';
import { ProgressScreen } from './screens/ProgressScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Progress: undefined;
  }
}

export const progress: Feature = {
  locales: progressLocales,
  screens: { Progress: ProgressScreen },
  homeCard: ProgressCard,
};
