import { METHODS } from '../src/features/endings/method/methods';
import * as course from '../src/features/learn/course/contents';
import { flatten } from './flatten';
import { stringsIn } from './stringsIn';

const lessonWords = Object.entries(flatten(JSON.parse(JSON.stringify({ ...course, METHODS }))))
  .filter(([key]) => key.endsWith('.es'))
  .map(([, text]) => text);
const spanish = [...Object.values(stringsIn('es')), ...lessonWords];

// A beginner takes a second word for a second thing.
test.each([
  ['borde', /\bbandas?\b/i],
  ['esquina', /\brinc[oó]n/i],
  ['defiende', /\bprote[gc]/i],
  ['controla', /\b(vigil|domin)a/i],
  ['dama', /\breinas?\b/i],
  ['jugada', /\bmovimientos?\b/i],
])('Spanish says "%s" everywhere, in the lessons as in the coach', (word, synonyms) => {
  expect(lessonWords.some((text) => text.includes(word))).toBe(true);
  expect(spanish.filter((text) => synonyms.test(text))).toEqual([]);
});
