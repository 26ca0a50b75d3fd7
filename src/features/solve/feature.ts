import type { Feature } from '../feature';
import { solveLocales } from './locales';

export const solve: Feature = { locales: solveLocales };
