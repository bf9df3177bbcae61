import { launchStore } from '../../../test/storage/launchStore';
import { refreshDiscList } from './libraryThunks';
import { startNewDisc } from './switchThunks';
import { getThumbnail } from './thumbnailThunks';

async function loadListedThumbnail(app, discId) {
  await app.dispatch(refreshDiscList());
  return app.dispatch(getThumbnail(app.getSession().discSummaries.find(({ id }) => id === discId)));
}

test('a closed disc has a stored thumbnail that needs no stroke data', async () => {
  const app = await launchStore();
  const discId = app.getDisc().id;
  app.addStroke();
  await app.dispatch(startNewDisc());
  await app.waitForAutosave();
  const relaunchedApp = await app.relaunch();
  app.database.query('DROP TABLE strokes');

  expect(await loadListedThumbnail(relaunchedApp, discId)).toMatch(/^data:image\/jpeg;base64,./);
});

test('a thumbnail follows a change of the picture', async () => {
  const app = await launchStore();
  await app.waitForAutosave();
  const emptyUri = await loadListedThumbnail(app, app.getDisc().id);
  app.addStroke();
  await app.waitForAutosave();

  const paintedUri = await loadListedThumbnail(app, app.getDisc().id);

  expect(paintedUri.length).toBeGreaterThan(emptyUri.length);
});

test('a missing thumbnail is rendered again from the stored disc', async () => {
  const app = await launchStore();
  const discId = app.getDisc().id;
  app.addStroke();
  await app.dispatch(startNewDisc());
  await app.waitForAutosave();
  const storedUri = await loadListedThumbnail(app, discId);
  app.database.query('DELETE FROM thumbnails');

  expect(await loadListedThumbnail(app, discId)).toBe(String(storedUri));
});
