import type { Group } from '../../training/nearest';
import { levelOffer } from './components/LevelOffer';
import { ThemesCard } from './components/ThemesCard';
import type { Feature } from '../feature';
import { browseLocales } from './locales';
import { LevelScreen } from './screens/LevelScreen';
import { PuzzleMapScreen } from './screens/PuzzleMapScreen';
import { ThemesScreen } from './screens/ThemesScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Level: undefined;
    Themes: undefined;
    PuzzleMap: Group;
  }
}

export const browse: Feature = {
  locales: browseLocales,
  screens: { Level: LevelScreen, Themes: ThemesScreen, PuzzleMap: PuzzleMapScreen },
  homeRows: [levelOffer],
  homeCard: ThemesCard,
};
