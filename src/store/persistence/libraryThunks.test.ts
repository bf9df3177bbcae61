import { buildDisc } from '../../../test/builders/discs';
import { buildStrokes } from '../../../test/builders/strokes';
import { launchStore } from '../../../test/storage/launchStore';
import { setUpDatabase } from '../../../test/storage/setUpDatabase';
import { insertDisc } from '../../storage/planDiscWrite';
import {
  deleteDisc,
  duplicateDisc,
  purgeDisc,
  refreshDiscList,
  renameDisc,
  restoreDisc,
} from './libraryThunks';
import { openDisc, startNewDisc } from './switchThunks';

const MS_PER_DAY = 86_400_000;

async function launchWithDrawing() {
  const app = await launchStore();
  const stroke = app.addStroke();
  await app.waitForAutosave();
  return { app, stroke, discId: app.getDisc().id };
}

test('the new title of the open disc survives later saves', async () => {
  const { app, discId } = await launchWithDrawing();

  await app.dispatch(renameDisc(discId, ` Rob'); -- 🌸 `));
  app.addStroke();
  await app.waitForAutosave();

  expect((await app.relaunch()).getDisc().title).toBe(`Rob'); -- 🌸`);
});

test('a duplicate keeps its strokes when the original is purged', async () => {
  const { app, stroke, discId } = await launchWithDrawing();
  await app.dispatch(duplicateDisc(discId));

  await app.dispatch(deleteDisc(discId));
  await app.dispatch(purgeDisc(discId));

  const relaunchedApp = await app.relaunch();
  expect(relaunchedApp.getDisc().title).toBe('Disc 1 copy');
  expect(relaunchedApp.getStrokes()).toEqual([stroke]);
});

test('deleting the only disc opens an empty one', async () => {
  const { app, discId } = await launchWithDrawing();

  await app.dispatch(deleteDisc(discId));

  expect((await app.relaunch()).getStrokes()).toEqual([]);
});

test('a deleted disc can be restored on its last day', async () => {
  const { app, stroke, discId } = await launchWithDrawing();
  await app.dispatch(deleteDisc(discId));
  jest.setSystemTime(Date.now() + 29.9 * MS_PER_DAY);
  const relaunchedApp = await app.relaunch();

  await relaunchedApp.dispatch(restoreDisc(discId));

  await relaunchedApp.dispatch(openDisc(discId));
  expect((await app.relaunch()).getStrokes()).toEqual([stroke]);
});

test('a deleted disc and all its rows are purged after 30 days', async () => {
  const { app, discId } = await launchWithDrawing();
  await app.dispatch(deleteDisc(discId));
  jest.setSystemTime(Date.now() + 30 * MS_PER_DAY);

  await app.relaunch();

  for (const table of ['layers', 'strokes', 'geometries', 'thumbnails']) {
    expect(app.database.query(`SELECT * FROM ${table} WHERE discId = ?`, [discId])).toEqual([]);
  }
});

test('editing an older disc moves it to the front of the list', async () => {
  const { app, discId } = await launchWithDrawing();
  await app.dispatch(startNewDisc());
  app.addStroke();
  await app.dispatch(openDisc(discId));
  await jest.advanceTimersByTimeAsync(1000);
  app.addStroke();

  await app.dispatch(refreshDiscList());

  expect(app.getSession().discSummaries.map(({ title }) => title)).toEqual(['Disc 1', 'Disc 2']);
});

test('listing 500 discs reads no stroke data', async () => {
  const { database, connection } = await setUpDatabase();
  await connection.execute('PRAGMA synchronous = OFF');
  for (let index = 0; index < 500; index += 1) {
    await insertDisc(connection, buildDisc(buildStrokes(1)), index);
  }
  const app = await launchStore(database);
  database.query('DROP TABLE strokes');
  database.query('DROP TABLE geometries');

  await app.dispatch(refreshDiscList());

  expect(app.getSession().discSummaries).toHaveLength(500);
});
