import { type ChildProcess, fork } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { messageOf } from './errors';

type Reply<Result> = { readonly result: Result } | { readonly error: string };

function ask<Result>(worker: ChildProcess, task: object): Promise<Result> {
  return new Promise((resolve, reject) => {
    const onExit = (): void => reject(new Error('A worker process stopped before it had answered'));
    worker.once('exit', onExit).once('message', (reply: Reply<Result>) => {
      worker.off('exit', onExit);
      if ('error' in reply) reject(new Error(reply.error));
      else resolve(reply.result);
    });
    worker.send(task);
  });
}

/** Starts `script`, which calls `serve`, on each core (`most` at most), and gives each to a call of `drive`. */
export async function onEveryCore<Task extends object, Result>(
  script: string,
  most: number,
  drive: (run: (task: Task) => Promise<Result>) => Promise<void>,
): Promise<void> {
  const workers = Array.from({ length: Math.min(most, availableParallelism()) }, () =>
    fork(script, { execArgv: ['--require', require.resolve('tsx/cjs')] }),
  );
  try {
    await Promise.all(workers.map((worker) => drive((task) => ask<Result>(worker, task))));
  } finally {
    for (const worker of workers) worker.kill();
  }
}

export function serve<Task, Result>(handle: (task: Task) => Result | Promise<Result>): void {
  const answer = (reply: Reply<Result>): void => {
    // The only way for this to fail is that the parent was killed, and then nobody needs the work.
    process.send?.(reply, (error: Error | null) => error && process.exit());
  };
  process.on('disconnect', () => process.exit());
  process.on('message', async (task: Task) => {
    try {
      answer({ result: await handle(task) });
    } catch (error) {
      answer({ error: messageOf(error) });
    }
  });
}
