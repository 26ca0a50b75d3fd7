import { sampleLines } from '../../../../test/coach/ideaReferee';
import { loadBundledCatalogue } from '../../../catalogue/bundled';
import { findProblem } from '../../../catalogue/findProblem';
import { parseFen } from '../../../chess/fen';
import { parseLine } from '../../../chess/line';
import { fromOf, toOf } from '../../../chess/move';
import { squareName } from '../../../chess/square';
import { createTranslator } from '../../../i18n/translator';
import { NOTE_ROOM } from '../fitting';
import { coachLocales } from '../locales';
import { arrowOf, plainText } from '../note';
import { ideaHint } from './ideaHint';
import { mateNote } from './mateNote';
import { solutionNote } from './solutionNote';

const LANGUAGES = ['en', 'es'].map((code) => createTranslator(code, [coachLocales]).getFixedT(null, 'coach'));
const [english] = LANGUAGES;
const catalogue = loadBundledCatalogue();

function lineOf(id) {
  const { fen, moves } = findProblem(catalogue, id);
  return parseLine(fen, moves);
}

const inBoth = (write) => LANGUAGES.map((t) => plainText(write(t).text));

test('a note shows the reply and the move that it makes possible, and names the idea first', () => {
  const line = lineOf('17s9dmkk');
  expect(solutionNote(english, line, 1)).toEqual({
    text: '<good>Rg1</good> would be mate, but White’s queen guards g1. This check draws her away to e4.',
    patterns: ['deflection', 'sacrifice'],
    marks: [
      { kind: 'good', square: toOf(line[3].move) },
      arrowOf(line[2].move, 'defence'),
      arrowOf(line[3].move, 'good'),
    ],
  });
  expect(inBoth((t) => ideaHint(t, line, 1))).toEqual([
    'White’s queen guards a square that you need. Draw her away.',
    'La dama blanca defiende una casilla que necesitas. Desvíala.',
  ]);
});

test.each([
  [
    'ag3ormhf',
    5,
    'Qh8 would be mate, but the king has e7. This check makes its own rook fill that square.',
    'Qh8 sería mate, pero el rey tiene e7. Este jaque hace que su propia torre ocupe esa casilla.',
  ],
  [
    '946vcbx2',
    1,
    'Bxg6 would be mate, but the f7 pawn closes the e8–h5 diagonal. This check draws it off to e6.',
    'Bxg6 sería mate, pero el peón de f7 cierra la diagonal e8–h5. Este jaque lo desvía a e6.',
  ],
  [
    'kyc1vpum',
    1,
    'You give up the rook to lure the king to f7. There Qf8 is mate, as your rook protects the queen.',
    'Entregas la torre para atraer al rey a f7. Allí Qf8 es mate, porque tu torre defiende la dama.',
  ],
  [
    '955chcg4',
    1,
    'The bishop guarded d8, but on e7 the knight cuts it off. Rxd8# follows.',
    'El alfil defendía d8, pero el caballo lo intercepta en e7. Sigue Rxd8#.',
  ],
  [
    '3pli5apx',
    1,
    'The f7 pawn cannot take on g6: your f4 rook pins it. After Kg8 comes Nf6#.',
    'El peón de f7 no puede capturar en g6: tu torre de f4 lo clava. Tras Kg8 llega Nf6#.',
  ],
  [
    '3qwn88vw',
    3,
    'Zugzwang: you threaten no mate in 1, but Black must move, and every move allows one. After g5 comes Qf7#.',
    'Zugzwang: no amenazas mate en 1, pero las negras deben mover y toda jugada lo permite. A g5 sigue Qf7#.',
  ],
  [
    'nfqefyon',
    5,
    'This check drives the king to g2, on its way to h4. Next comes Rg1+, backed up by your f3 knight.',
    'Este jaque lleva al rey a g2, camino de h4. Sigue Rg1+, con el apoyo de tu caballo de f3.',
  ],
  [
    'phmzlp16',
    1,
    'After Qg7+ at once, the king would take the queen. Now the bishop backs her up. The threat is Qg7#.',
    'Con Qg7+ directo, el rey capturaba la dama. Ahora el alfil la apoya. Amenazas Qg7#.',
  ],
  [
    'phmzlp16',
    2,
    'The threat was Qg7#, and this check only buys time. No other move lasts longer.',
    'Amenazabas Qg7#, y este jaque solo gana tiempo. Ninguna otra jugada resiste más.',
  ],
  [
    'phmzlp16',
    4,
    'This stops Qg7# for now, but exf5 takes the knight. No other move lasts longer.',
    'Evita Qg7# de momento, pero exf5 captura el caballo. Ninguna otra jugada resiste más.',
  ],
  [
    'phmzlp16',
    6,
    'Nothing stops Qg7#: it follows whatever Black plays.',
    'Nada evita Qg7#: llega jueguen lo que jueguen las negras.',
  ],
  [
    'cd3ac6yg',
    2,
    'Both other moves lose faster: Ke2 allows Qf2#, and Qf2 allows Qxf2#.',
    'Las otras dos jugadas pierden antes: Ke2 permite Qf2#, y Qf2 permite Qxf2#.',
  ],
  [
    'cd3ac6yg',
    4,
    'Forced: only the queen could block, and the king had no move. Your bishop covered e1.',
    'Forzada: solo la dama podía tapar, y el rey no tenía salida. Tu alfil controlaba e1.',
  ],
  [
    'tof9aztw',
    3,
    'A queen would give no check. From f1 the knight covers h2, where the enemy king would escape. Qf5+ follows.',
    'Una dama no daría jaque. Este jaque lleva al rey a h3, y el caballo le impide volver a h2. Sigue Qf5+.',
  ],
  [
    'vk2a2vz1',
    3,
    'Your king takes the checking queen, and the threat is Qb7#.',
    'Tu rey captura la dama que daba jaque, y amenazas Qb7#.',
  ],
  [
    '2g9z4tit',
    1,
    'After c1=Q+ at once, the king would take the new queen. Now the bishop backs her up. The threat is c1=Q#.',
    'Con c1=Q+ directo, el rey capturaba la nueva dama. Ahora el alfil la apoya. Amenazas c1=Q#.',
  ],
  [
    'dle4xr4f',
    7,
    'You let the king take the bishop on h6, and the other bishop now backs up the queen on g6. Qg6# follows.',
    'Dejas que el rey capture el alfil en h6, y el otro alfil defenderá la dama en g6. Sigue Qg6#.',
  ],
  [
    'tfg3gdcu',
    3,
    'You let the king take the pawn on h7, on its way to f8. Next comes the double check gxf8=N+.',
    'Dejas que el rey capture el peón en h7, camino de f8. Sigue el jaque doble gxf8=N+.',
  ],
])('in %s, the note on ply %i', (id, index, ...sentences) => {
  expect(inBoth((t) => solutionNote(t, lineOf(id), index))).toEqual(sentences);
});

test('taking the checking pawn en passant is told as a capture', () => {
  const line = parseLine('7k/1p5p/5P1Q/2P5/2K5/8/8/8 b - - 0 1', ['b7b5', 'c5b6', 'h8g8', 'h6g7']);
  expect(plainText(solutionNote(english, line, 1).text)).toBe(
    'The pawn takes the checking pawn, and the threat is Qg7#.',
  );
});

test('a hint tells a defender that blocks from one that takes', () => {
  expect(ideaHint(english, lineOf('svg4k53o'), 1).text).toBe(
    'The f2 pawn is ready to block the check that you want to give. Cut it off.',
  );
});

test.each([
  [
    '3R2k1/5ppp/8/8/8/8/8/6K1 b - - 0 1',
    'The rook checks and covers f8 and h8. The king’s own pawns block f7, g7 and h7.',
    'La torre da jaque y controla f8 y h8. Al rey le estorban sus peones de f7, g7 y h7.',
  ],
  [
    '6rk/6pp/6N1/8/8/8/8/6KR b - - 0 1',
    'The knight checks. The king’s own pieces block g7, g8 and h7. The h7 pawn is pinned and cannot take on g6.',
    'El caballo da jaque. Al rey le estorban sus piezas de g7, g8 y h7. El peón de h7, clavado, no puede capturar en g6.',
  ],
  [
    '3qkb2/3p1p2/5N2/8/8/8/8/4R1K1 b - - 0 1',
    'The rook and the knight give double check and cover e7. The king’s own pieces block d7, d8, f7 and f8.',
    'La torre y el caballo dan jaque doble y controlan e7. Al rey le estorban sus piezas de d7, d8, f7 y f8.',
  ],
  [
    '8/8/8/8/8/4k3/4q3/4K3 w - - 0 1',
    'The queen checks and covers d1, d2, f1 and f2. Black’s king protects her.',
    'La dama da jaque y controla d1, d2, f1 y f2. El rey negro la defiende.',
  ],
  [
    'R6k/6rp/8/8/8/8/1B6/7K b - - 0 1',
    'The rook checks and covers g8. The king’s own pieces block g7 and h7. The g7 rook is pinned and cannot block on g8.',
    'La torre da jaque y controla g8. Al rey le estorban sus piezas de g7 y h7. La torre de g7 está clavada.',
  ],
  [
    '8/8/6pp/7k/5KPp/8/8/7R b - g3 0 1',
    'The pawn checks. White’s king protects it and covers g5; g6, h4 and h6 are blocked. The h4 pawn is pinned.',
    'El peón da jaque. El rey blanco lo defiende y controla g5; g6, h4 y h6 están ocupadas. El peón de h4 está clavado.',
  ],
])('why %s is mate', (fen, ...sentences) => {
  expect(inBoth((t) => mateNote(t, parseFen(fen)))).toEqual(sentences);
});

describe.each(LANGUAGES)('in a sample of solutions, in language %#', (t) => {
  const plies = sampleLines(3, 60).flatMap((line) =>
    line.slice(1).map(({ move }, index) => ({ line, move, index: index + 1 })),
  );
  const isWellFormed = (text) =>
    plainText(text).length <= NOTE_ROOM &&
    /^[A-Z<].*\.$/.test(text) &&
    !/[{}]|undefined|object| {2}| [,.]|\. [a-z]| (a|de) el /.test(text);

  test('every note is whole sentences that fit three lines', () => {
    const texts = plies.map(({ line, index }) => solutionNote(t, line, index).text);
    expect(texts.filter((text) => !isWellFormed(text))).toEqual([]);
  });

  test('a hint shows no move, and names neither square of the right one', () => {
    for (const { line, move, index } of plies.filter((ply) => ply.index % 2 === 1)) {
      const { text, ...rest } = ideaHint(t, line, index);
      expect([isWellFormed(text), rest]).toEqual([true, {}]);
      expect(text).not.toMatch(new RegExp(`<|${squareName(fromOf(move))}|${squareName(toOf(move))}`));
    }
  });
});
