import type { Attempt } from '../../training/attempt';
import type { Feature } from '../feature';
import { resultsLocales } from './locales';

declare module '../../navigation/routes' {
  interface Routes {
    /** `context` names the list that the attempts come from. */
    SecondLook: { attempts: readonly Attempt[]; index: number; context: string };
  }
}

export const results: Feature = {
  locales: resultsLocales,
  boardScreens: {
    SecondLook: () =>
      (require('./screens/SecondLookScreen') as typeof import('./screens/SecondLookScreen')).SecondLookScreen,
  },
};
