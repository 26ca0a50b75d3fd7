import type { Feature } from '../feature';
import { recoveryLocales } from './locales';

export const recovery: Feature = { locales: recoveryLocales };
