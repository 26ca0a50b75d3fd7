import type { EndingId } from '../../chess/endings/material';
import type { Feature } from '../feature';
import { endingsLocales } from './locales';
import { EndingScreen } from './screens/EndingScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Ending: { id: EndingId };
  }
}

export const endings: Feature = { locales: endingsLocales, boardScreens: { Ending: EndingScreen } };
