import { updateLayerAt } from '../../test/builders/discs';
import { buildDotDisc } from '../../test/builders/sampleDiscs';
import { decodePixels } from '../../test/driver/pixels';
import { exportBytes } from '../../test/export/exportBytes';
import type { Artwork } from './ExportJob';
import { exportPng } from './exportPng';
import { rotateArtwork } from './rotateArtwork';

const YELLOW = '#FFC93CFF';
const MIDNIGHT = '#14131BFF';

async function renderPng(artwork: Artwork) {
  return decodePixels(await exportBytes('png', (context) => exportPng(artwork, context)));
}

test('the PNG is 1440 px square', async () => {
  expect(await renderPng(buildDotDisc())).toMatchObject({ widthPx: 1440, heightPx: 1440 });
});

test('the disc reaches the side of the file and the corners are transparent', async () => {
  const { getRgbaHexAt } = await renderPng(buildDotDisc());

  expect(getRgbaHexAt({ x: 179.5, y: 0 })).toBe(MIDNIGHT);
  expect(getRgbaHexAt({ x: 129, y: 129 })).toBe('#00000000');
});

test('rotated artwork turns clockwise together with its mirror copies', async () => {
  const mirroredDisc = updateLayerAt(buildDotDisc(), 0, { hMirror: true });

  const { getRgbaHexAt } = await renderPng(rotateArtwork(mirroredDisc, 45));

  expect(getRgbaHexAt({ x: 71, y: 71 })).toBe(YELLOW);
  expect(getRgbaHexAt({ x: -71, y: -71 })).toBe(YELLOW);
  expect(getRgbaHexAt({ x: 100, y: 0 })).toBe(MIDNIGHT);
});

test('a hidden layer is left out', async () => {
  const { getRgbaHexAt } = await renderPng(updateLayerAt(buildDotDisc(), 0, { isVisible: false }));

  expect(getRgbaHexAt({ x: 100, y: 0 })).toBe(MIDNIGHT);
});
