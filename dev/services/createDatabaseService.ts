import initSqlJs, { type Database } from 'sql.js';

import type { DatabaseService, SqlRow, SqlStatement } from '../../src/services/DatabaseService';

const DATABASE_NAME = 'spin-art.sqlite';

async function getFileHandle(name: string): Promise<FileSystemFileHandle> {
  return (await navigator.storage.getDirectory()).getFileHandle(name, { create: true });
}

async function readFile(name: string): Promise<Uint8Array> {
  const file = await (await getFileHandle(name)).getFile();
  return new Uint8Array(await file.arrayBuffer());
}

/** Atomic: the browser replaces the file when the stream closes. */
async function writeFile(name: string, bytes: Uint8Array): Promise<void> {
  const stream = await (await getFileHandle(name)).createWritable();
  await stream.write(bytes as Uint8Array<ArrayBuffer>);
  await stream.close();
}

function runStatement(database: Database, { sql, parameters = [] }: SqlStatement): SqlRow[] {
  const statement = database.prepare(sql, [...parameters]);
  try {
    const rows: SqlRow[] = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}

function runTransaction(database: Database, statements: readonly SqlStatement[]): void {
  database.run('BEGIN');
  try {
    for (const statement of statements) runStatement(database, statement);
    database.run('COMMIT');
  } catch (error) {
    database.run('ROLLBACK');
    throw error;
  }
}

/** SQLite in memory, copied to the origin private file system after each transaction. */
export function createDatabaseService(isStorageFull: () => boolean): DatabaseService {
  let lastWrite: Promise<void> = Promise.resolve();

  return {
    async open() {
      const sqlJs = await initSqlJs({
        // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro resolves assets through require.
        locateFile: () => require('sql.js/dist/sql-wasm-browser.wasm'),
      });
      const database = new sqlJs.Database(await readFile(DATABASE_NAME));
      return {
        execute: async (sql, parameters) => runStatement(database, { sql, parameters }),
        async executeBatch(statements) {
          if (isStorageFull()) throw new Error('database or disk is full');
          runTransaction(database, statements);
          const bytes = database.export();
          // `export` reopens the connection, which resets its pragmas.
          database.run('PRAGMA foreign_keys = ON');
          const writeBytes = (): Promise<void> => writeFile(DATABASE_NAME, bytes);
          lastWrite = lastWrite.then(writeBytes, writeBytes);
          await lastWrite;
        },
        close: async () => database.close(),
      };
    },

    async archiveFile(archiveName) {
      await writeFile(archiveName, await readFile(DATABASE_NAME));
      await writeFile(DATABASE_NAME, new Uint8Array());
    },
  };
}
