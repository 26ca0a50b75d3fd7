import { nearBest, pupilsGame } from '../../../test/endings/pupils';
import { loadEndingTable } from '../../catalogue/endingTables';
import { ENDING_IDS } from '../../chess/endings/material';
import { playRound } from '../../chess/endings/round';
import { parseFen } from '../../chess/fen';
import { parseUci } from '../../chess/uci';
import { createTranslator } from '../../i18n/translator';
import { coachLocales } from '../coach/locales';
import { plainText } from '../coach/note';
import { chaseFrom, withHint, withRound } from './chase';
import { chaseNote } from './chaseNote';
import { endingsLocales } from './locales';

const [english, spanish] = ['en', 'es'].map((code) => {
  const translator = createTranslator(code, [coachLocales, endingsLocales]);
  return { t: translator.getFixedT(null, 'endings'), coach: translator.getFixedT(null, 'coach') };
});

function noteAfter(placement: string, uci: string, voices = english) {
  const start = parseFen(placement.includes(' ') ? placement : `${placement} w - -`);
  const round = playRound(loadEndingTable, start, parseUci(start, uci), ([first]) => first);
  return plainText(chaseNote(voices, withRound(chaseFrom(start), round), 'rook').text);
}

test.each([
  [
    '2k5/8/8/3K4/8/8/8/7R',
    'h1h7',
    'Rh7 is 3 moves slower than Kc6. Your rook keeps the king on the edge. Now bring your own king closer.',
  ],
  [
    '3k4/7R/8/3K4/8/8/8/8',
    'd5d4',
    'Kd4 is 2 moves slower than Ke6. Your king has moved away from his. Now bring your own king closer.',
  ],
  [
    '3k4/7R/8/3K4/8/8/8/8',
    'h7h8',
    'Rh8+ is 5 moves slower than Ke6. His box grows from 7 to 40 squares. Now take more squares from him.',
  ],
  ['7k/4Q3/8/8/4K3/8/8/8', 'e4f5', 'Kf5 is best. Your king comes closer to help. Bring him closer still.'],
  [
    '8/8/8/5k2/R7/8/8/1R2K3',
    'b1b5',
    'Rb5+ is best. The check shrinks his box from 24 squares to 18. Now drive him back with a check.',
  ],
  [
    '8/8/2k5/1R6/R7/8/8/4K3',
    'b5h5',
    'Rh5 is best. It brings your h5 rook to safety. Now take more squares from him.',
  ],
  [
    '8/8/8/3k4/8/8/8/K1R4R',
    'c1c5',
    'Rc5+ is 7 moves slower than Ka2. It gives up a rook, but the other can still mate. Now take more squares from him.',
  ],
  [
    '7k/8/5K2/4N3/8/3B4/8/8',
    'e5f7',
    'Nf7+ is best. Your knight drives him off h8. He is by the wrong corner: drive him to a8 or h1.',
  ],
  [
    '8/8/5k2/8/3R4/3K4/8/8 w - - 90 46',
    'd4e4',
    'Re4 is a move slower than Ke4. His box shrinks from 16 squares to 12. The mate needs 10 more moves, and the fifty-move rule leaves 4.',
  ],
  [
    '7k/8/6K1/8/8/8/8/5Q2',
    'f1f7',
    'After Qf7 the king is not in check and has no move: that is stalemate, a draw. Take it back and leave him a square.',
  ],
  [
    '8/8/8/3k4/8/8/8/KB5N',
    'b1e4',
    'After Be4+ nothing protects your bishop, and Kxe4 takes it. One bishop or knight alone cannot mate.',
  ],
  [
    '7K/8/8/8/4B3/2k5/8/N7',
    'e4b1',
    'After Bb1 and Kb2 you cannot free both pieces without losing one or giving stalemate. One alone cannot mate.',
  ],
])('%s, %s: %s', (placement, uci, words) => {
  expect(noteAfter(placement, uci)).toBe(words);
});

test('Spanish gives a lost piece its gender', () => {
  expect(noteAfter('8/8/8/3k4/8/8/8/K1Q5', 'c1c5', spanish)).toContain(
    'nadie defiende tu dama y Kxc5 la captura',
  );
  expect(noteAfter('8/8/8/3k4/8/8/8/KB5N', 'b1e4', spanish)).toContain(
    'nadie defiende tu alfil y Kxe4 lo captura',
  );
});

test('a hint names the quickest move, says why, and draws it', () => {
  const chase = withHint(chaseFrom(parseFen('4k3/8/4K3/8/8/8/8/R7 w - -')));
  expect(chaseNote(english, chase, 'rook')).toMatchObject({
    text: 'Play <good>Ra8#</good>. It is mate.',
    marks: [{ kind: 'arrow', from: 0, to: 56 }],
  });
});

test.each(ENDING_IDS)('%s: every note of a game is whole and short, in both languages', (id) => {
  for (const round of [1, 2].flatMap((seed) => pupilsGame(id, nearBest, seed))) {
    for (const voices of [english, spanish]) {
      const { text } = chaseNote(voices, withRound(chaseFrom(round.attack.before), round), id);
      expect(text).not.toMatch(/[{}]|undefined|NaN|Infinity|\w\.\w| [ .]/);
      expect(plainText(text).length).toBeLessThan(145);
    }
  }
});
