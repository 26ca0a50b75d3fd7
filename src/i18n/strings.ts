import type { Language } from './language';
import en from './locales/en.json';
import es from './locales/es.json';

/** The English strings by namespace. Whoever has strings adds them, in its `locales/index.ts`. */
export interface Strings {
  common: typeof en;
}

/** Typed as the English, so that a missing Spanish key fails the type check. */
export type Locales = { readonly [Namespace in keyof Strings]?: Record<Language, Strings[Namespace]> };

export const commonLocales: Locales = { common: { en, es } };
