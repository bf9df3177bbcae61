import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { PreviewDriver } from './support/createPreviewDriver';
import { findPixels, PAINT_HEX } from './support/media';
import { launchPreview } from './support/openPreview';
import { waitUntil } from './support/waitUntil';

async function findPaint(app: PreviewDriver) {
  return findPixels(await app.capturePixels(), PAINT_HEX);
}

/** Draws a line and resolves to its pixels as a fresh launch renders them. */
async function drawLine(app: PreviewDriver) {
  await app.dragTouch(await app.getDiscPoint(0.2, 200), await app.getDiscPoint(0.7, 320));
  // My discs saves the open disc before it lists it.
  await app.pressButton('My discs');
  await app.getControl('Open Disc 1').waitFor();
  await app.reload();
  await waitUntil(async () => assert.ok((await findPaint(app)).length > 100));
  return findPaint(app);
}

async function startNewDisc(app: PreviewDriver) {
  await app.pressButton('My discs');
  await app.pressButton('New disc');
  await app.pressButton('Start new disc');
}

async function waitForPaint(app: PreviewDriver, expectedPixels: unknown) {
  await waitUntil(async () => assert.deepEqual(await findPaint(app), expectedPixels));
}

test('a disc is kept by New disc, and its shared file imports with the same pixels', async (testContext) => {
  const app = await launchPreview(testContext);
  const linePixels = await drawLine(app);

  await startNewDisc(app);
  await waitForPaint(app, []);

  await app.pressButton('My discs');
  await app.pressButton('Open Disc 1');
  await waitForPaint(app, linePixels);

  await app.pressButton('My discs');
  await app.pressButton('Options for Disc 1');
  const filePath = await app.downloadFile('Share');
  assert.match(filePath, /Disc 1\.spinart$/);

  const otherDevice = await launchPreview(testContext);
  await otherDevice.pressButton('My discs');
  await otherDevice.pickFile('Import disc', filePath);
  await otherDevice.pressButton('Open Disc 1 (2)');
  await waitForPaint(otherDevice, linePixels);
});

test('a stroke drawn while storage is full is saved once there is room', async (testContext) => {
  const app = await launchPreview(testContext, { hasControls: true });
  const notice = app.page.getByText(/^Not saved/);
  await app.pressButton('Fill storage');

  await app.dragTouch(await app.getDiscPoint(0.2), await app.getDiscPoint(0.7));
  await notice.waitFor();
  await app.pressButton('Fill storage');
  await notice.waitFor({ state: 'detached' });

  await app.reload();
  await waitUntil(async () => assert.ok((await findPaint(app)).length > 100));
});
