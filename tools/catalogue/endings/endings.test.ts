import { loadEndingTable } from '../../../src/catalogue/endingTables';
import { ENDING_ROLES } from '../../../src/chess/endings/material';
import { scratchFiles } from '../../../test/scratchFiles';
import { distancesIn } from './distances';
import { analyseEnding } from './retrograde';

const MATE_IN_ONE = '4k3/8/4K3/8/8/8/8/R7 w - - 0 1';
const save = scratchFiles();

test('the analysis gives the bundled table of king and rook', () => {
  expect(Buffer.compare(analyseEnding(ENDING_ROLES.rook), loadEndingTable('rook'))).toBe(0);
});

test('distances are read from a file with a BOM, CRLF, blank lines and no move counters', () => {
  const lines = [
    `\uFEFF${MATE_IN_ONE}`,
    '',
    ' 8/8/8/8/8/5k2/r7/6K1 b - - ',
    'k7/8/1K6/8/8/8/8/1B1B4 w - - 0 1',
    '\t',
    'K7/8/1k6/8/8/8/8/1n6 b - - 0 1',
    'k7/8/1K6/8/8/8/8/8 w - - 0 1',
    '',
  ];
  expect(distancesIn(save('fens.txt', lines.join('\r\n')))).toEqual(['1', '3', 'draw', 'draw', 'draw']);
});

test.each([
  ['king and rook', 'Bad FEN'],
  ['4k3/8/4K3/8/8/8/8/R7 b - -', 'the lone king is to move'],
  ['4k3/p7/4K3/8/8/8/8/R7 w - -', 'neither side has a lone king'],
  ['4k3/8/4K3/P7/8/8/8/8 w - -', 'there is no table for pawn'],
  ['4k3/8/4K3/8/8/8/8/RQ6 w - -', 'there is no table for queen and rook'],
  ['4k3/8/8/8/8/8/8/R3K3 w Q -', 'the tables hold no position with a right to castle'],
  ['R3k3/8/4K3/8/8/8/8/8 w - -', 'Bad FEN: the side that has just moved is in check'],
])('%s is refused with its line', (fen, cause) => {
  expect(() => distancesIn(save('bad.txt', `${MATE_IN_ONE}\n\n${fen}`))).toThrow(`bad.txt, line 3: ${cause}`);
});
