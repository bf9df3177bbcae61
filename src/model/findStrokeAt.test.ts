import * as fc from 'fast-check';

import {
  createDecimalArbitrary,
  createPointArbitrary,
  layerArbitrary,
  SEED,
} from '../../test/builders/arbitraries';
import { buildLayer } from '../../test/builders/discs';
import { buildDot, buildLine } from '../../test/builders/strokes';
import { listSegments } from '../../test/driver/strokePoints';
import { findStrokeAt } from './findStrokeAt';
import { getDistanceToPaint } from './geometry';
import type { Layer, Point, Stroke } from './records';
import { expandSymmetry } from './symmetry';

const TOLERANCE_PT = 10;
const line = buildLine({ x: 40, y: 20 }, { x: 100, y: 20 });

function measureEverySegment(layer: Layer, stroke: Stroke, point: Point): number {
  const segments = expandSymmetry({ ...layer, strokes: [stroke] }).flatMap(listSegments);
  return Math.min(...segments.map(({ start, end }) => getDistanceToPaint(point, start, end)));
}

test('hits a stroke within the tolerance of its painted edge', () => {
  expect(findStrokeAt(buildLayer([line]), { x: 70, y: 31 }, TOLERANCE_PT)?.stroke).toBe(line);
});

test('misses a stroke beyond the tolerance', () => {
  expect(findStrokeAt(buildLayer([line]), { x: 70, y: 33 }, TOLERANCE_PT)).toBeNull();
});

test('prefers the topmost of two strokes under the point', () => {
  const dot = buildDot({ x: 70, y: 21 });

  expect(findStrokeAt(buildLayer([line, dot]), { x: 70, y: 20 }, TOLERANCE_PT)?.stroke).toBe(dot);
});

test('prefers a stroke under the point to a higher one that is only within the tolerance', () => {
  const dot = buildDot({ x: 70, y: 26 });

  expect(findStrokeAt(buildLayer([line, dot]), { x: 70, y: 20 }, TOLERANCE_PT)?.stroke).toBe(line);
});

test('reports the symmetric copy that was hit', () => {
  const hit = findStrokeAt(buildLayer([line], { hMirror: true }), { x: -70, y: 20 }, TOLERANCE_PT);

  expect(hit?.symmetryTransform).toMatchObject({ isReflected: true, rotationDeg: 0 });
});

test('hits nothing on a hidden layer', () => {
  const layer = buildLayer([line], { isVisible: false });

  expect(findStrokeAt(layer, { x: 70, y: 20 }, TOLERANCE_PT)).toBeNull();
});

test('agrees with measuring every segment of every copy', () => {
  const property = fc.property(
    layerArbitrary,
    createPointArbitrary(120),
    createDecimalArbitrary(3, 24),
    (layer, point, tolerancePt) => {
      const distances = layer.strokes.map((stroke) => measureEverySegment(layer, stroke, point));
      // Rounding decides a distance that is exactly on a threshold.
      fc.pre(distances.every((pt) => Math.abs(pt) > 1e-6 && Math.abs(pt - tolerancePt) > 1e-6));
      const topmostIndex = distances.findLastIndex((distancePt) => distancePt < 0);
      const minDistancePt = Math.min(...distances);

      const hit = findStrokeAt(layer, point, tolerancePt);

      if (topmostIndex >= 0) expect(hit?.stroke).toBe(layer.strokes[topmostIndex]);
      else if (minDistancePt > tolerancePt) expect(hit).toBeNull();
      else expect(measureEverySegment(layer, hit!.stroke, point)).toBeCloseTo(minDistancePt, 6);
    },
  );
  fc.assert(property, { seed: SEED, numRuns: 300 });
});
