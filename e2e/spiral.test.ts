import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { getPaintHex } from '../src/model/colors';
import { DEFAULT_SETTINGS } from '../src/model/settings';
import { exportFile } from './support/exportFile';
import { decodeFrames, decodeImage, findPixels, getPixel, type RgbaImage } from './support/media';
import { launchPreview, type Preview } from './support/openPreview';
import { waitUntil } from './support/waitUntil';

const PAINT_HEX = getPaintHex(DEFAULT_SETTINGS.paintColorIndex);
/** At 90°/s, the disc turns by 225° during the drag. */
const DRAG_DURATION_MS = 2500;
/** Twice the autosave interval. */
const AUTOSAVE_TIMEOUT_MS = 1000;
const SECTOR_COUNT = 36;

/** The paint's distance from the center, as a fraction of the half side, in each painted sector. */
function listSectorRadii(image: RgbaImage): number[][] {
  const halfSidePx = image.widthPx / 2;
  const sectors = Array.from({ length: SECTOR_COUNT }, (): number[] => []);
  for (const { x, y } of findPixels(image, PAINT_HEX)) {
    const turnFraction = Math.atan2(y - halfSidePx, x - halfSidePx) / (2 * Math.PI) + 1;
    const radius = Math.hypot(x - halfSidePx, y - halfSidePx) / halfSidePx;
    sectors[Math.floor(turnFraction * SECTOR_COUNT) % SECTOR_COUNT]!.push(radius);
  }
  return sectors.filter((radii) => radii.length > 0);
}

/** A spiral covers many sectors, unlike a line, and many radii, unlike an arc. */
function assertSpiral(image: RgbaImage): void {
  const sectorRadii = listSectorRadii(image).map((radii) => Math.min(...radii));
  const radiusRange = Math.max(...sectorRadii) - Math.min(...sectorRadii);

  assert.ok(sectorRadii.length >= SECTOR_COUNT / 2, `sectorCount is ${sectorRadii.length}`);
  assert.ok(radiusRange > 0.4, `radiusRange is ${radiusRange}`);
}

/** The fraction of the paint in `expected` that is at the same position in `actual`. */
function measurePaintOverlap(actual: RgbaImage, expected: RgbaImage): number {
  const actualKeys = new Set(findPixels(actual, PAINT_HEX).map(({ x, y }) => `${x},${y}`));
  const expectedPoints = findPixels(expected, PAINT_HEX);
  return (
    expectedPoints.filter(({ x, y }) => actualKeys.has(`${x},${y}`)).length / expectedPoints.length
  );
}

async function launchWithSpiral(testContext: TestContext): Promise<Preview> {
  const app = await launchPreview(testContext);
  await app.pressButton('Auto');
  await app.dragTouch(await app.getDiscPoint(0.2), await app.getDiscPoint(0.8), DRAG_DURATION_MS);
  await app.pressButton('Auto');
  return app;
}

test('a straight outward drag with Auto on paints a spiral', async (testContext) => {
  const app = await launchWithSpiral(testContext);

  assertSpiral(await app.capturePixels());
});

test('the spiral is at the same angle after a reload', async (testContext) => {
  const app = await launchWithSpiral(testContext);
  await sleep(AUTOSAVE_TIMEOUT_MS);
  const expectedImage = await app.capturePixels();

  await app.reload();

  await waitUntil(async () => {
    const overlap = measurePaintOverlap(await app.capturePixels(), expectedImage);
    assert.ok(overlap > 0.9, `overlap is ${overlap}`);
  });
});

test('Play turns the spiral in the Player', async (testContext) => {
  const app = await launchWithSpiral(testContext);
  await app.selectTab('Player');
  await app.getControl('Gear 1').waitFor();
  await waitUntil(async () => assertSpiral(await app.capturePixels()));
  const stoppedImage = await app.capturePixels();

  await app.pressButton('Play');

  await waitUntil(async () => {
    const image = await app.capturePixels();
    assertSpiral(image);
    assert.ok(measurePaintOverlap(image, stoppedImage) < 0.2);
  });
});

test('the PNG is the spiral with transparent corners', async (testContext) => {
  const app = await launchWithSpiral(testContext);
  await app.pressButton('Export');

  const image = decodeImage(await exportFile(app, 'PNG'));

  assert.equal(getPixel(image, { x: 0, y: 0 })[3], 0);
  assertSpiral(image);
});

test('every frame of the GIF shows the spiral', async (testContext) => {
  const app = await launchWithSpiral(testContext);
  await app.pressButton('Export');

  const filePath = await exportFile(app, 'GIF');

  decodeFrames(filePath).forEach(assertSpiral);
});
