import en from './en.json';
import es from './es.json';
import matesEn from './mates/en.json';
import matesEs from './mates/es.json';
import motifsEn from './motifs/en.json';
import motifsEs from './motifs/es.json';

export const coachEn = { ...en, patterns: { ...matesEn, ...motifsEn } };
export const coachEs = { ...es, patterns: { ...matesEs, ...motifsEs } };
