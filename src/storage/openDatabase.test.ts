import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  VERSION_1_DISC,
  VERSION_1_SETTINGS,
  VERSION_1_TRACK,
} from '../../test/fixtures/version1Content';
import { createTemporaryDatabase } from '../../test/storage/setUpDatabase';
import { loadDisc } from './loadDisc';
import { MIGRATIONS } from './migrations';
import { openDatabase } from './openDatabase';
import { loadPreferences } from './preferences';
import { classifyStorageError } from './storageErrors';

function copyVersion1Database() {
  const database = createTemporaryDatabase();
  copyFileSync(join(__dirname, '../../test/fixtures/version-1.sqlite'), database.filePath);
  return database;
}

test('the disc of a version 1 database opens whole', async () => {
  const connection = await openDatabase(copyVersion1Database());

  expect((await loadDisc(connection, VERSION_1_DISC.id)).disc).toEqual(VERSION_1_DISC);
});

test('the preferences of a version 1 database open whole', async () => {
  const connection = await openDatabase(copyVersion1Database());

  expect((await loadPreferences(connection)).preferences).toMatchObject({
    settings: VERSION_1_SETTINGS,
    currentDiscId: VERSION_1_DISC.id,
    importedTracks: [VERSION_1_TRACK],
  });
});

test('a migration runs once', async () => {
  const database = copyVersion1Database();
  const migrations = [...MIGRATIONS, [`UPDATE discs SET title = title || '!'`]];

  await openDatabase(database, migrations);
  await openDatabase(database, migrations);

  expect(database.query('SELECT title FROM discs')).toEqual([{ title: 'Été 🌸!' }]);
});

test('a failed migration leaves the previous version', async () => {
  const database = copyVersion1Database();
  const migrations = [...MIGRATIONS, ['DELETE FROM strokes', 'DELETE FROM missingTable']];

  await expect(openDatabase(database, migrations)).rejects.toThrow('missingTable');

  const connection = await openDatabase(database);
  expect((await loadDisc(connection, VERSION_1_DISC.id)).disc).toEqual(VERSION_1_DISC);
});

test('a newer database is refused and stays byte for byte the same', async () => {
  const database = copyVersion1Database();
  database.query('PRAGMA journal_mode = DELETE');
  database.query(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const bytes = readFileSync(database.filePath);

  expect(await openDatabase(database).catch(classifyStorageError)).toBe('newerVersion');
  expect(readFileSync(database.filePath).equals(bytes)).toBe(true);
});

test('a file that is not a database is reported as damaged', async () => {
  const database = createTemporaryDatabase();
  writeFileSync(database.filePath, Buffer.alloc(8192, 'x'));

  expect(await openDatabase(database).catch(classifyStorageError)).toBe('damagedFile');
});
