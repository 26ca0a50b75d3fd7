import { spawn } from 'node:child_process';
import { delimiter } from 'node:path';
import { createInterface } from 'node:readline';
import type { Writable } from 'node:stream';
import which from 'which';

export interface Variation {
  /** In UCI. */
  readonly move: string;
  readonly unit: 'cp' | 'mate';
  /** For the side to move: centipawns, or moves to mate (negative when it is being mated). */
  readonly score: number;
}

/** Debian installs Stockfish here, which is seldom on PATH. */
const GAMES_FOLDER = '/usr/games';
const VARIATION = / multipv (\d+) score (cp|mate) (-?\d+) .* pv (\w+)/;

export function findStockfish(program: string): string {
  const path = which.sync(program, { nothrow: true, path: [process.env.PATH, GAMES_FOLDER].join(delimiter) });
  if (path) return path;
  throw new Error(
    `Stockfish was not found as "${program}". Install it (apt install stockfish, brew install stockfish), ` +
      'or give its path with --stockfish or the STOCKFISH variable.',
  );
}

/** A UCI engine. It ends by itself when this process does, since its input then closes. */
export class Stockfish {
  private readonly input: Writable;
  private readonly output: AsyncIterator<string>;

  constructor(
    private readonly path: string,
    options: Readonly<Record<string, number | boolean>>,
  ) {
    const engine = spawn(path, { stdio: ['pipe', 'pipe', 'inherit'] });
    const lines = createInterface({ input: engine.stdout });
    this.input = engine.stdin.on('error', () => lines.close());
    this.output = lines[Symbol.asyncIterator]();
    for (const [name, value] of Object.entries(options)) {
      this.input.write(`setoption name ${name} value ${value}\n`);
    }
  }

  /** The best moves, best first. `limit` is what follows UCI's `go`, such as `depth 2`. */
  async analyse(fen: string, limit: string): Promise<Variation[]> {
    this.input.write(`position fen ${fen}\ngo ${limit}\n`);
    const variations: Variation[] = [];
    for (;;) {
      const { done, value: line } = await this.output.next();
      if (done) throw new Error(`${this.path} stopped without answering. Is it Stockfish?`);
      if (line.startsWith('bestmove')) return variations;
      const [, rank, unit, score, move] = VARIATION.exec(line) ?? [];
      if (unit === 'cp' || unit === 'mate')
        variations[Number(rank) - 1] = { move, unit, score: Number(score) };
    }
  }

  quit(): void {
    this.input.end();
  }
}
