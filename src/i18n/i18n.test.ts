import { stringsIn } from '../../test/stringsIn';
import { stopwatchText, formatsFor } from './formats';
import { languageFor } from './language';
import { spokenMove } from './notation';
import { createTranslator } from './translator';

const [english, spanish] = ['en', 'es'].map((language) => {
  const { t } = createTranslator(language);
  return { t, ...formatsFor(language, t) };
});

const variablesByKey = (strings) =>
  Object.fromEntries(
    Object.entries(strings).map(([key, text]) => [
      key,
      [...new Set(text.match(/(?<=\{\{)\w+|<\w+\/>/g))].sort(),
    ]),
  );

test('both languages have the same keys, with the same variables', () => {
  expect(variablesByKey(stringsIn('es'))).toEqual(variablesByKey(stringsIn('en')));
});

// i18next would fill a later variable into a name that looks like its placeholder.
test('a name is always the only variable in its string', () => {
  const withNames = Object.values(variablesByKey(stringsIn('en'))).filter((names) => names.includes('name'));
  expect(new Set(withNames.flat())).toEqual(new Set(['name']));
});

test('any locale that starts with "es" is Spanish, and any other English', () => {
  expect(['es', 'es-419', 'ES_es', 'de-DE', 'ca-ES', ''].map(languageFor)).toEqual([
    'es',
    'es',
    'es',
    'en',
    'en',
    'en',
  ]);
});

test('numbers, plurals, dates and moves follow the language', () => {
  const now = new Date(2026, 2, 10, 0, 30).getTime();
  const sample = ({ t, rating, ratingChange, day }) => [
    rating(15100),
    ratingChange(-90),
    ratingChange(0, true),
    t('puzzles', { count: 1 }),
    t('puzzles', { count: 12017 }),
    day(now - 3_600_000, now),
    day(new Date(2026, 0, 5).getTime(), now),
    spokenMove('exd8=N#', t),
  ];
  expect(sample(english)).toEqual([
    '1510.0',
    '−9.0',
    '−0.0',
    '1 puzzle',
    '12,017 puzzles',
    'Yesterday',
    'Jan 5, 2026',
    'e takes d8 promotes to Knight checkmate',
  ]);
  expect(sample(spanish)).toEqual([
    '1510,0',
    '−9,0',
    '−0,0',
    '1 problema',
    '12.017 problemas',
    'Ayer',
    '5 ene 2026',
    'e por d8 corona Caballo jaque mate',
  ]);
});

test('durations read as on a stopwatch', () => {
  expect([999, 25_000, 750_000, 3_723_000].map(stopwatchText)).toEqual(['0:00', '0:25', '12:30', '1:02:03']);
});
