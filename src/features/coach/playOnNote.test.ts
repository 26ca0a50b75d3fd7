import { finish } from '../../../test/coach/deviations';
import { playOn } from '../../chess/coach/playOn';
import { parseLine } from '../../chess/line';
import { createTranslator } from '../../i18n/translator';
import { coachLocales } from './locales';
import { plainText } from './note';
import { playOnNote } from './playOnNote';

const BODEN = ['r3k2r/pp1nbppp/2p1p1b1/8/5B2/2P2QNP/PPq1BPP1/R4RK1 b kq - 0 1', 'e8c8 f3c6 b7c6 e2a6'];
const LONE_KING = ['6k1/8/6K1/8/8/8/8/5Q2 b - - 0 1', 'g8h8 f1f8'];
const LADDER = ['8/4k3/R7/1R6/8/8/8/7K b - - 0 1', 'e7e8 b5b7 e8f8 a6a8'];

function noteOn([fen, solution], line, { language = 'en', isSolutionKnown = true } = {}) {
  const [own, listed] = [line, solution].map((moves) => parseLine(fen, moves.split(' ')));
  const t = createTranslator(language, [coachLocales]).getFixedT(null, 'coach');
  const { text, pill } = playOnNote(t, finish(playOn({ line: own, solution: listed, isSolutionKnown })));
  return `${pill?.text ?? ''} | ${plainText(text)}`;
}

test.each([
  [LONE_KING, 'g8h8 f1h1 h8g8 h1a8', 'Checkmate | Qa8# is checkmate.'],
  [LONE_KING, 'g8h8 f1h1 h8g8 h1f1', 'Mate in 1 | Black answers Kh8. You now have a mate in 1.'],
  [
    LONE_KING,
    'g8h8 f1f2 h8g8 f2f1 g8h8 f1f7',
    'Stalemate | Qf7 is stalemate: Black is not in check and has no legal move, so the game is drawn.',
  ],
  [LADDER, 'e7e8 b5b7 e8d8', 'Checkmate | After Kd8 comes Ra8#, checkmate.'],
  [
    LADDER,
    'e7f8',
    expect.stringMatching(/^Mate in 2 \| After Kf8 White forces mate in 2, starting with R[ab]7\.$/),
  ],
  [
    BODEN,
    'e8c8 a2a3 c2b2 f3c6 b7c6 a3a4',
    expect.stringMatching(/^No quick mate \| Black answers \S+\. So far /),
  ],
])('in %j the line %s is told as it stands', (puzzle, line, note) => {
  expect(noteOn(puzzle, line)).toEqual(note);
});

test('taking back is acknowledged, and the material is counted from where the solution was left', () => {
  const line = 'e8c8 g3h5 g6h5 f3h5';
  expect(noteOn(BODEN, line)).toMatch(
    /^No quick mate \| You took back, and Black answers \S+\. So far you have traded a knight for a bishop\.$/,
  );
  expect(noteOn(BODEN, line, { language: 'es' })).toMatch(
    /^Sin mate rápido \| Has recapturado y las negras responden \S+\. De momento has cambiado un caballo por un alfil\.$/,
  );
});

test('a reply that belongs to a hidden solution is left for the player to find', () => {
  expect(noteOn(LADDER, 'e7e8 b5b7 e8d8', { isSolutionKnown: false })).toBe(
    ' | The best answer to Kd8 is a move of the solution. Can you find it for White?',
  );
});

test('material is not counted in the middle of an exchange', () => {
  const doubledRooks = ['3r2k1/p4ppp/3b4/8/8/8/4RPPP/4R1K1 b - - 0 1', 'd6c7 e2e8 d8e8 e1e8'];
  expect(noteOn(doubledRooks, 'd6c7 g2g3 c7b6 e2e3')).toBe(
    'No quick mate | Black answers Bxe3. You can take back.',
  );
});
