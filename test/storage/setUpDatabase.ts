import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';

import type { Disc } from '../../src/model/records';
import type { DatabaseConnection } from '../../src/services/DatabaseService';
import { openDatabase } from '../../src/storage/openDatabase';
import { planDiscWrite } from '../../src/storage/planDiscWrite';
import { createStoredDisc } from '../../src/storage/StoredDisc';
import { createFakeDatabaseService } from '../fakes/createFakeDatabaseService';

const disposers: (() => void)[] = [];
afterEach(() => disposers.splice(0).forEach((dispose) => dispose()));

/** Returns a database service whose file is deleted after the test. */
export function createTemporaryDatabase() {
  const database = createFakeDatabaseService();
  mkdirSync(dirname(database.filePath));
  disposers.push(database.dispose);
  return database;
}

/** Returns a function that saves successive versions of one disc and resolves to the statements. */
export function createDiscSaver(connection: DatabaseConnection, stored = createStoredDisc()) {
  return async (disc: Disc) => {
    const plan = await planDiscWrite(stored, disc, Date.now());
    await connection.executeBatch(plan.statements);
    plan.markCommitted();
    return plan.statements;
  };
}

export async function setUpDatabase() {
  const database = createTemporaryDatabase();
  const connection = await openDatabase(database);
  return {
    database,
    connection,
    saveDisc: createDiscSaver(connection),
    countRows: (tableName: string) => database.query(`SELECT * FROM ${tableName}`).length,
  };
}
