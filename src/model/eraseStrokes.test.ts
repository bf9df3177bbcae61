import * as fc from 'fast-check';

import {
  createDecimalArbitrary,
  createPointArbitrary,
  layerArbitrary,
  SEED,
} from '../../test/builders/arbitraries';
import { buildDrawing, buildLayer } from '../../test/builders/discs';
import { buildDot, buildLine, buildPolyline } from '../../test/builders/strokes';
import { listPoints, listSegments } from '../../test/driver/strokePoints';
import { eraseStrokes } from './eraseStrokes';
import { getDistanceToPaint, interpolatePoints, type StrokePoint } from './geometry';
import type { Geometry, Layer, Point } from './records';
import { getSymmetryTransforms } from './symmetry';

type Segments = ReturnType<typeof listSegments>;

/** Covers the precision of a cut and the quantization of its end points. */
const CUT_TOLERANCE_PT = 0.5;
const SAMPLE_FRACTIONS = Array.from({ length: 13 }, (_, index) => index / 12);

const line = buildLine({ x: 40, y: 20 }, { x: 100, y: 20 });
const crossingEraser = buildPolyline([
  { x: 70, y: 0 },
  { x: 70, y: 40 },
]);

function eraseLayer(layer: Layer, eraser: Geometry): Layer {
  return eraseStrokes(buildDrawing(layer), layer.id, eraser).layers[0]!;
}

function samplePaint(layer: Layer): StrokePoint[] {
  return layer.strokes
    .flatMap(listSegments)
    .flatMap(({ start, end }) =>
      SAMPLE_FRACTIONS.map((fraction) => interpolatePoints(start, end, fraction)),
    );
}

/** In layer space. Erasing one copy of a stroke erases them all, so the eraser is symmetric too. */
function listEraserSegments(layer: Layer, geometry: Geometry): Segments {
  return getSymmetryTransforms({ ...layer, offsetDeg: 0 }).flatMap((transform) =>
    listSegments({ geometry, transform }),
  );
}

function measureDistance(point: Point, segments: Segments): number {
  return segments.reduce(
    (min, { start, end }) => Math.min(min, getDistanceToPaint(point, start, end)),
    Infinity,
  );
}

/** The gap between the paint around `sample` and the eraser; negative if they overlap. */
function measureClearance(sample: StrokePoint, eraserSegments: Segments): number {
  return measureDistance(sample, eraserSegments) - sample.widthPt / 2;
}

/** How far the paint around `sample` protrudes from `segments`. */
function measureProtrusion(sample: StrokePoint, segments: Segments): number {
  return measureDistance(sample, segments) + sample.widthPt / 2;
}

test('cuts a gap whose round ends touch the eraser', () => {
  const [stroke] = eraseLayer(buildLayer([line]), crossingEraser).strokes;

  expect(listPoints(stroke!).map(({ x }) => Math.round(x))).toEqual([40, 66, 74, 100]);
});

test('keeps the identity and appearance of a cut stroke', () => {
  const original = { ...line, brush: 'glow', colorIndex: 7, groupId: 'group' } as const;

  const [stroke] = eraseLayer(buildLayer([original]), crossingEraser).strokes;

  expect(stroke).toEqual({ ...original, geometry: expect.anything() });
});

test('removes a stroke that is covered entirely', () => {
  expect(eraseLayer(buildLayer([buildDot({ x: 70, y: 20 })]), crossingEraser).strokes).toEqual([]);
});

test('returns the same drawing if the eraser misses', () => {
  const drawing = buildDrawing(buildLayer([line]));

  const result = eraseStrokes(drawing, drawing.activeLayerId, buildPolyline([{ x: 70, y: 30 }]));

  expect(result).toBe(drawing);
});

test('leaves other layers alone', () => {
  const drawing = buildDrawing(buildLayer([line]), buildLayer([{ ...line, id: 'other' }]));

  const result = eraseStrokes(drawing, drawing.activeLayerId, crossingEraser);

  expect(result.layers[1]).toBe(drawing.layers[1]);
});

test('leaves alone a stroke elsewhere that shares the cut geometry', () => {
  const copy = { ...line, id: 'copy', transform: { ...line.transform, rotationDeg: 90 } };

  expect(eraseLayer(buildLayer([line, copy]), crossingEraser).strokes[1]).toBe(copy);
});

test('cuts the source of a mirrored copy', () => {
  const layer = buildLayer([line], { hMirror: true });

  const [stroke] = eraseLayer(layer, buildPolyline([{ x: -70, y: 20 }])).strokes;

  expect(listPoints(stroke!).map(({ x }) => Math.round(x))).toEqual([40, 66, 74, 100]);
});

describe('for any strokes, transforms and symmetry', () => {
  /** The eraser moves near a point of the paint, so that most runs cut something. */
  function assertForAnyErasure(assertErasure: (layer: Layer, eraser: Geometry) => void) {
    const property = fc.property(
      layerArbitrary,
      fc.nat(),
      fc.array(createPointArbitrary(10), { minLength: 1, maxLength: 3 }),
      createDecimalArbitrary(1, 12),
      (layer, sampleSeed, offsets, widthPt) => {
        const samples = samplePaint(layer);
        const { x, y } = samples[sampleSeed % samples.length]!;
        const points = offsets.map((offset) => ({ x: x + offset.x, y: y + offset.y, widthPt }));
        assertErasure(layer, buildPolyline(points));
      },
    );
    fc.assert(property, { seed: SEED, numRuns: 60 });
  }

  test('no paint remains under the eraser', () => {
    assertForAnyErasure((layer, eraser) => {
      const eraserSegments = listEraserSegments(layer, eraser);

      const overlappingSamples = samplePaint(eraseLayer(layer, eraser)).filter(
        (sample) => measureClearance(sample, eraserSegments) < -CUT_TOLERANCE_PT,
      );

      expect(overlappingSamples).toEqual([]);
    });
  });

  test('paint that is clear of the eraser remains', () => {
    assertForAnyErasure((layer, eraser) => {
      const eraserSegments = listEraserSegments(layer, eraser);
      const keptSegments = eraseLayer(layer, eraser).strokes.flatMap(listSegments);

      const lostSamples = samplePaint(layer)
        .filter((sample) => measureClearance(sample, eraserSegments) > 2 * CUT_TOLERANCE_PT)
        .filter((sample) => measureProtrusion(sample, keptSegments) > CUT_TOLERANCE_PT);

      expect(lostSamples).toEqual([]);
    });
  });

  test('no paint is added', () => {
    assertForAnyErasure((layer, eraser) => {
      const originalSegments = layer.strokes.flatMap(listSegments);

      const addedSamples = samplePaint(eraseLayer(layer, eraser)).filter(
        (sample) => measureProtrusion(sample, originalSegments) > CUT_TOLERANCE_PT,
      );

      expect(addedSamples).toEqual([]);
    });
  });
});
