import { open, type SQLBatchTuple } from '@op-engineering/op-sqlite';
import { File } from 'expo-file-system';

import type { DatabaseService, SqlStatement } from '../DatabaseService';

// Without a location, op-sqlite uses Library on iOS and the databases directory on Android.
const DATABASE_NAME = 'spin-art.sqlite';
// The main file is last: an interrupted rename must not leave its log beside a new database.
const FILE_SUFFIXES = ['-shm', '-wal', ''];

function convertToBatchTuple({ sql, parameters = [] }: SqlStatement): SQLBatchTuple {
  return [sql, [...parameters]];
}

export function createDatabaseService(): DatabaseService {
  let databasePath: string | null = null;

  return {
    async open() {
      const database = open({ name: DATABASE_NAME });
      databasePath = database.getDbPath();
      return {
        execute: async (sql, parameters = []) =>
          (await database.execute(sql, [...parameters])).rows,
        // Unlike `transaction`, `executeBatch` commits off the JavaScript thread.
        async executeBatch(statements) {
          // op-sqlite rejects an empty batch.
          if (statements.length === 0) return;
          await database.executeBatch(statements.map(convertToBatchTuple));
        },
        close: () => database.closeAsync(),
      };
    },

    async archiveFile(archiveName) {
      if (databasePath === null) throw new Error('archiveFile requires a previous call of open');
      for (const suffix of FILE_SUFFIXES) {
        const file = new File(`file://${encodeURI(databasePath)}${suffix}`);
        if (file.exists) file.rename(archiveName + suffix);
      }
    },
  };
}
