import en from './en.json';
import es from './es.json';
import ideasEn from './ideas/en.json';
import ideasEs from './ideas/es.json';
import matesEn from './mates/en.json';
import matesEs from './mates/es.json';
import motifsEn from './motifs/en.json';
import motifsEs from './motifs/es.json';
import namingEn from './naming/en.json';
import namingEs from './naming/es.json';

export const coachEn = { ...en, ideas: ideasEn, naming: namingEn, patterns: { ...matesEn, ...motifsEn } };
export const coachEs = { ...es, ideas: ideasEs, naming: namingEs, patterns: { ...matesEs, ...motifsEs } };
