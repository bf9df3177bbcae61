import { AccessibilityInfo } from 'react-native';

import { overwriteHeader } from '../../../test/storage/damageFile';
import { launchStore } from '../../../test/storage/launchStore';
import { discPropertiesChanged } from '../documentSlice';
import { appStateChanged } from '../lifecycleSlice';
import { settingsChanged } from '../settingsSlice';
import { loadStoredState, repairDatabase } from './launchThunks';
import { startNewDisc } from './switchThunks';

/** Stores one stroke, then relaunches with a first read of the strokes that fails. */
async function launchWithFailingRead() {
  const firstApp = await launchStore();
  const stroke = firstApp.addStroke();
  await firstApp.waitForAutosave();
  const { database } = firstApp;
  const { open } = database;
  jest.spyOn(database, 'open').mockImplementationOnce(async () => {
    const connection = await open();
    const execute = (sql, parameters) =>
      sql.includes('FROM strokes')
        ? Promise.reject(new Error('disk I/O error'))
        : connection.execute(sql, parameters);
    return { ...connection, execute };
  });
  database.committedBatches.length = 0;
  return { app: await firstApp.relaunch(), stroke };
}

test('a failed load is not treated as a first launch', async () => {
  const { app } = await launchWithFailingRead();

  expect(app.getSession().launchStatus).toBe('unknown');
});

test('nothing is written after a failed load', async () => {
  const { app } = await launchWithFailingRead();

  app.dispatch(settingsChanged({ theme: 'dark' }));
  app.dispatch(appStateChanged('background'));
  await jest.advanceTimersByTimeAsync(5000);

  expect(app.database.committedBatches).toEqual([]);
});

test('a second attempt after a failed load opens the drawing', async () => {
  const { app, stroke } = await launchWithFailingRead();

  await app.dispatch(loadStoredState());

  expect(app.getStrokes()).toEqual([stroke]);
});

test('a stored drawing opens although the disk is full', async () => {
  const app = await launchStore();
  const stroke = app.addStroke();
  await app.waitForAutosave();
  app.database.beforeBatch = () => Promise.reject(new Error('database or disk is full'));

  expect((await app.relaunch()).getStrokes()).toEqual([stroke]);
});

test.each([false, true])('with Reduce Motion %s, Auto reopens as its opposite', async (isOn) => {
  const app = await launchStore();
  app.dispatch(discPropertiesChanged({ isAutoOn: true }));
  await app.waitForAutosave();
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValueOnce(isOn);

  expect((await app.relaunch()).getDisc().isAutoOn).toBe(!isOn);
});

test('drawing is saved again after a damaged file is repaired at launch', async () => {
  const firstApp = await launchStore();
  overwriteHeader(firstApp.database);
  const app = await firstApp.relaunch();

  await app.dispatch(repairDatabase());
  const stroke = app.addStroke();
  await app.waitForAutosave();

  expect((await app.relaunch()).getStrokes()).toEqual([stroke]);
});

test('a repair after a save found damage keeps the unsaved strokes and the other discs', async () => {
  const app = await launchStore();
  app.addStroke();
  await app.dispatch(startNewDisc());
  app.database.beforeBatch = () => Promise.reject(new Error('database disk image is malformed'));
  const unsavedStroke = app.addStroke();
  await app.waitForAutosave();
  app.database.beforeBatch = null;

  await app.dispatch(repairDatabase());

  expect(app.getSession().recovery).toEqual({ kind: 'rebuiltFile', discCount: 2 });
  expect((await app.relaunch()).getStrokes()).toEqual([unsavedStroke]);
});
