import { createInstance } from 'i18next';
import { deviationsAt, finish, puzzlesWhere, seededPick } from '../../../test/coach/deviations';
import { refute } from '../../chess/coach/refutation';
import { parseLine } from '../../chess/line';
import en from './locales/en.json';
import es from './locales/es.json';
import { sentenceOf } from './sentence';

const translator = createInstance();
translator.init({ resources: { en: { coach: en }, es: { coach: es } }, initAsync: false });

function written(refutation, language) {
  const { key, values, moves } = sentenceOf(refutation);
  return translator
    .t(key, { ...values, ns: 'coach', lng: language })
    .replace(/<(\w+)\/>/g, (_, tag) => moves[tag]);
}

test.each([
  [
    '7k/8/6K1/8/8/8/8/5Q2 w - - 0 1',
    'f1f8',
    'f1f7',
    'Qf7 is stalemate: Black is not in check and has no legal move.',
    'Qf7 ahoga al rey: las negras no están en jaque y no tienen jugada legal.',
  ],
  [
    '7k/8/6K1/8/8/8/8/5Q2 w - - 0 1',
    'f1f8',
    'f1e1',
    'Qe1 still forces mate, but too slowly: it is not mate yet, and Black can play Kg8.',
    'Qe1 también lleva al mate, pero tarde: todavía no es mate y las negras pueden jugar Kg8.',
  ],
  [
    '4r1k1/4q3/8/8/8/8/5PPP/3R2K1 b - - 0 1',
    'e7e1 d1e1 e8e1',
    'e7e3',
    'Qe3 does not threaten mate in 1, and White takes the queen with fxe3.',
    'Qe3 no amenaza mate en 1 y las blancas capturan la dama con fxe3.',
  ],
  [
    '6k1/3r1ppp/8/8/8/8/5PPP/4R1K1 w - - 0 1',
    'e1e8',
    'e1e7',
    'Re7 is not mate: it gives no check, and Black takes the rook with Rxe7.',
    'Re7 no es mate: no da jaque y las negras capturan la torre con Rxe7.',
  ],
  [
    '2kr3r/pp1nbppp/2p1p1b1/8/5B2/2P2QNP/PPq1BPP1/R4RK1 w - - 0 1',
    'f3c6 b7c6 e2a6',
    'e2a6',
    'Ba6 threatens Qxc6#, but Black guards c6 with Nb8.',
    'Ba6 amenaza Qxc6#, pero las negras defienden c6 con Nb8.',
  ],
])('in %s, solved by %s, it explains %s', (fen, solution, wrong, english, spanish) => {
  const refutation = finish(refute(parseLine(fen, [wrong])[0], parseLine(fen, solution.split(' '))));
  expect([written(refutation, 'en'), written(refutation, 'es')]).toEqual([english, spanish]);
});

test('every sentence is complete and short in both languages', () => {
  const pick = seededPick(1);
  const puzzles = puzzlesWhere(({ mateIn }) => mateIn <= 3);
  const sentences = Array.from({ length: 40 }, () => deviationsAt(pick(puzzles), 1))
    .flat()
    .map(({ ply, solution }) => finish(refute(ply, solution)))
    .flatMap((refutation) => [written(refutation, 'en'), written(refutation, 'es')]);
  expect(sentences.length).toBeGreaterThan(500);
  expect(sentences.filter((text) => text.length > 105 || /undefined|[<{$]|\w\.\w/.test(text))).toEqual([]);
});

test('each Spanish sentence uses the same moves and values as the English', () => {
  const slotsOf = (locale) =>
    JSON.stringify(locale.refutation, (_, text) =>
      typeof text === 'string'
        ? text
            .match(/<\w+\/>|{{\w+}}/g)
            .sort()
            .join()
        : text,
    );
  expect(slotsOf(es)).toBe(slotsOf(en));
});
