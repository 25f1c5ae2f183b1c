import type { Database } from '@/lib/database';

import { deleteEntry, listEntries, type OutboxEntry } from './outbox.repository';

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 120_000;

export interface OutboxOptions {
  database: Database;
  /** Resolves when `entry` needs no further attempt, and rejects to have it retried. */
  sendEntry: (entry: OutboxEntry, signal: AbortSignal) => Promise<void>;
}

export interface Outbox {
  /** Retries every failed entry now, for example after a reconnect. */
  retryNow(): void;
  stop(): void;
}

interface Attempt {
  entry: OutboxEntry;
  abortController: AbortController;
}

interface Backoff {
  failureCount: number;
  /** `null` once the delay has elapsed. */
  timer: ReturnType<typeof setTimeout> | null;
}

/** Sends stored entries after each database change: subjects in parallel, each one in order. */
export function startOutbox({ database, sendEntry }: OutboxOptions): Outbox {
  const attemptsBySubject = new Map<string, Attempt>();
  const backoffsByEntry = new Map<number, Backoff>();
  let isStopped = false;

  function endDelay(backoff: Backoff): void {
    if (backoff.timer !== null) clearTimeout(backoff.timer);
    backoff.timer = null;
  }

  function scheduleRetry(entryId: number): void {
    const failureCount = backoffsByEntry.get(entryId)?.failureCount ?? 0;
    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    const backoff: Backoff = {
      failureCount: failureCount + 1,
      timer: setTimeout(() => {
        endDelay(backoff);
        void dispatchEntries();
      }, delayMs),
    };
    backoffsByEntry.set(entryId, backoff);
  }

  async function attemptEntry(entry: OutboxEntry): Promise<void> {
    const abortController = new AbortController();
    attemptsBySubject.set(entry.subjectId, { entry, abortController });
    try {
      await sendEntry(entry, abortController.signal);
      await deleteEntry(database, entry.id);
      backoffsByEntry.delete(entry.id);
    } catch {
      if (!abortController.signal.aborted) scheduleRetry(entry.id);
    }
    attemptsBySubject.delete(entry.subjectId);
    await dispatchEntries();
  }

  async function dispatchEntries(): Promise<void> {
    if (isStopped) return;
    const entries = await listEntries(database);
    if (isStopped) return;

    for (const { entry, abortController } of attemptsBySubject.values()) {
      if (!entries.some(({ id }) => id === entry.id)) abortController.abort();
    }
    const visitedSubjectIds = new Set(attemptsBySubject.keys());
    for (const entry of entries) {
      const isDelayed = Boolean(backoffsByEntry.get(entry.id)?.timer);
      if (!visitedSubjectIds.has(entry.subjectId) && !isDelayed) void attemptEntry(entry);
      visitedSubjectIds.add(entry.subjectId);
    }
  }

  const unsubscribe = database.subscribe(() => void dispatchEntries());
  void dispatchEntries();

  return {
    retryNow() {
      backoffsByEntry.forEach(endDelay);
      backoffsByEntry.clear();
      void dispatchEntries();
    },
    stop() {
      isStopped = true;
      unsubscribe();
      backoffsByEntry.forEach(endDelay);
      attemptsBySubject.forEach(({ abortController }) => abortController.abort());
    },
  };
}
