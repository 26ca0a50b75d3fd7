import type { Locales } from '../../../i18n/strings';
import en from './en.json';
import es from './es.json';

declare module '../../../i18n/strings' {
  interface Strings {
    recent: typeof en;
  }
}

export const recentLocales: Locales = { recent: { en, es } };
