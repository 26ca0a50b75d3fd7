import { deviationsAt, finish, puzzlesWhere } from '../../../test/coach/deviations';
import { refutationsOf } from '../../../test/coach/refutations';
import { storedWrongMove } from '../../catalogue/answers';
import { explainWrongMove, searchWrongMove } from '../../chess/coach/wrongMove';
import { parseLine } from '../../chess/line';
import { fromOf, toOf } from '../../chess/move';
import { formatSan } from '../../chess/san';
import { squareName } from '../../chess/square';
import { createTranslator } from '../../i18n/translator';
import { NOTE_ROOM } from './fitting';
import { coachLocales } from './locales';
import { plainText } from './note';
import { wrongMoveNote } from './wrongMoveNote';

const [english, spanish] = ['en', 'es'].map((language) =>
  createTranslator(language, [coachLocales]).getFixedT(null, 'coach'),
);
const written = (t, refutation) => plainText(wrongMoveNote(t, refutation).text);

test.each([
  [
    'ngc1arjt',
    1,
    'Rxc7+',
    'Rxc7+ is not mate: the king can step to b8. You could still force mate, but it would take longer.',
  ],
  [
    'vuthixin',
    1,
    'Qxg1+',
    'After Qxg1+ comes Rxg1, and it is only a trade of queens. You would still be winning, but the mate in 3 is gone.',
  ],
  [
    'y4qibqgj',
    1,
    'Qxf2+',
    'After Qxf2+ comes Qxf2, and it is only a trade of queens. You would still be winning, but the mate in 5 is gone.',
  ],
  [
    'dwpb1are',
    1,
    'Bd5+',
    'Bd5+ is not mate: the king can step to h3. The mate is gone, and you would be losing.',
  ],
  ['z1swvb2u', 1, 'Kd8', 'After Kd8 White takes the bishop with Rxe3. The mate in 2 is gone.'],
  [
    'z1swvb2u',
    3,
    'Kd8',
    'After Kd8 White takes the bishop with Rxe3. The mate is gone, and you would be losing.',
  ],
  [
    '1dvibcau',
    1,
    'Nxh6+',
    'After Nxh6+ the king steps away with Kg7. You could still force mate, but it would take longer.',
  ],
  [
    '4mjw3l9p',
    1,
    'Qf2',
    'Qf2 threatens mate, but White defends with Rg1. You would still be winning, but the mate in 5 is gone.',
  ],
  [
    'e4ry5ck9',
    1,
    'a8=Q+',
    'After a8=Q+ Black takes the new queen with Rxa8. You could still force mate, but it would take longer.',
  ],
  [
    'zokztskt',
    3,
    'Bc8',
    'After Bc8 and Bxf5 you only trade a knight for a bishop. You would still be winning, but the mate in 2 is gone.',
  ],
  [
    'ibkji9tn',
    7,
    'Qxc6',
    'After Qxc6 and Nxc6 you lose the queen for a knight and a pawn. You would still be winning.',
  ],
])('in %s at step %d it explains %s', (id, step, san, sentence) => {
  const [puzzle] = puzzlesWhere((each) => each.id === id);
  const { ply, solution } = deviationsAt(puzzle, step).find(
    (each) => formatSan(each.ply.before, each.ply.move) === san,
  );
  expect(written(english, storedWrongMove(id, ply, solution))).toBe(sentence);
});

test.each([
  [
    '6k1/6p1/7r/8/4n3/8/6PP/6RK b - - 0 1',
    'e4f2',
    'h6h2 h1h2',
    'loses',
    'Rxh2+ loses the rook: the king takes it with Kxh2. The mate is gone, and you would be losing.',
    'Rxh2+ pierde la torre: el rey captura con Kxh2. Sin el mate, tu posición está perdida.',
  ],
  [
    '3k4/7R/R7/6p1/5bPp/3p1K1P/3r1P2/8 w - - 0 1',
    'a6a8 f4b8 a8b8',
    'a6g6 f4d6',
    'level',
    'Rg6 threatens Rg8#, but after Bd6 the check can be blocked. The mate is gone, and the game is about level.',
    'Rg6 amenaza Rg8#, pero tras Bd6 el jaque se puede tapar. Sin el mate, la partida queda igualada.',
  ],
  [
    '7k/R7/6Q1/1pp2p1B/5b1P/7K/3r4/7N b - - 0 1',
    'd2h2',
    'b5b4 g6h7',
    'mated',
    'After b4 it is White who mates, with Qh7#.',
    'Tras b4 son las blancas las que dan mate, con Qh7#.',
  ],
])('in %s, solved by %s, it tells of %s in both languages', (fen, solution, line, verdict, ...sentences) => {
  const [played, defence] = parseLine(fen, line.split(' '));
  const refutation = explainWrongMove(played, parseLine(fen, solution.split(' ')), {
    reply: defence.move,
    verdict,
  });
  expect([written(english, refutation), written(spanish, refutation)]).toEqual(sentences);
});

test.each([
  ['f1f7', 'Qf7 is stalemate: Black is not in check and has no legal move, so the game is drawn.'],
  [
    'f1h1',
    'Qh1+ is not mate: the king can step to g8. You could still force mate, but it would take longer.',
  ],
])('a diagram with no stored answers has %s explained', (wrong, sentence) => {
  const fen = '7k/8/6K1/8/8/8/8/5Q2 w - - 0 1';
  expect(
    written(english, finish(searchWrongMove(parseLine(fen, [wrong])[0], parseLine(fen, ['f1f8'])))),
  ).toBe(sentence);
});

describe('the notes on every wrong move of some puzzles', () => {
  const refutations = refutationsOf(40, 2);

  test('are complete and fit three lines', () => {
    const texts = [english, spanish].flatMap((t) => refutations.map((refutation) => written(t, refutation)));
    expect(texts.length).toBeGreaterThan(3000);
    expect(
      texts.filter((text) => text.length > NOTE_ROOM || /undefined|[<{$]|\w\.\w| [ .,]/.test(text)),
    ).toEqual([]);
  });

  test('name and draw nothing of the solution, beyond the move that was played and its answer', () => {
    const spoilers = refutations.flatMap((refutation) => {
      const { played, defence, solution } = refutation;
      const { text, marks } = wrongMoveNote(english, refutation);
      const rest = text
        .replace(/<(wrong|defence)>.*?<\/\1>/g, '')
        .replace(`step to ${squareName(toOf(defence?.move))}`, '');
      const ownMoves = [played.move, defence?.move].map((move) => `${fromOf(move)}-${toOf(move)}`);
      if (
        marks.some(
          ({ from, to, square }) => square !== toOf(played.move) && !ownMoves.includes(`${from}-${to}`),
        )
      )
        return text;
      const isShown = ({ move }) => rest.includes(squareName(toOf(move)));
      return solution.filter((_, index) => index % 2 === 0).some(isShown) ? text : [];
    });
    expect(spoilers).toEqual([]);
    expect(refutations.filter(({ parry, threat }) => parry && !threat).length).toBeGreaterThan(10);
  });
});
