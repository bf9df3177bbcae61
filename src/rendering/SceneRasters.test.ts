import { buildLayer } from '../../test/builders/discs';
import { buildDot, buildRandomStroke, buildRandomStrokes } from '../../test/builders/strokes';
import { getMaxVisibleDifference, readImagePixels } from '../../test/driver/pixels';
import { countDraws, renderFresh, SIZE_PX } from '../../test/skia/rasterDriver';
import { trackSkiaObjects } from '../../test/skia/trackSkiaObjects';
import { createRandom } from '../model/createRandom';
import type { Layer } from '../model/records';
import { buildScene } from './scene';
import { SceneRasters } from './SceneRasters';

/** Compositing a finished image rounds differently from drawing its strokes one by one. */
const ROUNDING_TOLERANCE = 6;

/** Each has enough points, with its copies, to be kept among the recent images. */
function buildLargeLayers(layerCount: number): Layer[] {
  const random = createRandom(1);
  return Array.from({ length: layerCount }, () =>
    buildLayer(
      Array.from({ length: 5 }, () => buildRandomStroke(random, 170)),
      { radialCount: 12 },
    ),
  );
}

function showLayers(rasters: SceneRasters, layers: readonly Layer[], activeIndex = 0) {
  const scene = buildScene({ layers, activeLayerId: layers[activeIndex]!.id });
  rasters.setScene(scene);
  rasters.advance(Infinity);
  return scene;
}

test('each group matches a fresh render through layer switches, reorders and mirrors', () => {
  const random = createRandom(7);
  const rasters = new SceneRasters(SIZE_PX);
  const layers = [...buildLargeLayers(2), buildLayer(buildRandomStrokes(random, 20))];

  for (let step = 0; step < 12; step += 1) {
    const index = Math.floor(random() * layers.length);
    const choice = random();
    if (choice < 0.25) layers.push(...layers.splice(index, 1));
    if (choice > 0.75) layers[index] = { ...layers[index]!, hMirror: !layers[index]!.hMirror };
    const scene = showLayers(rasters, layers, index);

    for (const group of ['below', 'active', 'above'] as const) {
      const image = rasters.getImages()[group];
      expect(image === null).toBe(scene[group].length === 0);
      if (!image) continue;
      const difference = getMaxVisibleDifference(readImagePixels(image), renderFresh(scene[group]));
      expect(difference).toBeLessThan(ROUNDING_TOLERANCE);
    }
  }
});

test('the last picture stays until a redraw has finished', () => {
  const rasters = new SceneRasters(SIZE_PX);
  const layer = buildLayer([buildDot({ x: 50, y: 0 })]);
  showLayers(rasters, [layer]);
  const expectedImages = rasters.getImages();
  rasters.setScene({ below: [], active: [{ ...layer, radialCount: 12 }], above: [] });

  const hasChanged = rasters.advance(-Infinity);

  expect(hasChanged).toBe(false);
  expect(rasters.getImages()).toBe(expectedImages);
  expect(readImagePixels(expectedImages.active!).getAlphaAt({ x: 50, y: 0 })).toBe(255);
});

test('switching a mirror off again draws no stroke', () => {
  const rasters = new SceneRasters(SIZE_PX);
  const [layer] = buildLargeLayers(1);
  showLayers(rasters, [layer!]);
  showLayers(rasters, [{ ...layer!, hMirror: true }]);

  expect(countDraws(() => showLayers(rasters, [{ ...layer! }]))).toBe(0);
});

test('alternating between two layers draws no stroke after the first switch', () => {
  const rasters = new SceneRasters(SIZE_PX);
  const layers = buildLargeLayers(3);
  showLayers(rasters, layers, 2);
  showLayers(rasters, layers, 1);

  const drawCount = countDraws(() => {
    for (const activeIndex of [2, 1, 2, 1]) showLayers(rasters, layers, activeIndex);
  });

  expect(drawCount).toBe(0);
});

test('dispose during a redraw leaves no Skia object, recent images included', () => {
  const listLiveObjects = trackSkiaObjects();
  const rasters = new SceneRasters(SIZE_PX);
  const layers = buildLargeLayers(2);
  showLayers(rasters, layers, 0);
  showLayers(rasters, [{ ...layers[0]!, hMirror: true }, layers[1]!], 1);
  rasters.setScene({ below: [], active: [{ ...layers[0]!, radialCount: 5 }], above: [] });
  rasters.advance(-Infinity);
  expect(listLiveObjects()).toContain('Path');

  rasters.dispose();

  expect(listLiveObjects()).toEqual([]);
});
