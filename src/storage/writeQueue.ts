const RETRY_MS = 2_000;

/** Must be safe to run again after failing at any point. */
type Job = () => Promise<void>;

interface WriteQueue {
  add(owner: string, job: Job): void;
  /** Drops the owner's waiting jobs and runs this one ahead of everyone's. */
  supersede(owner: string, job: Job): void;
  /** Tries what is waiting now, and tells whether all of it landed. */
  flush(): Promise<boolean>;
}

/** Runs one job at a time. One that fails holds back the rest, and is retried on a timer and with each new job. */
export function createWriteQueue(report: (failing: boolean) => void): WriteQueue {
  let waiting: { readonly owner: string; readonly job: Job }[] = [];
  let running: Promise<boolean> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function settle(landed: boolean): boolean {
    running = undefined;
    if (!landed) retry = setTimeout(flush, RETRY_MS);
    report(!landed);
    return landed;
  }

  async function drain(): Promise<boolean> {
    while (waiting.length > 0) {
      const head = waiting[0];
      try {
        await head.job();
        waiting = waiting.filter((entry) => entry !== head);
      } catch {
        if (waiting[0] === head) return settle(false);
      }
    }
    return settle(true);
  }

  function flush(): Promise<boolean> {
    clearTimeout(retry);
    running ??= Promise.resolve().then(drain);
    return running;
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
