import type { EndingId } from '../../chess/endings/material';
import type { Feature } from '../feature';
import { endingsLocales } from './locales';

declare module '../../navigation/routes' {
  interface Routes {
    Ending: { id: EndingId };
  }
}

export const endings: Feature = {
  locales: endingsLocales,
  boardScreens: {
    Ending: () => (require('./screens/EndingScreen') as typeof import('./screens/EndingScreen')).EndingScreen,
  },
};
