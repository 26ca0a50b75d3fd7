import type { Feature } from '../feature';
import { coachLocales } from './locales';

export const coach: Feature = { locales: coachLocales };
