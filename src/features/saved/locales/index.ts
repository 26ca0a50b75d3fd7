import type { Locales } from '../../../i18n/strings';
import en from './en.json';
import es from './es.json';

declare module '../../../i18n/strings' {
  interface Strings {
    saved: typeof en;
  }
}

export const savedLocales: Locales = { saved: { en, es } };
