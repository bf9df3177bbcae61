import { launchApp, PAINT_HEX, SHORT_STROKE } from '../driver/launchApp';
import { launchWithStroke } from '../driver/launchScenarios';

const MAX_LOSS_MS = 500;

describe('acceptance check 7: autosave', () => {
  test('a force-quit and a relaunch restore the drawing, layers and rotation', async () => {
    const app = await launchWithStroke();
    await app.pressButton('Add layer');
    await app.setButtonHeld('Rotate right', true);
    await app.drawStroke(SHORT_STROKE, { durationMs: 400 });
    await app.setButtonHeld('Rotate right', false);
    await app.advanceTime(MAX_LOSS_MS);
    const { layers, activeLayerId } = app.getDisc();
    const angleDeg = app.getAngleDeg();

    const relaunchedApp = await app.relaunch();

    expect(layers.map(({ strokes }) => strokes.length)).toEqual([1, 1]);
    expect(relaunchedApp.getDisc()).toMatchObject({ layers, activeLayerId });
    expect(angleDeg).toBeGreaterThan(30);
    expect(relaunchedApp.getAngleDeg()).toBeCloseTo(angleDeg);
  });

  test('a force-quit in mid-stroke keeps the paint that is 500 ms old', async () => {
    const app = await launchApp();
    await app.pointerDown({ x: -150, y: 0 });
    await app.pointerDragTo({ x: 100, y: 0 }, { durationMs: 2500 });
    await app.pointerDragTo({ x: 150, y: 0 }, { durationMs: MAX_LOSS_MS });

    const pixels = (await app.relaunch()).getStudioPixels();

    for (const x of [-140, 0, 100]) expect(pixels.getHexAt({ x, y: 0 })).toBe(PAINT_HEX);
  });

  test('a force-quit with Auto on loses at most 500 ms of rotation', async () => {
    const app = await launchApp();
    await app.pressButton('Auto');
    await app.advanceTime(2500);
    const angleDeg = app.getAngleDeg();
    await app.advanceTime(MAX_LOSS_MS);

    const relaunchedApp = await app.relaunch();

    expect(relaunchedApp.getDisc().rotationDeg).toBeGreaterThanOrEqual(angleDeg);
  });
});
