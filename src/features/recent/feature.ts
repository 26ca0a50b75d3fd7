import type { Feature } from '../feature';
import { recentLocales } from './locales';

declare module '../../navigation/routes' {
  interface Routes {
    Recent: undefined;
  }
}

export const recent: Feature = {
  locales: recentLocales,
  screens: {
    Recent: () => (require('./screens/RecentScreen') as typeof import('./screens/RecentScreen')).RecentScreen,
  },
};
