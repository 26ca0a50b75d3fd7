import type { Group } from '../../training/nearest';
import { levelOffer } from './components/LevelOffer';
import { ThemesCard } from './components/ThemesCard';
import type { Feature } from '../feature';
import { browseLocales } from './locales';

declare module '../../navigation/routes' {
  interface Routes {
    Level: undefined;
    Themes: undefined;
    PuzzleMap: Group;
  }
}

export const browse: Feature = {
  locales: browseLocales,
  screens: {
    Level: () => (require('./screens/LevelScreen') as typeof import('./screens/LevelScreen')).LevelScreen,
    Themes: () => (require('./screens/ThemesScreen') as typeof import('./screens/ThemesScreen')).ThemesScreen,
    PuzzleMap: () =>
      (require('./screens/PuzzleMapScreen') as typeof import('./screens/PuzzleMapScreen')).PuzzleMapScreen,
  },
  homeRows: [levelOffer],
  homeCard: ThemesCard,
};
