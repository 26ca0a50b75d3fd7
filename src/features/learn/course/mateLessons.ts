import type { PatternLesson } from './lesson';

export const MATE_LESSONS: readonly PatternLesson[] = [];
