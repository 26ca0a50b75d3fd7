import { gzipSync } from 'node:zlib';
import { MATES } from '../../../test/difficulty/mates';
import { scratchFiles } from '../../../test/scratchFiles';
import { readRatedMates } from './puzzles';

const save = scratchFiles();
const { mateInOne, promotion } = MATES;
const CLEAN = `PuzzleId,FEN,Moves,Rating,Themes,GameUrl
00012,${mateInOne.fen},a8d8 c2g6,1200,mate mateIn1,
1e3ab,${promotion.fen},b1b4 a7a8q a6b6 a8a7,1493,mate mateIn2,
`;
const EXPECTED = [
  { id: '00012', ...mateInOne, rating: 1200 },
  { id: '1e3ab', ...promotion, rating: 1493 },
];
const HEADERLESS = CLEAN.slice(CLEAN.indexOf('\n') + 1);
const OLDER_OFFICIAL = HEADERLESS.replaceAll(',mate ', ',75,90,300,mate ').replace(
  'In1,',
  'In1,,Italian_Game,',
);
const eachRow = (change) => CLEAN.replace(/.+/g, (row) => change(row.split(',')).join(','));

test.each([
  ['a clean file', CLEAN],
  ['a byte-order mark and CRLF', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
  ['mixed line ends', CLEAN.replace('\n', '\r\n')],
  ['UTF-16 with tabs', Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le')],
  ['semicolons', CLEAN.replaceAll(',', ';')],
  ['semicolons and a decimal comma', CLEAN.replaceAll(',', ';').replace('mate mateIn1', '0,5')],
  ['tabs and a comma', CLEAN.replaceAll(',', '\t').replace('mate mateIn1', 'short, sharp; easy')],
  ['commas and a semicolon', CLEAN.replace('mate mateIn1', 'short; easy')],
  [
    'semicolons from a spreadsheet',
    `\ufeff${CLEAN.replaceAll(',', ';').replace('FEN', '"FEN"').replace('mate mateIn1', '"fácil; 0,5"')}`,
  ],
  ['a line that tells Excel the separator', `sep=;\n${CLEAN.replaceAll(',', ';')}`],
  ['no header', HEADERLESS],
  ['no header, and semicolons', HEADERLESS.replaceAll(',', ';').replace('mate mateIn1', '0,5')],
  ['no header, and openings on some rows only', OLDER_OFFICIAL],
  ['quotes and padding', eachRow((fields) => fields.map((field) => ` " ${field} " `))],
  ['columns in another order', eachRow((fields) => fields.reverse())],
  ['blank rows', `\n${CLEAN.replaceAll('\n', '\n,,,,,\n\n')}`],
  ['a retyped header', CLEAN.replace('PuzzleId,FEN', 'Puzzle ID,fen')],
  ['retyped moves', CLEAN.replace('b1b4 a7a8q', 'B1B4  a7a8Q')],
  ['dashes for hyphens', CLEAN.replaceAll('-', '–')],
  ['a rating with decimals', CLEAN.replace('1200', '1200.0')],
])('reads %s', async (_, content) => {
  expect(await readRatedMates(save('puzzles.csv', content))).toEqual(EXPECTED);
});

test('reads a gzipped file', async () => {
  expect(await readRatedMates(save('puzzles.csv.gz', gzipSync(CLEAN)))).toEqual(EXPECTED);
});

test('tells a mate by its moves, whatever the themes say', async () => {
  const content = CLEAN.replace(' a6b6 a8a7', '').replace('mate mateIn1', 'fork');
  expect(await readRatedMates(save('puzzles.csv', content))).toEqual([EXPECTED[0]]);
});

test.each([
  ['line 1: The file is empty', ''],
  ['line 1: No PuzzleId column', CLEAN.replace('PuzzleId', 'Number')],
  ['line 1: No Rating column', HEADERLESS.replace(/,\d{4},.*/g, '')],
  ['line 1: Illegal move', HEADERLESS.replace('a8d8', 'a8a8')],
  [
    'line 2: The row has 4 fields and should have 9 or 11',
    OLDER_OFFICIAL.slice(0, OLDER_OFFICIAL.indexOf('93,')),
  ],
  ['line 1: No Rating column', CLEAN.replace('Rating', 'Elo')],
  ['line 1: Two columns are named Rating', CLEAN.replace('Themes', 'rating')],
  ['line 2: The row has 5 fields and should have 6', CLEAN.replace('1200,', '')],
  ['line 3: The row has 7 fields and should have 6: quote any field', CLEAN.replace('1493', '1,493')],
  ['line 3: The row has 4 fields', CLEAN.slice(0, CLEAN.indexOf('93,'))],
  ['line 3: Quote Not Closed', CLEAN.replace('1e3ab', '"1e3ab')],
  ['line 3: PuzzleId is empty', CLEAN.replace('1e3ab', '')],
  ['line 2: Moves is empty', CLEAN.replace('a8d8 c2g6', '')],
  ['line 5: Bad FEN: rank 8 has 7 squares', `\n\n${CLEAN.replace('1B6', '1B5')}`],
  ['line 3: Illegal move a7a8: the promotion names no piece', CLEAN.replace('a7a8q', 'a7a8')],
  ...['', 'hard', '-5', '1.200', '1.000', '12000'].map((rating) => [
    `line 2: Rating "${rating}" is not a whole number`,
    CLEAN.replace('1200', rating),
  ]),
])('refuses with "%s"', async (message, content) => {
  await expect(readRatedMates(save('puzzles.csv', content))).rejects.toThrow(`puzzles.csv, ${message}`);
});

test('names a file that is missing, cut short or still packed', async () => {
  const cut = save('cut.csv.gz', gzipSync(CLEAN).subarray(0, 60));
  await expect(readRatedMates(cut)).rejects.toThrow(/Cannot read .*cut\.csv\.gz: .*unexpected end of file/);
  await expect(readRatedMates(`${cut}.csv`)).rejects.toThrow(/Cannot read .*no such file/);
  await expect(readRatedMates(save('puzzles.csv.zst', ''))).rejects.toThrow('unpack it first');
});
