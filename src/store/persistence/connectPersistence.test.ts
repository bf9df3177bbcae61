import { launchStore } from '../../../test/storage/launchStore';
import { RETRY_DELAY_MS } from '../../storage/createAutosave';
import { discPropertiesChanged } from '../documentSlice';
import { studioVisibilityChanged } from '../editor/editorSlice';
import { appStateChanged } from '../lifecycleSlice';
import { trackImported } from '../music/musicSlice';
import { settingsChanged } from '../settingsSlice';

async function launchWithAutoOn() {
  const app = await launchStore();
  app.dispatch(studioVisibilityChanged(true));
  app.dispatch(discPropertiesChanged({ isAutoOn: true }));
  await app.waitForAutosave();
  return app;
}

test.each(['inactive', 'background'] as const)('becoming %s saves at once', async (appState) => {
  const app = await launchStore();
  const stroke = app.addStroke();

  app.dispatch(appStateChanged(appState));
  await jest.advanceTimersByTimeAsync(0);

  expect((await app.relaunch()).getStrokes()).toEqual([stroke]);
});

test('a turning disc writes only its angle', async () => {
  const app = await launchWithAutoOn();
  app.database.committedBatches.length = 0;

  await jest.advanceTimersByTimeAsync(2000);

  expect(new Set(app.database.committedBatches.flat().map(({ sql }) => sql))).toEqual(
    new Set(['UPDATE discs SET rotationDeg = ? WHERE id = ?']),
  );
});

test('saving the angle dispatches no action', async () => {
  const app = await launchWithAutoOn();
  const state = app.getState();

  await jest.advanceTimersByTimeAsync(2000);

  expect(app.getState()).toBe(state);
});

test('an idle app writes nothing', async () => {
  const app = await launchStore();
  await jest.advanceTimersByTimeAsync(1000);
  app.database.committedBatches.length = 0;

  await jest.advanceTimersByTimeAsync(10_000);

  expect(app.database.committedBatches).toEqual([]);
});

test('a changed setting survives a relaunch', async () => {
  const app = await launchStore();

  app.dispatch(settingsChanged({ theme: 'light' }));
  await app.waitForAutosave();

  expect((await app.relaunch()).getState().settings.theme).toBe('light');
});

test('an imported track survives a relaunch', async () => {
  const app = await launchStore();
  const track = {
    id: 't',
    title: 'Waltz',
    relativePath: 'a.m4a',
    durationMs: 1,
    followsGear: true,
  };

  app.dispatch(trackImported(track));
  await app.waitForAutosave();

  expect((await app.relaunch()).getState().music.importedTracks).toEqual([track]);
});

test('a failed write is reported until a retry succeeds', async () => {
  const app = await launchStore();
  app.database.beforeBatch = () => Promise.reject(new Error('disk I/O error'));
  app.addStroke();

  await jest.advanceTimersByTimeAsync(5 * RETRY_DELAY_MS);
  expect(app.getSession().saveFailure).toBe('unknown');

  app.database.beforeBatch = null;
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
  expect(app.getSession().saveFailure).toBeNull();
});

test('a stroke added during a slow write is saved by the next one', async () => {
  const app = await launchStore();
  app.database.beforeBatch = () => new Promise((resolve) => setTimeout(resolve, 1000));
  const firstStroke = app.addStroke();
  await app.waitForAutosave();

  const secondStroke = app.addStroke();
  await jest.advanceTimersByTimeAsync(2000);

  expect((await app.relaunch()).getStrokes()).toEqual([firstStroke, secondStroke]);
});
