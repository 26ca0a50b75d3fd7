import { appendFileSync, chmodSync, readFileSync } from 'node:fs';
import { scratchFiles } from '../../../test/scratchFiles';
import { answerAll } from './answerAll';
import { isRecordOf, readAnswers } from './answersFile';

const FIRST = { id: 'first', fen: '6k1/5ppp/8/8/8/8/7P/3R2K1 b - - 0 1', moves: ['g8h8', 'd1d8'] };
const SECOND = { id: 'second', fen: '6k1/5ppp/8/8/8/8/7P/2R3K1 b - - 0 1', moves: ['g8h8', 'c1c8'] };

const save = scratchFiles();
const stockfish = save(
  'engine',
  `#!/usr/bin/env node
  require('node:readline').createInterface({ input: process.stdin }).on('line', (line) => {
    if (line.startsWith('go')) console.log('info multipv 1 score cp 0 nodes 1 pv ' + line.split(' ').pop() + '\\nbestmove');
  });`,
);
chmodSync(stockfish, 0o755);
jest.spyOn(console, 'log').mockImplementation(() => {});

test('it analyses only what neither the answers nor the work file hold', async () => {
  const answers = save('answers.json', '{}');
  await answerAll([FIRST], { answers, work: save('lost.jsonl', ''), stockfish });
  const work = save('work.jsonl', '');
  await answerAll([FIRST, SECOND], { answers, work, stockfish });
  const { first, second } = readAnswers(answers);
  expect([isRecordOf(first, FIRST), isRecordOf(second, SECOND), isRecordOf(first, SECOND)]).toEqual([
    true,
    true,
    false,
  ]);
  expect(readFileSync(work, 'utf8').trim().split('\n')).toHaveLength(1);

  appendFileSync(work, '["cut short by a kill",[{');
  const resumed = { answers: save('resumed.json', '{}'), work, stockfish: 'no-such-engine' };
  await answerAll([SECOND], resumed);
  expect(readAnswers(resumed.answers)).toEqual({ second });
  await expect(answerAll([{ ...FIRST, id: 'second' }], resumed)).rejects.toThrow('Stockfish was not found');
});
