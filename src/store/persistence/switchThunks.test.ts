import { launchStore } from '../../../test/storage/launchStore';
import { EXAMPLE_DISCS } from '../../model/examples/exampleDiscs';
import { settingsChanged } from '../settingsSlice';
import { deleteDisc } from './libraryThunks';
import { openDisc, openExample, startNewDisc } from './switchThunks';

function getTitles(app) {
  return app.getSession().discSummaries.map(({ title }) => title);
}

test('New disc keeps a previous disc that has paint', async () => {
  const app = await launchStore();
  app.addStroke();

  await app.dispatch(startNewDisc());

  expect(getTitles(app)).toEqual(['Disc 2', 'Disc 1']);
});

test('New disc drops a previous disc that is empty', async () => {
  const app = await launchStore();

  await app.dispatch(startNewDisc());

  expect(getTitles(app)).toEqual(['Disc 1']);
});

test('settings survive New disc', async () => {
  const app = await launchStore();
  app.dispatch(settingsChanged({ brushSizePt: 9 }));

  await app.dispatch(startNewDisc());

  expect((await app.relaunch()).getState().settings.brushSizePt).toBe(9);
});

test('a save that is pending at a switch goes to the previous disc', async () => {
  const app = await launchStore();
  const firstDiscId = app.getDisc().id;
  const stroke = app.addStroke();

  await app.dispatch(startNewDisc());
  await app.waitForAutosave();

  const relaunchedApp = await app.relaunch();
  expect(relaunchedApp.getStrokes()).toEqual([]);
  await relaunchedApp.dispatch(openDisc(firstDiscId));
  expect(relaunchedApp.getStrokes()).toEqual([stroke]);
});

test('an edit during the last write before a switch is saved', async () => {
  const app = await launchStore();
  const firstDiscId = app.getDisc().id;
  const strokes = [app.addStroke()];
  app.database.beforeBatch = async () => {
    app.database.beforeBatch = null;
    strokes.push(app.addStroke());
  };

  await app.dispatch(startNewDisc());

  await app.dispatch(openDisc(firstDiscId));
  expect(app.getStrokes()).toEqual([strokes[0], strokes[1]]);
});

test('a disc that cannot be saved stays open', async () => {
  const app = await launchStore();
  const stroke = app.addStroke();
  app.database.beforeBatch = () => Promise.reject(new Error('database or disk is full'));

  expect(await app.dispatch(startNewDisc())).toBe(false);

  expect(app.getStrokes()).toEqual([stroke]);
  expect(app.services.toasts.shownToasts).toEqual([{ kind: 'error', message: 'Not enough space' }]);
});

test.each([0, 1, 2, 3])('no stroke is lost if write %i of a switch fails', async (failingIndex) => {
  const app = await launchStore();
  const firstDiscId = app.getDisc().id;
  const stroke = app.addStroke();
  let writeIndex = 0;
  app.database.beforeBatch = async () => {
    if (writeIndex++ === failingIndex) throw new Error('disk I/O error');
  };

  await app.dispatch(startNewDisc());
  await app.dispatch(openDisc(firstDiscId));
  await jest.advanceTimersByTimeAsync(5000);

  expect(writeIndex).toBeGreaterThan(failingIndex);
  app.database.beforeBatch = null;
  const relaunchedApp = await app.relaunch();
  await relaunchedApp.dispatch(openDisc(firstDiscId));
  expect(relaunchedApp.getStrokes()).toEqual([stroke]);
});

test('the app reopens the disc last used, not the newest', async () => {
  const app = await launchStore();
  const firstDiscId = app.getDisc().id;
  app.addStroke();
  await app.dispatch(startNewDisc());
  app.addStroke();

  await app.dispatch(openDisc(firstDiscId));

  expect((await app.relaunch()).getDisc().id).toBe(firstDiscId);
});

test('opening the animation example turns Strobe on', async () => {
  const app = await launchStore();

  await app.dispatch(openExample(EXAMPLE_DISCS.find(({ title }) => title === 'Swallows')!));

  expect(app.getState().settings.isStrobeOn).toBe(true);
});

test('a disc that is opened while its deletion is running leaves Recently deleted', async () => {
  const app = await launchStore();
  app.addStroke();
  const { id } = app.getDisc();

  await Promise.all([app.dispatch(deleteDisc(id)), app.dispatch(openDisc(id))]);

  expect(app.getSession().discSummaries).toEqual([
    expect.objectContaining({ id, deletedAtMs: null }),
  ]);
});
