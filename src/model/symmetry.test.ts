import * as fc from 'fast-check';

import { SEED, symmetryArbitrary } from '../../test/builders/arbitraries';
import { createLayer } from './disc';
import type { LayerSymmetry, Point } from './records';
import { getCopyCount, getSymmetryTransforms } from './symmetry';
import { applyTransform, rotatePoint } from './transform';

/** On no mirror axis of any radial count. */
const POINT = { x: 71, y: 23 };

const formatPoint = ({ x, y }: Point) =>
  `${Math.round(x * 100) / 100 + 0},${Math.round(y * 100) / 100 + 0}`;

function listCopies(symmetry: Partial<LayerSymmetry>): string[] {
  return getSymmetryTransforms({ ...createLayer(), ...symmetry }).map((transform) =>
    formatPoint(applyTransform(transform, POINT)),
  );
}

/** Applies each switch and the radial step until no new point appears. */
function computeOrbit({
  hMirror,
  vMirror,
  central,
  radialCount,
  offsetDeg,
}: LayerSymmetry): string[] {
  const orbit = new Map([[formatPoint(POINT), POINT]]);
  for (const { x, y } of orbit.values()) {
    const images = [
      rotatePoint({ x, y }, 360 / radialCount),
      ...(hMirror ? [{ x: -x, y }] : []),
      ...(vMirror ? [{ x, y: -y }] : []),
      ...(central ? [{ x: -x, y: -y }] : []),
    ];
    for (const image of images) orbit.set(formatPoint(image), image);
  }
  return [...orbit.values()].map((point) => formatPoint(rotatePoint(point, offsetDeg)));
}

test.each([
  ['hMirror', '-71,23'],
  ['vMirror', '71,-23'],
  ['central', '-71,-23'],
])('%s adds one copy at %s after the original', (flag, expectedCopy) => {
  expect(listCopies({ [flag]: true })).toEqual(['71,23', expectedCopy]);
});

test.each([
  { hMirror: true, vMirror: true },
  { hMirror: true, central: true },
  { vMirror: true, central: true },
  { hMirror: true, vMirror: true, central: true },
])('%j fills each quadrant once', (flags) => {
  expect(listCopies(flags).sort()).toEqual(['-71,-23', '-71,23', '71,-23', '71,23']);
});

test('Offset turns the original and its mirror image together', () => {
  expect(listCopies({ hMirror: true, offsetDeg: 90 })).toEqual(['-23,71', '-23,-71']);
});

test('every distinct copy occurs exactly once, and getCopyCount counts them', () => {
  const property = fc.property(
    symmetryArbitrary,
    fc.integer({ min: 1, max: 24 }),
    (flags, radialCount) => {
      const symmetry = { ...flags, radialCount };
      const expectedCopies = computeOrbit(symmetry).sort();

      expect(listCopies(symmetry).sort()).toEqual(expectedCopies);
      expect(getCopyCount(symmetry)).toBe(expectedCopies.length);
    },
  );
  fc.assert(property, { seed: SEED, numRuns: 200 });
});
