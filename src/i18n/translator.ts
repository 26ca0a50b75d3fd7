import { createInstance, type i18n } from 'i18next';
import { languageFor } from './language';
import { RESOURCES } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof RESOURCES.en;
  }
}

export function createTranslator(locale: string): i18n {
  const translator = createInstance();
  void translator.init({
    lng: languageFor(locale),
    resources: RESOURCES,
    defaultNS: 'common',
    initAsync: false,
    // React shows every string as text, so escaping would only garble names such as O'Neil.
    interpolation: { escapeValue: false },
  });
  return translator;
}
