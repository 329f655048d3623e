import type {Db} from './connection';

export interface CommitQueue {
  /** Runs `write` atomically and resolves with its result once it is on disk. */
  enqueueWrite<Result>(write: () => Result): Promise<Result>;
}

interface QueuedWrite {
  /** Applies the write and returns the function that resolves its promise. */
  apply: () => () => void;
  reject: (error: unknown) => void;
}

/**
 * Writes queued in one event-loop turn share one commit, and so one fsync.
 * Each runs in its own savepoint, so a rejected write leaves the others intact.
 */
export function createCommitQueue({$client: client}: Db): CommitQueue {
  let queuedWrites: QueuedWrite[] = [];

  const applyInSavepoint = client.transaction((write: QueuedWrite) =>
    write.apply(),
  );

  const commitBatch = client.transaction((writes: QueuedWrite[]) =>
    writes.map(write => {
      try {
        return applyInSavepoint(write);
      } catch (error) {
        // SQLite rolls back the whole transaction on errors such as SQLITE_FULL.
        if (!client.inTransaction) {
          throw error;
        }
        return () => write.reject(error);
      }
    }),
  );

  function flushQueue(): void {
    const writes = queuedWrites;
    queuedWrites = [];
    try {
      commitBatch.immediate(writes).forEach(settlePromise => settlePromise());
    } catch (error) {
      writes.forEach(write => write.reject(error));
    }
  }

  return {
    enqueueWrite: write =>
      new Promise((resolve, reject) => {
        if (queuedWrites.length === 0) {
          setImmediate(flushQueue);
        }
        queuedWrites.push({
          apply: () => {
            const result = write();
            return () => resolve(result);
          },
          reject,
        });
      }),
  };
}
