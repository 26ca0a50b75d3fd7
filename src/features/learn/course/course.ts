import { loadExercises } from '../../../catalogue/exercises';
import type { Problem } from '../../../catalogue/puzzle';
import type { Tag } from '../../../chess/patterns/tags';
import { FIRST_STEPS, type FirstStep, isFirstStep } from '../firstSteps';
import type * as Contents from './contents';
import { type PatternLesson, show, solve, type Step } from './lesson';

export type LessonId = FirstStep | Tag;

/** Launch and Home need none of the diagrams and words. */
export function loadCourse(): typeof Contents {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would run at launch
  return require('./contents');
}

function patternLessons(): PatternLesson[] {
  const { MATE_LESSONS, IDEA_LESSONS } = loadCourse();
  return [...MATE_LESSONS, ...IDEA_LESSONS];
}

/** In teaching order. */
export function lessonIds(): LessonId[] {
  return [...FIRST_STEPS, ...patternLessons().map(({ tag }) => tag)];
}

export function stepsOf(id: LessonId): readonly Step[] {
  if (isFirstStep(id)) return loadCourse().FIRST_LESSONS[id];
  const lesson = patternLessons().find(({ tag }) => tag === id);
  if (!lesson) throw new Error(`The pattern ${id} has no lesson`);
  const { picture, line, words, example, exercises } = lesson;
  return [show({ ...picture, line, words }), { kind: 'example', exercise: example }, ...solve(exercises)];
}

export function exerciseOf(exercise: string | Problem): Problem {
  const problem = typeof exercise === 'string' ? loadExercises().find(exercise) : exercise;
  if (!problem) throw new Error(`There is no exercise ${exercise}`);
  return problem;
}
