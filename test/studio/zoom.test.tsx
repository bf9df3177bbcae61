import { type App, launchApp, PAINT_HEX, TURNTABLE_HEX } from '../driver/launchApp';
import { readPoints } from '../driver/strokePoints';

async function setZoom(app: App, zoom: number, drag: { x: number; y: number }[] = []) {
  await app.pressButton('Zoom');
  await app.setSlider('Zoom level', zoom);
  if (drag.length > 0) await app.drawStroke(drag);
  await app.pressButton('Done');
  await app.advanceTime(300);
}

test('paint lands under the finger while zoomed and panned', async () => {
  const app = await launchApp();
  await setZoom(app, 4, [
    { x: 80, y: 0 },
    { x: -80, y: 0 },
  ]);

  await app.tapDisc({ x: 40, y: -80 });

  expect(readPoints(app.getStrokes()[0]!.geometry.points)).toEqual([{ x: 50, y: -20, widthPt: 5 }]);
  expect(app.getStudioPixels().getHexAt({ x: 40, y: -80 })).toBe(PAINT_HEX);
});

test('an edge stays sharp at 6×', async () => {
  const app = await launchApp();
  await app.drawStroke([
    { x: -50, y: 0 },
    { x: 50, y: 0 },
  ]);

  await setZoom(app, 6);

  const pixels = app.getStudioPixels();
  expect([pixels.getHexAt({ x: 0, y: 13 }), pixels.getHexAt({ x: 0, y: 17 })]).toEqual([
    PAINT_HEX,
    TURNTABLE_HEX,
  ]);
});

test('one tap resets the zoom', async () => {
  const app = await launchApp();
  await app.tapDisc({ x: 150, y: 0 });
  await setZoom(app, 6);

  await app.pressButton('Reset zoom');

  expect(app.getStudioPixels().getHexAt({ x: 150, y: 0 })).toBe(PAINT_HEX);
});

test('two fingers still draw two strokes while zoomed', async () => {
  const app = await launchApp();
  await setZoom(app, 3);

  await app.pointerDown({ x: -40, y: 0 }, { id: 0 });
  await app.drawStroke(
    [
      { x: 40, y: 0 },
      { x: 140, y: 0 },
    ],
    { id: 1 },
  );
  await app.pointerUp(0);

  expect(app.getStrokeCount()).toBe(2);
});
