import { buildDrawing, buildLayer } from '../../test/builders/discs';
import {
  buildLine,
  buildPolyline,
  buildRandomStroke,
  buildRandomStrokes,
} from '../../test/builders/strokes';
import { getMaxVisibleDifference } from '../../test/driver/pixels';
import { countDraws, finishRaster, renderFresh, SIZE_PX } from '../../test/skia/rasterDriver';
import { createRandom } from '../model/createRandom';
import { eraseStrokes } from '../model/eraseStrokes';
import { transformStroke } from '../model/layerEdits';
import type { Layer, Stroke } from '../model/records';
import { appendStrokes } from '../model/strokeLists';
import { createTranslation } from '../model/transform';
import { LayerRaster } from './LayerRaster';

/** Skia cuts a path at the clip's bounds, which shifts its antialiasing. A stale stroke is 255. */
const CLIP_TOLERANCE = 64;
const OLD_STROKE_COUNT = 300;

function setUpRaster(symmetry: Partial<Layer> = {}) {
  const layer = buildLayer(buildRandomStrokes(createRandom(1), OLD_STROKE_COUNT), symmetry);
  const raster = new LayerRaster(SIZE_PX, { isEditable: true });
  raster.setLayers([layer]);
  raster.advance(Infinity);
  const countDrawsFor = (strokes: readonly Stroke[]) =>
    countDraws(() => {
      raster.setLayers([{ ...layer, strokes }]);
      raster.advance(Infinity);
    });
  return { layer, raster, countDrawsFor };
}

function applyRandomEdit(layer: Layer, random: () => number): Layer {
  const { strokes } = layer;
  const index = Math.floor(random() * strokes.length);
  const stroke = strokes[index]!;
  const replace = (...replacements: Stroke[]) => ({
    ...layer,
    strokes: [...strokes.slice(0, index), ...replacements, ...strokes.slice(index + 1)],
  });
  const eraser = buildRandomStroke(random).geometry;
  const edits = [
    () => ({ ...layer, strokes: appendStrokes(strokes, [buildRandomStroke(random)]) }),
    () => ({ ...layer, strokes: strokes.slice(0, -1 - Math.floor(12 * random())) }),
    () => replace(),
    () => replace({ ...stroke, colorIndex: (stroke.colorIndex + 1) % 10 }),
    () => replace({ ...stroke, groupId: 'group' }),
    () => replace(transformStroke(stroke, createTranslation(20 * random(), -9))),
    () => ({ ...layer, strokes: [...replace().strokes, stroke] }),
    () => eraseStrokes(buildDrawing(layer), layer.id, eraser).layers[0]!,
    () => eraseStrokes(buildDrawing(layer), layer.id, stroke.geometry).layers[0]!,
  ];
  return edits[Math.floor(random() * edits.length)]!();
}

test.each([
  [1, {}],
  [2, { radialCount: 3, offsetDeg: 25 }],
  [3, { hMirror: true, offsetDeg: 70 }],
])(
  'edits and undos, some during a redraw, end as a fresh render does (seed %i)',
  (seed, symmetry) => {
    const random = createRandom(seed);
    const { layer, raster } = setUpRaster(symmetry);
    const history = [layer];

    for (let step = 0; step < 24; step += 1) {
      if (history.length > 1 && random() < 0.25) history.pop();
      else history.push(applyRandomEdit(history.at(-1)!, random));
      const layers = history.slice(-1);
      raster.setLayers(layers);
      if (random() < 0.4) {
        for (let count = 6 * random(); count > 1; count -= 1) raster.advance(-Infinity);
        continue;
      }

      const difference = getMaxVisibleDifference(finishRaster(raster), renderFresh(layers));
      expect(difference).toBeLessThan(CLIP_TOLERANCE);
    }
  },
);

test('a new stroke draws only its own copies', () => {
  const { layer, countDrawsFor } = setUpRaster({ radialCount: 3 });

  expect(countDrawsFor([...layer.strokes, buildRandomStroke(createRandom(2))])).toBe(3);
});

test('undo of the last stroke draws at most 8 strokes over a checkpoint', () => {
  const { layer, countDrawsFor } = setUpRaster();

  expect(countDrawsFor(layer.strokes.slice(0, -1))).toBeLessThanOrEqual(8);
});

test('a restored checkpoint gives the pixels of a fresh render', () => {
  const { layer, raster } = setUpRaster();
  const layers = [{ ...layer, strokes: layer.strokes.slice(0, -5) }];

  raster.setLayers(layers);

  expect(getMaxVisibleDifference(finishRaster(raster), renderFresh(layers))).toBeLessThan(2);
});

test('deleting the oldest stroke draws only its neighbors', () => {
  const { layer, countDrawsFor } = setUpRaster();

  expect(countDrawsFor(layer.strokes.slice(1))).toBeLessThan(OLD_STROKE_COUNT / 10);
});

test('a small cut in a long old stroke draws only the strokes near the cut', () => {
  const { layer, countDrawsFor } = setUpRaster();
  const points = Array.from({ length: 61 }, (_, index) => ({ x: 5 * index - 150, y: 0 }));
  const longStroke = { ...buildLine(points[0]!, points[1]!), geometry: buildPolyline(points) };
  const drawing = buildDrawing({ ...layer, strokes: [longStroke, ...layer.strokes] });
  countDrawsFor(drawing.layers[0]!.strokes);

  const erased = eraseStrokes(drawing, layer.id, buildPolyline([{ x: 40, y: 0 }]));

  expect(countDrawsFor(erased.layers[0]!.strokes)).toBeLessThan(OLD_STROKE_COUNT / 10);
});

test('an old stroke that joins a group is not drawn again', () => {
  const { layer, countDrawsFor } = setUpRaster();
  const [first, ...others] = layer.strokes;

  expect(countDrawsFor([{ ...first!, groupId: 'group' }, ...others])).toBe(0);
});

test('a slice that is past its deadline draws one copy', () => {
  const { layer, raster } = setUpRaster();
  raster.setLayers([{ ...layer, radialCount: 12 }]);

  expect(countDraws(() => raster.advance(-Infinity))).toBe(1);
});

describe('a raster of a zoomed region', () => {
  const region = { x: 100, y: 0, radius: 20 };
  const line = buildLine({ x: -110, y: 0 }, { x: -90, y: 0 });

  test('draws only the copies that reach the region', () => {
    const layers = [buildLayer([line], { radialCount: 4 })];

    expect(countDraws(() => renderFresh(layers, region))).toBe(1);
  });

  test('shows a symmetric copy whose original is outside', () => {
    const pixels = renderFresh([buildLayer([line], { radialCount: 4 })], region);

    expect(pixels.getAlphaAt({ x: 0, y: 0 })).toBe(255);
  });
});
