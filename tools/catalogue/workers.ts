import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';

/** Calls `drive` once for each core (`most` at most). Its tasks go to the default export of `script`. */
export async function onEveryCore<Task, Result>(
  script: string,
  most: number,
  drive: (run: (task: Task) => Promise<Result>) => Promise<void>,
): Promise<void> {
  const threads = Math.max(1, Math.min(most, availableParallelism()));
  const pool = new Piscina<Task, Result>({
    filename: script,
    minThreads: threads,
    maxThreads: threads,
    execArgv: ['--require', require.resolve('tsx/cjs')],
  });
  try {
    await Promise.all(Array.from({ length: threads }, () => drive((task) => pool.run(task))));
  } finally {
    await pool.destroy();
  }
}
