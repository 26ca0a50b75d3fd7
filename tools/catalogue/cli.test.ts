import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { formatFen, INITIAL_FEN } from '../../src/chess/fen';
import { parseLine } from '../../src/chess/line';
import { SHORT_GAME } from '../../test/catalogue/shortGame';
import { scratchFiles } from '../../test/scratchFiles';
import { findStockfish } from './stockfish';
import { readPool } from './pool';
import { flawOf } from './proof/prove';

const CLI = ['--require', 'tsx/cjs', require.resolve('./cli.ts')];
const SOUND = { id: 'sound', fen: '6k1/5ppp/8/8/8/8/7P/3R2K1 b - - 0 1', moves: ['g8h8', 'd1d8'] };
const POOL_ROW = `${SOUND.fen},${SOUND.moves.join(' ')}\n`;

const save = scratchFiles();
const run = (...words) => spawnSync(process.execPath, [...CLI, ...words], { encoding: 'utf8' });

describe('verify', () => {
  test('passes a sound file that is not a whole bundle', () => {
    const { status, stdout } = run('verify', save('sound.json', JSON.stringify([SOUND])));
    expect([status, stdout]).toEqual([0, 'Puzzles proved and fair: 1.\n']);
  });

  test('names each bad puzzle with its line and the reason, and exits with 1', () => {
    const puzzles = [
      SOUND,
      {
        id: 'dual',
        fen: '1Q6/1p6/8/p1b1q1kp/P7/1P3p1P/8/7K w - - 0 49',
        moves: ['b8b7', 'e5a1', 'h1h2', 'c5d6'],
      },
      { ...SOUND, id: 'label', mateIn: 2 },
      { id: 'bare', moves: [] },
    ];
    const path = save('bad.json', `[\n${puzzles.map((puzzle) => JSON.stringify(puzzle)).join(',\n')}\n]`);
    const { status, stdout } = run('verify', path);
    expect(status).toBe(1);
    expect(stdout.trim().split('\n')).toEqual([
      expect.stringContaining('bare (line 5): malformed fen'),
      'dual (line 3): a second solution at move 1: e5e1 also mates in 2',
      'label (line 4): mateIn is 2 and should be 1',
    ]);
  });
});

describe('mine', () => {
  function saveEngine(body) {
    const path = save('engine', `#!/usr/bin/env node\n${body}`);
    chmodSync(path, 0o755);
    return path;
  }

  test('says how to get a missing Stockfish', () => {
    expect(() => findStockfish('no-such-engine')).toThrow('not found as "no-such-engine". Install it');
  });

  test('stops with a message when the program is no engine', () => {
    const { status, stderr } = run('mine', '--pool', save('pool.csv', ''), '--stockfish', saveEngine(''));
    expect(status).toBe(1);
    expect(stderr).toContain('stopped without answering');
  });

  test('adds proved puzzles to the pool, where they outlive a kill', async () => {
    const book = parseLine(INITIAL_FEN, SHORT_GAME).map(({ before }, index) => [
      formatFen(before),
      SHORT_GAME[index],
    ]);
    const engine = saveEngine(`
      const book = new Map(${JSON.stringify(book)});
      require('node:readline').createInterface({ input: process.stdin }).on('line', (line) => {
        const move = book.get(line.replace('position fen ', ''));
        if (move) console.log('info depth 2 multipv 1 score cp 0 nodes 1 pv ' + move);
        if (line.startsWith('go')) console.log('bestmove');
      });`);
    const pool = save('pool.csv', POOL_ROW);
    const miner = spawn(process.execPath, [
      ...CLI,
      'mine',
      '--pool',
      pool,
      '--stockfish',
      engine,
      '--minutes',
      '1',
    ]);
    // The workers share the miner's output, so this waits for them too.
    const closed = once(miner, 'close');
    while (readPool(pool).length < 2 && miner.exitCode === null) await sleep(50);
    miner.kill('SIGKILL');
    await closed;

    const [kept, ...mined] = readPool(pool);
    expect(kept.fen).toBe(SOUND.fen);
    expect(new Set(mined.map((entry) => flawOf(entry)))).toEqual(new Set([undefined]));
  });
});
