import { ProgressCard } from './components/ProgressCard';
import type { Feature } from '../feature';
import { progressLocales } from './locales';
import type { Overlooked } from './oversights';
import { OverlookedScreen } from './screens/OverlookedScreen';
import { ProgressScreen } from './screens/ProgressScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Progress: undefined;
    Overlooked: Overlooked;
  }
}

export const progress: Feature = {
  locales: progressLocales,
  screens: { Progress: ProgressScreen, Overlooked: OverlookedScreen },
  homeCard: ProgressCard,
};
