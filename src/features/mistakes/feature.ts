import { MistakesCard } from './components/MistakesCard';
import type { Feature } from '../feature';
import { mistakesLocales } from './locales';

declare module '../../navigation/routes' {
  interface Routes {
    Mistakes: undefined;
  }
}

export const mistakes: Feature = {
  locales: mistakesLocales,
  screens: {
    Mistakes: () =>
      (require('./screens/MistakesScreen') as typeof import('./screens/MistakesScreen')).MistakesScreen,
  },
  homeCard: MistakesCard,
};
