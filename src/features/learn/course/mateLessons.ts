import type { PatternLesson } from './lesson';
import { ADVANCED_MATES } from './mates/advanced';
import { BASIC_MATES } from './mates/basic';

/** In teaching order. */
export const MATE_LESSONS: readonly PatternLesson[] = [...BASIC_MATES, ...ADVANCED_MATES];
