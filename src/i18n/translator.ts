import { createInstance, type i18n } from 'i18next';
import { languageFor } from './language';
import { commonLocales, type Locales, type Strings } from './strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Strings;
  }
}

export function createTranslator(locale: string, locales: readonly Locales[] = []): i18n {
  const language = languageFor(locale);
  const namespaces = [commonLocales, ...locales].flatMap((each) => Object.entries(each));
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: {
      [language]: Object.fromEntries(namespaces.map(([name, strings]) => [name, strings[language]])),
    },
    defaultNS: 'common',
    initAsync: false,
    // React shows every string as text, so escaping would only garble names such as O'Neil.
    interpolation: { escapeValue: false },
  });
  return translator;
}
