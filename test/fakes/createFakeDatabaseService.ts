import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import type {
  DatabaseConnection,
  DatabaseService,
  SqlRow,
  SqlStatement,
  SqlValue,
} from '../../src/services/DatabaseService';

export interface FakeDatabaseService extends DatabaseService {
  readonly filePath: string;
  /** Every committed transaction, oldest first. */
  readonly committedBatches: (readonly SqlStatement[])[];
  /** Runs before each transaction; it can delay the transaction or reject. */
  beforeBatch: (() => Promise<void>) | null;
  /** Runs before each statement of a transaction; it can throw. */
  beforeStatement: ((statement: SqlStatement) => void) | null;
  /** Caps the file at its current size, so that SQLite itself reports a full disk. */
  setDiskFull(isDiskFull: boolean): void;
  /** Runs SQL on a separate connection, to inspect or damage the file. */
  query(sql: string, parameters?: readonly SqlValue[]): SqlRow[];
  /** Ends the open connection as a process kill would: its calls never settle. `open` does too. */
  killConnection(): void;
  /** Deletes the file's directory. */
  dispose(): void;
}

const MAX_PAGE_COUNT = 1_073_741_823;

function runStatement(database: DatabaseSync, { sql, parameters = [] }: SqlStatement): SqlRow[] {
  return database
    .prepare(sql)
    .all(...parameters)
    .map((row) => ({ ...row }));
}

/** Creates the directory on first use, so that an unused service leaves nothing to delete. */
function openFile(filePath: string): DatabaseSync {
  mkdirSync(dirname(filePath), { recursive: true });
  return new DatabaseSync(filePath, { enableForeignKeyConstraints: false });
}

/** Real SQLite on a real file. Pass the same instance to a second launch to relaunch the app. */
export function createFakeDatabaseService(
  filePath = join(tmpdir(), `spin-art-database-${randomUUID()}`, 'spin-art.sqlite'),
): FakeDatabaseService {
  let openDatabase: DatabaseSync | null = null;
  let maxPageCount = MAX_PAGE_COUNT;

  function runTransaction(database: DatabaseSync, statements: readonly SqlStatement[]): void {
    // SQLite raises a limit below the current page count to that count.
    database.exec(`PRAGMA max_page_count = ${maxPageCount}`);
    database.exec('BEGIN');
    try {
      for (const statement of statements) {
        service.beforeStatement?.(statement);
        runStatement(database, statement);
      }
      database.exec('COMMIT');
    } catch (error) {
      if (database.isTransaction) database.exec('ROLLBACK');
      throw error;
    }
    service.committedBatches.push(statements);
  }

  function createConnection(database: DatabaseSync): DatabaseConnection {
    const runUnlessKilled = async <Result>(run: () => Result): Promise<Result> =>
      openDatabase === database ? run() : new Promise<never>(() => {});
    return {
      execute: (sql, parameters) =>
        runUnlessKilled(() => runStatement(database, { sql, parameters })),
      async executeBatch(statements) {
        await service.beforeBatch?.();
        await runUnlessKilled(() => runTransaction(database, statements));
      },
      close: () => runUnlessKilled(service.killConnection),
    };
  }

  const service: FakeDatabaseService = {
    filePath,
    committedBatches: [],
    beforeBatch: null,
    beforeStatement: null,
    async open() {
      service.killConnection();
      openDatabase = openFile(filePath);
      return createConnection(openDatabase);
    },
    async archiveFile(archiveName) {
      for (const suffix of ['-shm', '-wal', '']) {
        const archivePath = join(dirname(filePath), archiveName + suffix);
        if (existsSync(filePath + suffix)) renameSync(filePath + suffix, archivePath);
      }
    },
    setDiskFull(isDiskFull) {
      maxPageCount = isDiskFull ? 1 : MAX_PAGE_COUNT;
    },
    query(sql, parameters) {
      const database = openFile(filePath);
      try {
        return runStatement(database, { sql, parameters });
      } finally {
        database.close();
      }
    },
    killConnection() {
      openDatabase?.close();
      openDatabase = null;
    },
    dispose() {
      service.killConnection();
      rmSync(dirname(filePath), { recursive: true, force: true });
    },
  };
  return service;
}
