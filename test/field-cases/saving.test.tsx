import { RETRY_DELAY_MS, SAVE_DELAY_MS } from '../../src/storage/createAutosave';
import { launchApp, SHORT_STROKE, type App } from '../driver/launchApp';

async function launchWithStoredStrokes(strokeCount: number) {
  const app = await launchApp();
  for (let index = 0; index < strokeCount; index += 1) await app.drawStroke(SHORT_STROKE);
  await app.advanceTime(SAVE_DELAY_MS);
  return app;
}

async function relaunchWithTruncatedPoints() {
  const app = await launchWithStoredStrokes(3);
  const strokes = app.getStrokes();
  app.services.database.query(`UPDATE geometries SET points = substr(points, 1, 5) WHERE id = ?`, [
    strokes[1].geometry.id,
  ]);
  return { app: await app.relaunch(), strokes };
}

/** Draws a stroke whose points need more pages than the file has. */
async function drawOnFullDisk(app: App) {
  app.services.database.setDiskFull(true);
  const zigzag = Array.from({ length: 40 }, (_, index) => ({
    x: index % 2 ? 150 : -150,
    y: index,
  }));
  await app.drawStroke(zigzag, { durationMs: 16 });
  await app.advanceTime(SAVE_DELAY_MS);
}

test('repeated launches that quit at once leave the drawing intact', async () => {
  let app = await launchWithStoredStrokes(2);
  const strokes = app.getStrokes();

  for (let launchIndex = 0; launchIndex < 4; launchIndex += 1) app = await app.relaunch();

  expect(app.getStrokes()).toEqual(strokes);
});

describe('when one stored point is cut short', () => {
  test('the other strokes open', async () => {
    const { app, strokes } = await relaunchWithTruncatedPoints();

    expect(app.getStrokes()).toEqual([strokes[0], strokes[2]]);
  });

  test('the row is quarantined', async () => {
    const { app } = await relaunchWithTruncatedPoints();

    await app.advanceTime(SAVE_DELAY_MS);

    expect(app.services.database.query('SELECT content FROM quarantinedRows')).toContainEqual({
      content: expect.stringMatching(/"points":\[(\d+,){4}\d+\]/),
    });
  });

  test('the user is told once', async () => {
    const { app } = await relaunchWithTruncatedPoints();
    expect(app.view.getByText('Some saved work was damaged')).toBeOnTheScreen();

    await app.pressButton('Continue');
    await app.advanceTime(SAVE_DELAY_MS);

    expect(app.hasControl('Continue')).toBe(false);
    expect((await app.relaunch()).hasControl('Continue')).toBe(false);
  });
});

describe('when the disk fills while drawing', () => {
  test('a notice stays in view', async () => {
    const app = await launchWithStoredStrokes(1);

    await drawOnFullDisk(app);
    await app.advanceTime(5 * RETRY_DELAY_MS);

    expect(app.view.getByText(/^Not saved\. Free up space/)).toBeOnTheScreen();
  });

  test('everything is saved once there is room', async () => {
    const app = await launchWithStoredStrokes(1);
    await drawOnFullDisk(app);
    const strokes = app.getStrokes();
    expect(app.view.getByText(/^Not saved/)).toBeOnTheScreen();

    app.services.database.setDiskFull(false);
    await app.advanceTime(RETRY_DELAY_MS);

    expect(app.view.queryByText(/^Not saved/)).toBeNull();
    expect((await app.relaunch()).getStrokes()).toEqual(strokes);
  });
});

test('a layer keeps its strokes when one of its flags changes', async () => {
  const app = await launchWithStoredStrokes(2);
  const strokes = app.getStrokes();

  await app.pressButton('H-Mirror');
  await app.advanceTime(SAVE_DELAY_MS);

  expect((await app.relaunch()).getActiveLayer()).toMatchObject({ hMirror: true, strokes });
});
