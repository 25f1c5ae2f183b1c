import type { SqlExecutor } from '@/lib/database';

export interface OutboxMessage {
  /** Selects the handler. */
  kind: string;
  /** Messages about one subject are sent in order. */
  subjectId: string;
  payload?: unknown;
}

export interface OutboxEntry extends OutboxMessage {
  id: number;
}

/**
 * Stores `message`, replacing an unsent one with the same `kind` and `subjectId`.
 * Pass the transaction that makes the local change, so that both commit together.
 */
export async function enqueueMessage(
  executor: SqlExecutor,
  { kind, subjectId, payload = null }: OutboxMessage,
): Promise<void> {
  await executor.run(
    'INSERT OR REPLACE INTO outbox_entries (kind, subject_id, payload) VALUES (?, ?, ?)',
    [kind, subjectId, JSON.stringify(payload)],
  );
}

/** Removes an unsent message. If it is being sent, its handler's `signal` aborts. */
export async function cancelMessage(
  executor: SqlExecutor,
  { kind, subjectId }: OutboxMessage,
): Promise<void> {
  await executor.run('DELETE FROM outbox_entries WHERE kind = ? AND subject_id = ?', [
    kind,
    subjectId,
  ]);
}

export async function listEntries(executor: SqlExecutor): Promise<OutboxEntry[]> {
  const rows = await executor.getAll<OutboxEntry & { payload: string }>(
    'SELECT id, kind, subject_id AS subjectId, payload FROM outbox_entries ORDER BY id',
  );
  return rows.map((row) => ({ ...row, payload: JSON.parse(row.payload) as unknown }));
}

export async function deleteEntry(executor: SqlExecutor, entryId: number): Promise<void> {
  await executor.run('DELETE FROM outbox_entries WHERE id = ?', [entryId]);
}
