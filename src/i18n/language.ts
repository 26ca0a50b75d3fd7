export type Language = 'en' | 'es';

export function languageFor(locale: string): Language {
  return locale.toLowerCase().startsWith('es') ? 'es' : 'en';
}
