export type SqlValue = string | number | null | Uint8Array;

/** One connection. The caller manages transactions, and runs one statement at a time. */
export interface SqliteConnection {
  /** Runs one statement and returns its rows, if any. */
  executeQuery<Row>(sql: string, parameters: readonly SqlValue[]): Promise<Row[]>;
  /** Runs several statements without parameters. */
  executeScript(sql: string): Promise<void>;
  close(): Promise<void>;
}

export interface Sqlite {
  openDatabase(name: string): Promise<SqliteConnection>;
}
