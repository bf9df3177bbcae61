import type { DatabaseConnection, DatabaseService } from '../services/DatabaseService';
import { MIGRATIONS, runMigrations } from './migrations';
import { NewerDatabaseError } from './storageErrors';

const PRAGMAS = ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON'];

/** Opens the database at the current format version. On failure the connection is closed. */
export async function openDatabase(
  service: DatabaseService,
  migrations = MIGRATIONS,
): Promise<DatabaseConnection> {
  const connection = await service.open();
  try {
    // Read before the pragmas, because setting the journal mode can write to the file.
    const [versionRow] = await connection.execute('PRAGMA user_version');
    const fileVersion = Number(versionRow?.user_version);
    if (fileVersion > migrations.length) {
      throw new NewerDatabaseError(fileVersion, migrations.length);
    }
    for (const pragma of PRAGMAS) await connection.execute(`PRAGMA ${pragma}`);
    await runMigrations(connection, fileVersion, migrations);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
