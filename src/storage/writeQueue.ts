import type { Reserve } from './reserve';

const RETRY_MS = 2_000;
const HANGING_MS = 2_000;

/** Must be safe to run again after failing at any point. */
export type Job = () => Promise<void>;

/** With `nearlyFull` all is saved, but the reserve is spent. */
export type SaveStatus = 'saved' | 'nearlyFull' | 'failing' | 'hanging';

interface WriteQueue {
  add(owner: string, job: Job): void;
  /** Drops the owner's waiting jobs and runs this one ahead of everyone's. */
  supersede(owner: string, job: Job): void;
  /** Tries what is waiting now, and tells whether all of it landed. */
  flush(): Promise<boolean>;
}

const succeeds = (job: Job): Promise<boolean> =>
  job().then(
    () => true,
    () => false,
  );

/** Runs one job at a time. One that fails holds back the rest, and is retried on a timer and with each new job. */
export function createWriteQueue(reserve: Reserve, onChange: (status: SaveStatus) => void): WriteQueue {
  let reported: SaveStatus = 'saved';
  let waiting: { readonly owner: string; readonly job: Job }[] = [];
  let running: Promise<boolean> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function report(status: SaveStatus): void {
    if (status !== reported) onChange((reported = status));
  }

  function watched(work: Promise<boolean>): Promise<boolean> {
    const alarm = setTimeout(() => report('hanging'), HANGING_MS);
    return work.finally(() => clearTimeout(alarm));
  }

  async function run(job: Job): Promise<boolean> {
    if (await succeeds(job)) return true;
    await reserve.giveUp();
    return succeeds(job);
  }

  function settle(status: SaveStatus): boolean {
    running = undefined;
    if (status === 'failing') retry = setTimeout(flush, RETRY_MS);
    report(status);
    return status !== 'failing';
  }

  async function drain(): Promise<boolean> {
    let hasReserve = false;
    while (waiting.length > 0) {
      const head = waiting[0];
      if (await watched(run(head.job))) waiting = waiting.filter((entry) => entry !== head);
      else if (waiting[0] === head) return settle('failing');
      if (waiting.length === 0) hasReserve = await watched(reserve.hold());
    }
    return settle(hasReserve ? 'saved' : 'nearlyFull');
  }

  async function flush(): Promise<boolean> {
    clearTimeout(retry);
    if (waiting.length > 0) running ??= Promise.resolve().then(drain);
    return running ?? true;
  }

  return {
    flush,
    add(owner, job) {
      waiting.push({ owner, job });
      void flush();
    },
    supersede(owner, job) {
      waiting = [{ owner, job }, ...waiting.filter((entry) => entry.owner !== owner)];
      void flush();
    },
  };
}
