import { createElement } from 'react';
import type { Feature } from '../feature';
import { homeLocales } from './locales';
import { HomeScreen } from './screens/HomeScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Home: undefined;
  }
}

export function homeFor(features: readonly Feature[]): Feature {
  return { locales: homeLocales, screens: { Home: () => createElement(HomeScreen, { features }) } };
}
