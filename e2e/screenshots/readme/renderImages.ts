import { execFileSync } from 'node:child_process';
import { join, resolve } from 'node:path';

import type { Preview } from '../../support/openPreview';
import { servePreview } from '../../support/servePreview';
import { emulateDevice } from '../devices';
import { editDatabase } from '../faults';
import { openDevicePreview } from '../visitStates';
import { captureScreens } from './captureScreens';
import { FRAME_DURATION_MS } from './createFrameRecorder';
import { recordMandala } from './recordMandala';

const IMAGE_DIRECTORY = resolve(__dirname, '../../../docs/images');
/** A phone without its status bar. */
const DEVICE = { width: 390, height: 770, insets: { top: 10, bottom: 8 } };
const SCREEN_GAP = 24;

const SETTINGS_SQL = `REPLACE INTO settings
  VALUES ('completedHintCount', '5'), ('gear', '1'), ('trackId', '"lantern"'), ('brushSizePt', '6')`;

/** Scales to `widthPx` and reduces to a palette. Ordered dithering compresses well and does not flicker. */
function encodeImage(
  inputArguments: string[],
  fileName: string,
  widthPx: number,
  colorCount: number,
) {
  const filter = [
    `scale=${widthPx}:-1:flags=area,split[image][sample]`,
    `[sample]palettegen=max_colors=${colorCount}[palette]`,
    '[image][palette]paletteuse=dither=bayer:bayer_scale=4',
  ].join(';');
  const outputPath = join(IMAGE_DIRECTORY, fileName);
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...inputArguments, '-vf', filter, outputPath]);
}

async function saveSideBySide({ page }: Preview, images: Buffer[], path: string): Promise<void> {
  const imageTags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await page.goto('about:blank');
  await page.setViewportSize({
    width: images.length * (DEVICE.width + SCREEN_GAP) + SCREEN_GAP,
    height: DEVICE.height + 2 * SCREEN_GAP,
  });
  await page.setContent(`<style>
    body { display: flex; gap: ${SCREEN_GAP}px; margin: ${SCREEN_GAP}px; background: #76727f; }
    img { width: ${DEVICE.width}px; border-radius: 28px; }
  </style>${imageTags.join('')}`);
  await page.screenshot({ path });
}

/** Writes the README's two images. */
async function renderImages(): Promise<void> {
  const server = await servePreview();
  const app = await openDevicePreview({ baseUrl: server.baseUrl, deviceScaleFactor: 2 });
  try {
    await emulateDevice(app.page, DEVICE);
    await app.page.clock.install();
    await editDatabase(app, SETTINGS_SQL);

    await recordMandala(app);
    const framePattern = join(app.outputDirectory, 'frame-%d.png');
    encodeImage(
      ['-framerate', `1000/${FRAME_DURATION_MS}`, '-i', framePattern],
      'studio.gif',
      300,
      96,
    );

    const screensPath = join(app.outputDirectory, 'screens.png');
    await saveSideBySide(app, await captureScreens(app), screensPath);
    encodeImage(['-i', screensPath], 'screens.png', 1900, 256);
  } finally {
    await app.close();
    server.close();
  }
}

void renderImages();
