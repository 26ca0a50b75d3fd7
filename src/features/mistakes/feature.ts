import { MistakesCard } from './components/MistakesCard';
import type { Feature } from '../feature';
import { mistakesLocales } from './locales';
import { MistakesScreen } from './screens/MistakesScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Mistakes: undefined;
  }
}

export const mistakes: Feature = {
  locales: mistakesLocales,
  screens: { Mistakes: MistakesScreen },
  homeCard: MistakesCard,
};
