import type { Locales } from '../../../i18n/strings';
import { coachEn as en, coachEs as es } from './words';

declare module '../../../i18n/strings' {
  interface Strings {
    coach: typeof en;
  }
}

export const coachLocales: Locales = { coach: { en, es } };
