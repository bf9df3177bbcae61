import { open, type SQLBatchTuple } from '@op-engineering/op-sqlite';
import { File, Paths } from 'expo-file-system';

import type { DatabaseService, SqlStatement } from '../DatabaseService';

const DATABASE_NAME = 'spin-art.sqlite';
// The main file is last: an interrupted rename must not leave its log beside a new database.
const FILE_SUFFIXES = ['-shm', '-wal', ''];

function convertToBatchTuple({ sql, parameters = [] }: SqlStatement): SQLBatchTuple {
  return [sql, [...parameters]];
}

export function createDatabaseService(): DatabaseService {
  return {
    async open() {
      // op-sqlite takes a path, not a URI.
      const location = decodeURIComponent(Paths.document.uri.replace('file://', ''));
      const database = open({ name: DATABASE_NAME, location });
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
      for (const suffix of FILE_SUFFIXES) {
        const file = new File(Paths.document, DATABASE_NAME + suffix);
        if (file.exists) file.rename(archiveName + suffix);
      }
    },
  };
}
