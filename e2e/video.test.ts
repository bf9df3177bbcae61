import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PAINT_COLORS } from '../src/model/colors';
import { exportFile } from './support/exportFile';
import { decodeFrames, findPixels, PAINT_HEX, probeMedia } from './support/media';
import { launchPreview } from './support/openPreview';

test('acceptance check 10: an MP4 at 1024 has one revolution and music of equal length', async (testContext) => {
  const app = await launchPreview(testContext);
  await app.dragTouch(await app.getDiscPoint(0.3), await app.getDiscPoint(0.7));
  await app.selectTab('Player');
  for (const name of ['Gear 3', 'Lantern', 'Export']) await app.pressButton(name);

  const { widthPx, heightPx, frameCount, streams } = probeMedia(await exportFile(app, '1024'));

  const [video, audio] = streams;
  assert.deepEqual([widthPx, heightPx, frameCount, Number(video?.duration)], [1024, 1024, 30, 1]);
  assert.ok(Math.abs(Number(audio?.duration) - 1) < 0.05, `audio duration ${audio?.duration}`);
});

test('an MP4 is tagged BT.709 and decodes to all twelve paints', async (testContext) => {
  const app = await launchPreview(testContext);
  // Black on the default turntable would match without being painted.
  await app.selectTab('Settings');
  await app.pressButton('Slate');
  await app.selectTab('Studio');
  for (const [colorIndex, { name }] of PAINT_COLORS.entries()) {
    await app.pressButton(name);
    const angleDeg = colorIndex * 30;
    await app.dragTouch(
      await app.getDiscPoint(0.4, angleDeg),
      await app.getDiscPoint(0.8, angleDeg),
      100,
    );
  }
  await app.pressButton('Export');

  const filePath = await exportFile(app, '720');

  const [frame] = decodeFrames(filePath);
  const missingColors = PAINT_COLORS.filter(({ hex }) => findPixels(frame!, hex, 6).length < 200);
  assert.deepEqual(missingColors, []);
  assert.equal(probeMedia(filePath).streams[0]?.color_space, 'bt709');
});

test('REC makes an MP4 in which the stroke grows from an empty disc', async (testContext) => {
  const app = await launchPreview(testContext);
  await app.pressButton('REC');
  await app.dragTouch(await app.getDiscPoint(0.7, 180), await app.getDiscPoint(0.7), 1000);
  await app.pressButton('REC');

  const frames = decodeFrames(await exportFile(app, '720'));

  const pixelCounts = frames.map((frame) => findPixels(frame, PAINT_HEX, 24).length);
  const finalCount = pixelCounts.at(-1)!;
  assert.equal(pixelCounts[0], 0);
  assert.ok(finalCount > 3000, `finalCount ${finalCount}`);
  assert.ok(pixelCounts.some((count) => count > finalCount * 0.3 && count < finalCount * 0.7));
});

test('with a display connected, a tap on REC gives the reason', async (testContext) => {
  const app = await launchPreview(testContext, { hasControls: true });
  await app.pressButton('Connect display');

  await app.getControl('REC').tap({ force: true });

  await app.waitForText('Disconnect the TV to record');
  assert.equal(await app.getControl('REC').isChecked(), false);
});
