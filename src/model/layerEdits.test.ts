import * as fc from 'fast-check';

import { layerArbitrary, SEED } from '../../test/builders/arbitraries';
import { buildDrawing, buildLayer } from '../../test/builders/discs';
import { buildDot } from '../../test/builders/strokes';
import { consumeImage } from '../../test/driver/pixels';
import { listPoints, matchPoint } from '../../test/driver/strokePoints';
import { renderLayers } from '../rendering/renderLayers';
import { createLayer } from './disc';
import {
  addLayer,
  addStrokes,
  deleteLayer,
  duplicateLayer,
  mergeLayers,
  reorderLayer,
  transformLayer,
  type Drawing,
} from './layerEdits';
import { createRotation } from './transform';

const RENDER_SIZE_PX = 120;

const bottom = buildLayer([buildDot({ x: 50, y: 0 })]);
const middle = buildLayer([buildDot({ x: 60, y: 0 })]);
const top = buildLayer([buildDot({ x: 70, y: 0 })]);
const drawing = buildDrawing(bottom, middle, top);

async function renderBytes({ layers }: Drawing): Promise<Buffer> {
  return consumeImage(await renderLayers(layers, RENDER_SIZE_PX)).bytes;
}

test('addStrokes makes a hidden layer visible', () => {
  const layer = buildLayer([], { isVisible: false });

  expect(addStrokes(buildDrawing(layer), layer.id, top.strokes).layers[0]!.isVisible).toBe(true);
});

test('addLayer puts an empty, active layer on top', () => {
  const { layers, activeLayerId } = addLayer(drawing);

  expect(layers).toEqual([bottom, middle, top, { ...createLayer(), id: activeLayerId }]);
});

describe('duplicateLayer', () => {
  test('inserts the active copy directly above its source', () => {
    const { layers, activeLayerId } = duplicateLayer(drawing, bottom.id);

    expect(layers.map(({ id }) => id)).toEqual([bottom.id, activeLayerId, middle.id, top.id]);
  });

  test('shares geometry under new stroke ids', () => {
    const [copy] = duplicateLayer(drawing, bottom.id).layers[1]!.strokes;

    expect(copy!.geometry).toBe(bottom.strokes[0]!.geometry);
    expect(copy!.id).not.toBe(bottom.strokes[0]!.id);
  });

  test('keeps a group together under a new group id', () => {
    const layer = buildLayer([10, 20].map((x) => buildDot({ x, y: 0 }, { groupId: 'group' })));

    const [first, second] = duplicateLayer(buildDrawing(layer), layer.id).layers[1]!.strokes;

    expect(first!.groupId).toBe(second!.groupId);
    expect(['group', null]).not.toContain(first!.groupId);
  });
});

describe('deleteLayer', () => {
  test('activates the layer below a deleted active layer', () => {
    expect(deleteLayer({ ...drawing, activeLayerId: top.id }, top.id)).toEqual({
      layers: [bottom, middle],
      activeLayerId: middle.id,
    });
  });

  test('replaces the last layer with an empty one', () => {
    const layer = { ...bottom, hMirror: true, radialCount: 6 };

    const { layers, activeLayerId } = deleteLayer(buildDrawing(layer), layer.id);

    expect(layers).toEqual([{ ...createLayer(), id: activeLayerId }]);
  });

  test('ignores an unknown layer', () => {
    expect(deleteLayer(drawing, 'unknown')).toBe(drawing);
  });
});

describe('reorderLayer', () => {
  test('moves a layer to the target index', () => {
    expect(reorderLayer(drawing, bottom.id, 2).layers).toEqual([middle, top, bottom]);
  });

  test('ignores an unknown layer', () => {
    expect(reorderLayer(drawing, 'unknown', 1)).toBe(drawing);
  });
});

describe('transformLayer', () => {
  test('rotates the strokes and keeps the mirror axes', () => {
    const [layer] = transformLayer(drawing, bottom.id, createRotation(90)).layers;

    expect(listPoints(layer!.strokes[0]!)).toEqual([matchPoint({ x: 0, y: 50 })]);
    expect(layer!.offsetDeg).toBe(0);
  });

  test('does not change an empty layer', () => {
    const emptyDrawing = buildDrawing(createLayer());

    expect(transformLayer(emptyDrawing, emptyDrawing.activeLayerId, createRotation(90))).toBe(
      emptyDrawing,
    );
  });
});

describe('mergeLayers', () => {
  test('puts the result at the lowest index, in stacking order', () => {
    const { layers, activeLayerId } = mergeLayers(drawing, [top.id, bottom.id]);

    expect(layers).toEqual([
      { ...createLayer(), id: activeLayerId, strokes: [...bottom.strokes, ...top.strokes] },
      middle,
    ]);
  });

  test('needs two layers', () => {
    expect(mergeLayers(drawing, [top.id, 'unknown'])).toBe(drawing);
  });

  test('turns the symmetric copies of a stroke into a group that shares its geometry', () => {
    const sources = buildDrawing({ ...bottom, radialCount: 5 }, buildLayer([]));

    const { strokes } = mergeLayers(
      sources,
      sources.layers.map(({ id }) => id),
    ).layers[0]!;

    expect(new Set(strokes.map(({ id }) => id)).size).toBe(5);
    expect(new Set(strokes.map(({ geometry }) => geometry)).size).toBe(1);
    expect(new Set(strokes.map(({ groupId }) => groupId))).toEqual(new Set([expect.any(String)]));
  });

  test('changes no pixel if the layers are adjacent and visible', async () => {
    const property = fc.asyncProperty(
      fc.array(layerArbitrary, { minLength: 3, maxLength: 3 }),
      fc.nat(1),
      async (layers, startIndex) => {
        const original = buildDrawing(...layers);
        const layerIds = layers.slice(startIndex, startIndex + 2).map(({ id }) => id);

        const merged = mergeLayers(original, layerIds);

        expect(merged.layers).toHaveLength(2);
        expect((await renderBytes(merged)).equals(await renderBytes(original))).toBe(true);
      },
    );
    await fc.assert(property, { seed: SEED, numRuns: 15 });
  });
});
