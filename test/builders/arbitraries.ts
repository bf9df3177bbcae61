import * as fc from 'fast-check';

import { PAINT_COLORS } from '../../src/model/colors';
import {
  BRUSH_KINDS,
  type Layer,
  type LayerSymmetry,
  type Point,
  type Stroke,
  type Transform,
} from '../../src/model/records';
import { IDENTITY } from '../../src/model/transform';
import { buildLayer } from './discs';
import { buildPolyline, buildStroke } from './strokes';

export const SEED = 20270110;

/** Uniform in steps of 0.01, whereas `fc.double` favors values near 0. */
export function createDecimalArbitrary(min: number, max: number) {
  return fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
}

export function createPointArbitrary(maxCoordinatePt: number): fc.Arbitrary<Point> {
  const coordinate = createDecimalArbitrary(-maxCoordinatePt, maxCoordinatePt);
  return fc.record({ x: coordinate, y: coordinate });
}

export const angleArbitrary = createDecimalArbitrary(-180, 180);

export const transformArbitrary: fc.Arbitrary<Transform> = fc.record({
  isReflected: fc.boolean(),
  scale: createDecimalArbitrary(0.25, 2),
  rotationDeg: angleArbitrary,
  dx: createDecimalArbitrary(-50, 50),
  dy: createDecimalArbitrary(-50, 50),
});

export const symmetryArbitrary: fc.Arbitrary<LayerSymmetry> = fc.record({
  hMirror: fc.boolean(),
  vMirror: fc.boolean(),
  central: fc.boolean(),
  radialCount: fc.oneof(fc.constant(1), fc.integer({ min: 2, max: 7 })),
  offsetDeg: fc.oneof(fc.constant(0), angleArbitrary),
});

const widthArbitrary = createDecimalArbitrary(1, 12);
const pointsArbitrary = fc.array(createPointArbitrary(80), { minLength: 1, maxLength: 5 });

/** A polyline of one width, as a finger draws it. */
const uniformGeometryArbitrary = fc
  .tuple(pointsArbitrary, widthArbitrary)
  .map(([points, widthPt]) => buildPolyline(points.map((point) => ({ ...point, widthPt }))));

/** A polyline whose width varies, as a stylus draws it. */
const pressureGeometryArbitrary = fc
  .tuple(pointsArbitrary, fc.array(widthArbitrary, { minLength: 5, maxLength: 5 }))
  .map(([points, widths]) =>
    buildPolyline(points.map((point, index) => ({ ...point, widthPt: widths[index]! }))),
  );

export const strokeArbitrary: fc.Arbitrary<Stroke> = fc
  .record({
    geometry: fc.oneof(uniformGeometryArbitrary, pressureGeometryArbitrary),
    transform: fc.oneof(fc.constant(IDENTITY), transformArbitrary),
    brush: fc.constantFrom(...BRUSH_KINDS),
    colorIndex: fc.nat(PAINT_COLORS.length - 1),
  })
  .map(buildStroke);

export const layerArbitrary: fc.Arbitrary<Layer> = fc
  .tuple(fc.array(strokeArbitrary, { minLength: 1, maxLength: 4 }), symmetryArbitrary)
  .map(([strokes, symmetry]) => buildLayer(strokes, symmetry));
