import { buildDot } from '../../test/export/buildSampleDisc';
import { decodePixels } from '../../test/export/decodePixels';
import { exportBytes } from '../../test/export/exportBytes';
import { buildDisc, buildStroke, updateLayer } from '../../test/storage/discBuilders';
import type { Artwork } from './ExportJob';
import { exportPng } from './exportPng';
import { rotateArtwork } from './rotateArtwork';

const YELLOW = '#FFC93CFF';
const MIDNIGHT = '#14131BFF';
const DOT_DISC = buildDisc([buildStroke({ geometry: buildDot(20, 100, 0) })]);

async function renderPng(artwork: Artwork) {
  return decodePixels(await exportBytes('png', (context) => exportPng(artwork, context)));
}

test('the PNG is 1440 px square', async () => {
  expect(await renderPng(DOT_DISC)).toMatchObject({ width: 1440, height: 1440 });
});

test('the disc reaches the side of the file and the corners are transparent', async () => {
  const { getHexAt } = await renderPng(DOT_DISC);

  expect(getHexAt({ x: 179.5, y: 0 })).toBe(MIDNIGHT);
  expect(getHexAt({ x: 129, y: 129 })).toBe('#00000000');
});

test('rotated artwork turns clockwise together with its mirror copies', async () => {
  const mirroredDisc = updateLayer(DOT_DISC, 0, { hMirror: true });

  const { getHexAt } = await renderPng(rotateArtwork(mirroredDisc, 45));

  expect(getHexAt({ x: 71, y: 71 })).toBe(YELLOW);
  expect(getHexAt({ x: -71, y: -71 })).toBe(YELLOW);
  expect(getHexAt({ x: 100, y: 0 })).toBe(MIDNIGHT);
});

test('a hidden layer is left out', async () => {
  const { getHexAt } = await renderPng(updateLayer(DOT_DISC, 0, { isVisible: false }));

  expect(getHexAt({ x: 100, y: 0 })).toBe(MIDNIGHT);
});
