import type { PatternLesson } from './lesson';

export const IDEA_LESSONS: readonly PatternLesson[] = [];
