import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';

import type { Point } from './support/createPointerInput';
import { exportFile } from './support/exportFile';
import { decodeFrames, findPixels, PAINT_HEX, probeMedia, type RgbaImage } from './support/media';
import { launchPreview } from './support/openPreview';

async function launchWithStroke(testContext: TestContext) {
  const app = await launchPreview(testContext);
  await app.dragTouch(await app.getDiscPoint(0.3), await app.getDiscPoint(0.7));
  return app;
}

function readTiming(filePath: string) {
  const { widthPx, heightPx, frameCount, durationS } = probeMedia(filePath);
  return { widthPx, heightPx, frameCount, durationS };
}

/** The paint pixels, relative to the center of the image. */
function findPaintOffsets(image: RgbaImage): Point[] {
  const centerPx = image.widthPx / 2;
  return findPixels(image, PAINT_HEX).map(({ x, y }) => ({ x: x - centerPx, y: y - centerPx }));
}

function getCentroid(points: Point[]) {
  const x = points.reduce((sum, point) => sum + point.x, 0) / points.length;
  const y = points.reduce((sum, point) => sum + point.y, 0) / points.length;
  return { radiusPx: Math.hypot(x, y), angleDeg: (Math.atan2(y, x) * 180) / Math.PI };
}

test('a PNG is one frame of 1440 px', async (testContext) => {
  const app = await launchWithStroke(testContext);
  await app.pressButton('Export');

  const { widthPx, heightPx, frameCount } = probeMedia(await exportFile(app, 'PNG'));

  assert.deepEqual([widthPx, heightPx, frameCount], [1440, 1440, 1]);
});

test('a GIF in gear 2 has 30 frames of 480 px in 2 s', async (testContext) => {
  const app = await launchWithStroke(testContext);
  await app.pressButton('Export');

  const timing = readTiming(await exportFile(app, 'GIF'));

  assert.deepEqual(timing, { widthPx: 480, heightPx: 480, frameCount: 30, durationS: 2 });
});

test('a Smooth GIF has 100 frames in the same 2 s', async (testContext) => {
  const app = await launchWithStroke(testContext);
  await app.pressButton('Export');

  const timing = readTiming(await exportFile(app, 'GIF', 'Smooth'));

  assert.deepEqual(timing, { widthPx: 480, heightPx: 480, frameCount: 100, durationS: 2 });
});

test('a GIF turns clockwise by the same step in every frame, also where it loops', async (testContext) => {
  const app = await launchWithStroke(testContext);
  await app.pressButton('Export');

  const frames = decodeFrames(await exportFile(app, 'GIF'));

  const anglesDeg = frames.map((frame) => getCentroid(findPaintOffsets(frame)).angleDeg);
  const stepsDeg = anglesDeg.map((angleDeg, index) =>
    Math.round((angleDeg - anglesDeg.at(index - 1)! + 360) % 360),
  );
  assert.deepEqual(stepsDeg, Array(30).fill(12));
});

test('seven touches make a ball that bounces at a fixed angle in a Strobe GIF', async (testContext) => {
  const app = await launchPreview(testContext);
  const dot = await app.getDiscPoint(0.75);
  await app.tapPoint(dot);
  await app.longPress(dot);
  for (const name of ['Planets', 'Bounce', 'Done', 'Play', 'Strobe']) await app.pressButton(name);
  await app.pressButton('Export');

  const frames = decodeFrames(await exportFile(app, 'GIF'));

  // Each frame shows every copy. The ball is the one in the sector around 0°.
  const balls = frames.map((frame) =>
    getCentroid(findPaintOffsets(frame).filter(({ x, y }) => Math.abs(y) < x * 0.2)),
  );
  const radiiPx = balls.map(({ radiusPx }) => radiusPx);
  assert.ok(frames.length >= 6, `frame count ${frames.length}`);
  assert.ok(
    balls.every(({ angleDeg }) => Math.abs(angleDeg) < 1),
    JSON.stringify(balls),
  );
  assert.ok(Math.max(...radiiPx) - Math.min(...radiiPx) > 60, `radiiPx ${radiiPx}`);
  assert.ok(radiiPx.every((radiusPx, index) => Math.abs(radiusPx - radiiPx.at(index - 1)!) > 1));
});
