import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, test } from 'node:test';

import { interpolatePoint } from './support/createPointerInput';
import { exportFile } from './support/exportFile';
import { decodeImage, findPixels, getPixel, type RgbaImage } from './support/media';
import { openPreview, type Preview } from './support/openPreview';

const SIZE_PX = 1440;
const PX_PER_PT = 4;
const LETTER_SIZE_PT = { width: 612, height: 792 };
const BLOCK_SIZE_PX = 16;
// Out of 255. Paint that is missing from one block changes its mean by 100 or more.
const MAX_BLOCK_ERROR = 16;

let app: Preview;
let png: RgbaImage;

/** All three brushes by finger and by pen, mirrored, on a disc that is not at angle 0. */
async function drawSample(): Promise<void> {
  await app.pressButton('H-Mirror');
  await app.pressButton('Auto');
  for (const [index, brush] of ['Ink', 'Glow', 'Fling'].entries()) {
    await app.pressButton(brush);
    await app.pressButton(['Yellow', 'Turquoise', 'Pink'][index]!);
    const start = await app.getDiscPoint(0.2, index * 40);
    const end = await app.getDiscPoint(0.8, index * 40);
    await app.dragTouch(start, end);
    await app.tracePen((progress) => ({
      ...interpolatePoint(end, start, progress),
      pressure: 0.1 + 0.9 * progress,
    }));
  }
  await app.pressButton('Auto');
}

async function renderSvg(svgPath: string): Promise<RgbaImage> {
  const page = await app.page.context().newPage();
  const source = `data:image/svg+xml;base64,${readFileSync(svgPath, 'base64')}`;
  await page.setViewportSize({ width: SIZE_PX, height: SIZE_PX });
  await page.setContent(`<body style="margin:0"><img width="${SIZE_PX}" src="${source}"></body>`);
  const path = join(app.outputDirectory, 'svg.png');
  await page.screenshot({ path });
  await page.close();
  return decodeImage(path);
}

/** Renders a square of `sizePx` at the center of a Letter page, at the PNG's scale. */
function renderPdf(pdfPath: string, sizePx: number): RgbaImage {
  const options = {
    r: 72 * PX_PER_PT,
    x: (LETTER_SIZE_PT.width * PX_PER_PT - sizePx) / 2,
    y: (LETTER_SIZE_PT.height * PX_PER_PT - sizePx) / 2,
    W: sizePx,
    H: sizePx,
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [`-${name}`, String(value)]);
  const outputPrefix = join(app.outputDirectory, 'pdf');
  execFileSync('pdftoppm', [...flags, '-png', '-singlefile', pdfPath, outputPrefix]);
  return decodeImage(`${outputPrefix}.png`);
}

/** Compares block means, so that antialiasing may differ. Skips the center hole and the edge. */
function getMaxBlockError(image: RgbaImage): number {
  let maxError = 0;
  for (let top = 0; top < SIZE_PX; top += BLOCK_SIZE_PX) {
    for (let left = 0; left < SIZE_PX; left += BLOCK_SIZE_PX) {
      const radiusPx = Math.hypot(left - SIZE_PX / 2, top - SIZE_PX / 2);
      if (radiusPx < 45 || radiusPx > SIZE_PX / 2 - 25) continue;
      const errorSums = [0, 0, 0];
      for (let index = 0; index < BLOCK_SIZE_PX ** 2; index += 1) {
        const point = {
          x: left + (index % BLOCK_SIZE_PX),
          y: top + Math.floor(index / BLOCK_SIZE_PX),
        };
        const [actual, expected] = [getPixel(image, point), getPixel(png, point)];
        for (const channel of [0, 1, 2])
          errorSums[channel]! += actual[channel]! - expected[channel]!;
      }
      maxError = Math.max(maxError, ...errorSums.map((sum) => Math.abs(sum) / BLOCK_SIZE_PX ** 2));
    }
  }
  return maxError;
}

/** The number of white runs along a circle around the center of `image`. */
function countWhiteRuns(image: RgbaImage, radiusPx: number): number {
  const whiteFlags = Array.from({ length: 720 }, (_, index) => {
    const angleRad = (index * Math.PI) / 360;
    const x = image.widthPx / 2 + radiusPx * Math.cos(angleRad);
    const y = image.heightPx / 2 + radiusPx * Math.sin(angleRad);
    return getPixel(image, { x, y }).every((channel) => channel === 255);
  });
  return whiteFlags.filter((isWhite, index) => isWhite && !whiteFlags.at(index - 1)).length;
}

before(async () => {
  app = await openPreview();
  await drawSample();
  await app.pressButton('Export');
  png = decodeImage(await exportFile(app, 'PNG'));
});

after(() => app.close());

test('the PNG shows the paint of all three brushes', () => {
  for (const hex of ['#FFC93C', '#22C7D6', '#FF6FB5']) {
    assert.ok(findPixels(png, hex).length > 2000, `too few pixels of ${hex}`);
  }
});

test('the SVG rendered by Chromium matches the PNG', async () => {
  const image = await renderSvg(await exportFile(app, 'Print', 'SVG'));

  const maxError = getMaxBlockError(image);
  assert.ok(maxError < MAX_BLOCK_ERROR, `maxError ${maxError}`);
});

test('the PDF rendered by pdftoppm matches the PNG at true size', async () => {
  const image = renderPdf(await exportFile(app, 'Print', 'Letter'), SIZE_PX);

  const maxError = getMaxBlockError(image);
  assert.ok(maxError < MAX_BLOCK_ERROR, `maxError ${maxError}`);
});

test('the PDF has one viewing slit for each Strobe step', async () => {
  const image = renderPdf(await exportFile(app, 'Print', 'Letter', 'Viewing slits'), 2000);

  assert.equal(countWhiteRuns(image, 205 * PX_PER_PT), 12);
});
