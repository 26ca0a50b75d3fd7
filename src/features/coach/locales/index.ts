import type { Locales } from '../../../i18n/strings';
import notesEn from './en.json';
import notesEs from './es.json';
import ideasEn from './ideas/en.json';
import ideasEs from './ideas/es.json';
import matesEn from './mates/en.json';
import matesEs from './mates/es.json';
import motifsEn from './motifs/en.json';
import motifsEs from './motifs/es.json';
import namingEn from './naming/en.json';
import namingEs from './naming/es.json';

const en = { ...notesEn, ideas: ideasEn, naming: namingEn, patterns: { ...matesEn, ...motifsEn } };
const es = { ...notesEs, ideas: ideasEs, naming: namingEs, patterns: { ...matesEs, ...motifsEs } };

declare module '../../../i18n/strings' {
  interface Strings {
    coach: typeof en;
  }
}

export const coachLocales: Locales = { coach: { en, es } };
