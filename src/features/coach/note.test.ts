import { parseLine } from '../../chess/line';
import { phrasesOf, plainText, taggedMove } from './note';

const [check] = parseLine('6k1/5pp1/7p/8/8/8/8/3R2K1 w - - 0 1', ['d1d8']);
const text = `${taggedMove(check, 'wrong')} is <b>not mate</b>: <defence>Kh7</defence>. 1 < 2`;

test('a note falls into words, bold words and moves by their role', () => {
  expect(phrasesOf(text)).toEqual([
    { kind: 'wrong', text: 'Rd8+' },
    { kind: 'words', text: ' is ' },
    { kind: 'b', text: 'not mate' },
    { kind: 'words', text: ': ' },
    { kind: 'defence', text: 'Kh7' },
    { kind: 'words', text: '. 1 < 2' },
  ]);
});

test('as plain text it loses its tags, and only its moves are rewritten', () => {
  expect(plainText(text)).toBe('Rd8+ is not mate: Kh7. 1 < 2');
  expect(plainText(text, (san) => `[${san}]`)).toBe('[Rd8+] is not mate: [Kh7]. 1 < 2');
});
