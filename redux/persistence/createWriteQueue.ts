export type SaveStatus = 'saved' | 'saving' | 'failed';

type Write = () => Promise<unknown>;

export interface WriteQueue {
  /** Replaces the pending write of `key`, and retries the failed writes of all other keys. */
  enqueue(key: string, write: Write): void;
  /** Retries the failed writes. Resolves when none is in flight, to true when all are stored. */
  flush(): Promise<boolean>;
}

/**
 * Runs one write at a time per key. A failed write stays pending until it succeeds or is replaced.
 */
export function createWriteQueue(onStatusChange: (status: SaveStatus) => void): WriteQueue {
  const pendingWrites = new Map<string, Write>();
  const runningWrites = new Map<string, Promise<void>>();
  const failedKeys = new Set<string>();
  let reportedStatus: SaveStatus = 'saved';

  function getStatus(): SaveStatus {
    if (failedKeys.size > 0) return 'failed';
    return pendingWrites.size > 0 ? 'saving' : 'saved';
  }

  function reportStatus(): void {
    const status = getStatus();
    if (status === reportedStatus) return;
    reportedStatus = status;
    onStatusChange(status);
  }

  async function runWrite(key: string, write: Write): Promise<void> {
    const isStored = await write().then(
      () => true,
      () => false,
    );
    runningWrites.delete(key);
    if (isStored) failedKeys.delete(key);

    const newestWrite = pendingWrites.get(key);
    if (newestWrite && newestWrite !== write) runningWrites.set(key, runWrite(key, newestWrite));
    else if (isStored) pendingWrites.delete(key);
    else failedKeys.add(key);
    reportStatus();
  }

  function startPendingWrites(): void {
    for (const [key, write] of pendingWrites) {
      if (!runningWrites.has(key)) runningWrites.set(key, runWrite(key, write));
    }
  }

  return {
    enqueue(key, write) {
      pendingWrites.set(key, write);
      startPendingWrites();
      reportStatus();
    },

    async flush() {
      startPendingWrites();
      while (runningWrites.size > 0) await Promise.all(runningWrites.values());
      return pendingWrites.size === 0;
    },
  };
}
