export type SqlValue = string | number | Uint8Array | null;

export interface SqlExecutor {
  /** Runs one statement and returns the number of changed rows. */
  run(sql: string, parameters?: SqlValue[]): Promise<number>;
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** One raw SQLite connection, as the device provides it. */
export interface SqlConnection extends SqlExecutor {
  executeScript(sql: string): Promise<void>;
  close(): Promise<void>;
}

export interface ReadTracker {
  database: Database;
  /**
   * Whether a commit since the tracker's creation changed a table that `database` has read.
   * A table counts as read if a statement names it, so a view over tables is not followed.
   */
  isStale(): boolean;
}

export interface Database extends SqlExecutor {
  /** `task` must use `transaction`; a call on the database itself would wait for `task` to end. */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each commit that changed a row. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  trackReads(): ReadTracker;
  close(): Promise<void>;
}

export interface Migration {
  name: string;
  sql: string;
}
