import { createElement, type ReactNode } from 'react';
import type { Feature } from '../feature';
import { homeLocales } from './locales';
import { HomeScreen } from './screens/HomeScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Home: undefined;
  }
}

export function homeFor(features: readonly Feature[]): Feature {
  const Home = (): ReactNode => createElement(HomeScreen, { features });
  return { locales: homeLocales, screens: { Home: () => Home } };
}
