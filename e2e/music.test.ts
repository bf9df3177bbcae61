import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import test, { type TestContext } from 'node:test';

import { BUILT_IN_TRACKS } from '../src/model/music';
import { launchPreview, type Preview } from './support/openPreview';
import { waitUntil } from './support/waitUntil';

declare const window: Window & { playedElements: HTMLMediaElement[] };

/** expo-audio keeps its audio elements out of the document, so they are collected as they start. */
function recordPlayedElements(app: Preview) {
  return app.page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    window.playedElements = [];
    HTMLMediaElement.prototype.play = function () {
      window.playedElements.push(this);
      return play.call(this);
    };
  });
}

function getAudibleTracks(app: Preview) {
  return app.page.evaluate(() =>
    window.playedElements
      .filter((element) => !element.paused && element.currentTime > 0)
      .map(({ duration, playbackRate, preservesPitch }) => ({
        durationS: Math.round(duration),
        playbackRate,
        preservesPitch,
      })),
  );
}

function waitUntilAudible(app: Preview, durationS: number, playbackRate = 1) {
  const expectedTracks = [{ durationS, playbackRate, preservesPitch: true }];
  return waitUntil(async () => assert.deepEqual(await getAudibleTracks(app), expectedTracks));
}

function createToneFile(app: Preview, fileName: string, durationS: number) {
  const filePath = join(app.outputDirectory, fileName);
  execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', `sine=d=${durationS}`, filePath]);
  return filePath;
}

function listStoredFiles(app: Preview) {
  return app.page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    return Array.fromAsync((await root.getDirectoryHandle('files')).keys());
  });
}

async function launchPlayer(testContext: TestContext) {
  const app = await launchPreview(testContext);
  await app.dragTouch(await app.getDiscPoint(0.2), await app.getDiscPoint(0.7));
  await app.selectTab('Player');
  await recordPlayedElements(app);
  return app;
}

test('every built-in loop plays at the rate of the gear', async (testContext) => {
  const app = await launchPlayer(testContext);
  await app.pressButton('Gear 3');

  for (const { title } of BUILT_IN_TRACKS) {
    await app.pressButton(title);
    await app.pressButton('Play');
    await waitUntilAudible(app, 16, 2);
    await app.pressButton('Stop');
    assert.deepEqual(await getAudibleTracks(app), []);
  }
});

test('mp3, m4a, wav and flac files are imported and play', async (testContext) => {
  const app = await launchPlayer(testContext);
  await app.pressButton('Play');

  for (const [index, extension] of ['mp3', 'm4a', 'wav', 'flac'].entries()) {
    const durationS = index + 2;
    await app.pickFile('Import music', createToneFile(app, `Tone.${extension}`, durationS));
    await waitUntilAudible(app, durationS);
  }
});

test('an imported track plays after a reload', async (testContext) => {
  const app = await launchPlayer(testContext);
  await app.pickFile('Import music', createToneFile(app, 'Été #3 [demo] 100%.M4A', 3));
  await app.waitForText('Été #3 [demo] 100%');
  // Longer than the autosave delay.
  await app.page.waitForTimeout(1500);

  await app.reload();
  await recordPlayedElements(app);
  await app.pressButton('Play');

  await waitUntilAudible(app, 3);
});

test('a built-in loop plays on past its end', async (testContext) => {
  const app = await launchPlayer(testContext);
  await app.pressButton('Gear 3');
  await app.pressButton('Orbit');

  await app.pressButton('Play');
  await app.page.waitForTimeout(10_000);

  await waitUntilAudible(app, 16, 2);
});

test('a pause by the system stops the disc', async (testContext) => {
  const app = await launchPlayer(testContext);
  await app.pressButton('Lantern');
  await app.pressButton('Play');
  await waitUntilAudible(app, 16);

  await app.page.evaluate(() => window.playedElements[0]!.pause());

  await app.page.getByRole('img', { name: 'Stopped disc' }).waitFor();
});

test('an unreadable file is refused and leaves nothing behind', async (testContext) => {
  const app = await launchPlayer(testContext);
  const filePath = join(app.outputDirectory, 'Notes.mp3');
  writeFileSync(filePath, 'This is text, not audio.');

  await app.pickFile('Import music', filePath);

  await app.waitForText("This file can't be played");
  assert.deepEqual(
    (await listStoredFiles(app)).filter((name) => name.includes('music')),
    [],
  );
});
