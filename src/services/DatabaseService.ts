export type SqlValue = string | number | Uint8Array | null;
export type SqlRow = Readonly<Record<string, unknown>>;

export interface SqlStatement {
  readonly sql: string;
  readonly parameters?: readonly SqlValue[];
}

export interface DatabaseConnection {
  /** Runs one statement outside a transaction and resolves to its rows. */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
  /** Runs all statements in one transaction; a failure rolls all of them back. */
  executeBatch(statements: readonly SqlStatement[]): Promise<void>;
  close(): Promise<void>;
}

/** The app's SQLite file. Errors carry SQLite's own message text. */
export interface DatabaseService {
  /** Opens the file, creating it if it does not exist. */
  open(): Promise<DatabaseConnection>;
  /** Renames the closed file and its write-ahead log, so that `open` creates a new database. */
  archiveFile(archiveName: string): Promise<void>;
}
