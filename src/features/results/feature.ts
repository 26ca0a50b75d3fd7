import type { Feature } from '../feature';
import { resultsLocales } from './locales';

export const results: Feature = { locales: resultsLocales };
