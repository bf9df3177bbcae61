import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { buildDisc } from '../../test/builders/discs';
import { buildGeometry, buildStroke, buildStrokes } from '../../test/builders/strokes';
import { overwriteHeader, overwritePage } from '../../test/storage/damageFile';
import { setUpDatabase } from '../../test/storage/setUpDatabase';
import { listDiscs, setDiscDeletionTime } from './discLibrary';
import { insertDisc } from './planDiscWrite';
import { convertPointsToBlob } from './points';
import { rebuildDatabase } from './rebuildDatabase';
import { loadWorkspace } from './workspace';

/** Stores an intact disc, and a newer disc with a destroyed page in its points. */
async function setUpDamagedPage(deletedAtMs: number | null = null) {
  const { database, connection } = await setUpDatabase();
  const intactDisc = buildDisc(buildStrokes(2));
  const geometry = buildGeometry(3000);
  await insertDisc(connection, intactDisc, 1);
  await setDiscDeletionTime(connection, intactDisc.id, deletedAtMs);
  await insertDisc(connection, buildDisc([buildStroke({ geometry })]), 2);
  overwritePage(database, convertPointsToBlob(geometry.points).slice(10_000, 10_030));
  return { database, intactDisc };
}

test('the discs that a damaged page spares are recovered', async () => {
  const { database, intactDisc } = await setUpDamagedPage();
  await expect(loadWorkspace(database)).rejects.toThrow('malformed');

  expect(await rebuildDatabase(database)).toBe(1);

  expect((await loadWorkspace(database)).disc).toEqual(intactDisc);
});

test('a repair that is refused for lack of space can be repeated without loss', async () => {
  const { database, intactDisc } = await setUpDamagedPage();
  await expect(rebuildDatabase(database, undefined, 1000)).rejects.toThrow('disk is full');

  await rebuildDatabase(database);

  expect((await loadWorkspace(database)).disc).toEqual(intactDisc);
});

test('a deleted disc is recovered as deleted', async () => {
  const { database, intactDisc } = await setUpDamagedPage(5);

  await rebuildDatabase(database);

  expect(await listDiscs(await database.open())).toMatchObject([
    { id: intactDisc.id, deletedAtMs: 5 },
  ]);
});

test('the damaged file is kept byte for byte', async () => {
  const { database } = await setUpDatabase();
  overwriteHeader(database);
  const damagedBytes = readFileSync(database.filePath);

  await rebuildDatabase(database);

  const directory = dirname(database.filePath);
  const archiveName = readdirSync(directory).find((name) => /^damaged-\d+\.sqlite$/.test(name))!;
  expect(readFileSync(join(directory, archiveName)).equals(damagedBytes)).toBe(true);
});

test('a failure that is not damage archives nothing', async () => {
  const { database } = await setUpDatabase();
  const archiveFile = jest.fn();
  const open = () => Promise.reject(new Error('database is locked'));

  await expect(rebuildDatabase({ ...database, open, archiveFile })).rejects.toThrow('locked');

  expect(archiveFile).not.toHaveBeenCalled();
});
