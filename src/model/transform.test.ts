import * as fc from 'fast-check';

import {
  angleArbitrary,
  createPointArbitrary,
  SEED,
  transformArbitrary,
} from '../../test/builders/arbitraries';
import { matchPoint } from '../../test/driver/strokePoints';
import {
  applyTransform,
  composeTransforms,
  createRotation,
  createScaling,
  getMatrix,
  IDENTITY,
  invertTransform,
  normalizeAngleDeg,
  normalizeSignedAngleDeg,
} from './transform';

const pointArbitrary = createPointArbitrary(180);

test('a transform reflects, scales, rotates clockwise and then translates', () => {
  const transform = { isReflected: true, scale: 2, rotationDeg: 90, dx: 10, dy: 100 };

  expect(applyTransform(transform, { x: 3, y: 1 })).toEqual(matchPoint({ x: 8, y: 94 }));
});

test('a composition applies the inner transform first', () => {
  const property = fc.property(
    transformArbitrary,
    transformArbitrary,
    pointArbitrary,
    (outer, inner, point) => {
      const expected = applyTransform(outer, applyTransform(inner, point));

      expect(applyTransform(composeTransforms(outer, inner), point)).toEqual(matchPoint(expected));
    },
  );
  fc.assert(property, { seed: SEED });
});

test('the inverse restores every point', () => {
  const property = fc.property(transformArbitrary, pointArbitrary, (transform, point) => {
    const restored = applyTransform(invertTransform(transform), applyTransform(transform, point));

    expect(restored).toEqual(matchPoint(point));
  });
  fc.assert(property, { seed: SEED });
});

test('the matrix maps points as the transform does', () => {
  const property = fc.property(transformArbitrary, pointArbitrary, (transform, { x, y }) => {
    const [a, b, c, d, e, f] = getMatrix(transform);

    expect({ x: a * x + c * y + e, y: b * x + d * y + f }).toEqual(
      matchPoint(applyTransform(transform, { x, y })),
    );
  });
  fc.assert(property, { seed: SEED });
});

test('rotation and scaling keep their pivot', () => {
  const property = fc.property(angleArbitrary, pointArbitrary, (angleDeg, pivot) => {
    expect(applyTransform(createRotation(angleDeg, pivot), pivot)).toEqual(matchPoint(pivot));
    expect(applyTransform(createScaling(2.5, pivot), pivot)).toEqual(matchPoint(pivot));
  });
  fc.assert(property, { seed: SEED });
});

test('a composition contains no negative zero', () => {
  const negativeZeros = { ...IDENTITY, rotationDeg: -0, dx: -0, dy: -0 };

  expect(composeTransforms(negativeZeros, negativeZeros)).toEqual(IDENTITY);
});

test.each([
  [-90, 270, -90],
  [180, 180, -180],
  [720, 0, 0],
])('%d° normalizes to %d°, or %d° signed', (angleDeg, expectedDeg, expectedSignedDeg) => {
  expect(normalizeAngleDeg(angleDeg)).toBe(expectedDeg);
  expect(normalizeSignedAngleDeg(angleDeg)).toBe(expectedSignedDeg);
});
