import { useTranslation } from 'react-i18next';
import { languageFor } from '../../i18n/language';
import type { Words } from './course/lesson';

/** Puts a lesson's words into the player's language, as the text of a note. */
export function useWords(): (words: Words) => string {
  const language = languageFor(useTranslation().i18n.language);
  return (words) => words[language].replace(/\*(.+?)\*/g, '<b>$1</b>');
}
