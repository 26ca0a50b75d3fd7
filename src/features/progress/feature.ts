import { ProgressCard } from './components/ProgressCard';
import type { Feature } from '../feature';
import { progressLocales } from './locales';
import type { Overlooked } from './oversights';

declare module '../../navigation/routes' {
  interface Routes {
    Progress: undefined;
    Overlooked: Overlooked;
  }
}

export const progress: Feature = {
  locales: progressLocales,
  screens: {
    Progress: () =>
      (require('./screens/ProgressScreen') as typeof import('./screens/ProgressScreen')).ProgressScreen,
    Overlooked: () =>
      (require('./screens/OverlookedScreen') as typeof import('./screens/OverlookedScreen')).OverlookedScreen,
  },
  homeCard: ProgressCard,
};
