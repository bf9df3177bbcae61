import { buildLayer } from '../../test/builders/discs';
import { buildDot, buildRandomStrokes } from '../../test/builders/strokes';
import { consumeImage } from '../../test/driver/pixels';
import { renderFresh, SIZE_PX } from '../../test/skia/rasterDriver';
import { trackSkiaObjects } from '../../test/skia/trackSkiaObjects';
import { createRandom } from '../model/createRandom';
import { renderLayers } from './renderLayers';

const layers = [buildLayer(buildRandomStrokes(createRandom(1), 20), { radialCount: 3 })];

beforeEach(() => {
  // Every reading of the clock is 1 ms later, so a slice ends after a fixed amount of work.
  let timeMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (timeMs += 1));
});

test('rendering in slices gives the same pixels as rendering at once', async () => {
  const onProgress = jest.fn();

  const pixels = consumeImage(await renderLayers(layers, SIZE_PX, { onProgress }));

  expect(onProgress.mock.calls.length).toBeGreaterThan(3);
  expect(pixels.bytes.equals(renderFresh(layers).bytes)).toBe(true);
});

test('a hidden layer is left out', async () => {
  const hiddenLayer = buildLayer([buildDot({ x: 0, y: 0 })], { isVisible: false });

  const pixels = consumeImage(await renderLayers([hiddenLayer], SIZE_PX));

  expect(pixels.getAlphaAt({ x: 0, y: 0 })).toBe(0);
});

test('an abort rejects and leaves no Skia object', async () => {
  const listLiveObjects = trackSkiaObjects();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(renderLayers(layers, SIZE_PX, options)).rejects.toMatchObject({
    name: 'AbortError',
  });

  expect(listLiveObjects()).toEqual([]);
});
