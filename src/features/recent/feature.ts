import type { Feature } from '../feature';
import { recentLocales } from './locales';
import { RecentScreen } from './screens/RecentScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Recent: undefined;
  }
}

export const recent: Feature = { locales: recentLocales, screens: { Recent: RecentScreen } };
