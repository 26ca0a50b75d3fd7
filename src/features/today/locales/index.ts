import type { Locales } from '../../../i18n/strings';
import en from './en.json';
import es from './es.json';

declare module '../../../i18n/strings' {
  interface Strings {
    today: typeof en;
  }
}

export const todayLocales: Locales = { today: { en, es } };
