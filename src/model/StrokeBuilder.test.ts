import * as fc from 'fast-check';

import {
  getRadii,
  getSweptAngleDeg,
  readPoints,
  readSubpaths,
} from '../../test/driver/strokePoints';
import { interpolatePoints } from './geometry';
import { DISC_LIMITS } from './limits';
import { DISC_RADIUS_PT, VALUES_PER_POINT } from './records';
import { getStrokeWidthPt, StrokeBuilder, type StrokeSample } from './StrokeBuilder';
import { getDistance, rotatePoint } from './transform';

const SAMPLE_DEFAULTS = { x: 0, y: 0, widthPt: 5, angleDeg: 0, speedDegPerS: 0 };

function buildValues(samples: Partial<StrokeSample>[], streakSeed: number | null = null) {
  const [firstSample, ...otherSamples] = samples.map((sample) => ({
    ...SAMPLE_DEFAULTS,
    ...sample,
  }));
  const builder = new StrokeBuilder(firstSample!, { streakSeed, zoom: 1 });
  otherSamples.forEach((sample) => builder.addSample(sample));
  builder.finish();
  return builder.values;
}

function createRestingSamples(sampleCount: number, stepDeg: number, sample: Partial<StrokeSample>) {
  return Array.from({ length: sampleCount }, (_, index) => ({
    ...sample,
    angleDeg: index * stepDeg,
  }));
}

const sampleArbitrary = fc.record({
  x: fc.integer({ min: -260, max: 260 }),
  y: fc.integer({ min: -260, max: 260 }),
  angleDeg: fc.integer({ min: -90, max: 90 }),
});

test('one sample makes one dot', () => {
  expect(readPoints(buildValues([{ x: 10, y: 20 }]))).toEqual([{ x: 10, y: 20, widthPt: 5 }]);
});

test('repeated samples on a still disc add no points', () => {
  expect(readPoints(buildValues(createRestingSamples(50, 0, { x: 10 })))).toHaveLength(1);
});

test('a resting pointer makes a true arc across dropped frames', () => {
  const points = readPoints(
    buildValues([0, 1.5, 60, 61.5, 200].map((angleDeg) => ({ x: 170, angleDeg }))),
  );

  const chordMidpoints = points
    .slice(1)
    .map((point, index) => interpolatePoints(points[index]!, point, 0.5));

  expect(getSweptAngleDeg(points)).toBeCloseTo(-200, 1);
  expect(Math.min(...getRadii(chordMidpoints))).toBeGreaterThan(169.8);
});

test('a pointer that leaves and returns makes two subpaths', () => {
  const values = buildValues([
    { x: 100, y: -60 },
    { x: 260, y: -60 },
    { x: 260, y: 60 },
    { x: 100, y: 60 },
  ]);

  const [outward, inward, ...others] = readSubpaths(values);

  expect(others).toEqual([]);
  expect(getRadii([outward!.at(-1)!, inward![0]!])).toEqual([
    expect.closeTo(180, 1),
    expect.closeTo(180, 1),
  ]);
});

test('no point lies outside the disc', () => {
  fc.assert(
    fc.property(
      fc.array(sampleArbitrary, { minLength: 1 }),
      fc.option(fc.nat()),
      (samples, seed) => {
        const radii = getRadii(readPoints(buildValues(samples, seed)));

        expect(Math.max(0, ...radii)).toBeLessThan(DISC_RADIUS_PT + 0.05);
      },
    ),
    { seed: 1 },
  );
});

test('a stroke ends at its last sample, with the rotation removed', () => {
  const innerSample = sampleArbitrary.map((sample) => ({
    ...sample,
    x: sample.x / 3,
    y: sample.y / 3,
  }));
  fc.assert(
    fc.property(fc.array(innerSample, { minLength: 1 }), (samples) => {
      const lastSample = samples.at(-1)!;

      const lastPoint = readPoints(buildValues(samples)).at(-1)!;

      expect(getDistance(lastPoint, rotatePoint(lastSample, -lastSample.angleDeg))).toBeLessThan(
        0.1,
      );
    }),
    { seed: 2 },
  );
});

test.each([
  { brush: 'Ink', streakSeed: null },
  { brush: 'Fling', streakSeed: 3 },
])(
  'an hour of $brush at the edge, at 120 samples a second, fits with Radial 12',
  ({ streakSeed }) => {
    const oneMinute = buildValues(createRestingSamples(60 * 120, 90 / 120, { x: 175 }), streakSeed);

    const renderedPointCount = (oneMinute.length / VALUES_PER_POINT) * 60 * 12;

    expect(renderedPointCount).toBeLessThan(DISC_LIMITS.renderedPointCount);
  },
);

describe('Fling', () => {
  const buildRing = (speedDegPerS: number, seed = 7) =>
    buildValues(createRestingSamples(120, 3, { x: 60, speedDegPerS }), seed);

  test('equal seeds give equal streaks', () => {
    expect(buildRing(90)).toEqual(buildRing(90));
  });

  test('paint runs farther on a faster disc', () => {
    const getReachPt = (speedDegPerS: number) =>
      Math.max(...getRadii(readPoints(buildRing(speedDegPerS))));

    expect(getReachPt(360)).toBeGreaterThan(getReachPt(90) + 20);
  });

  test('paint never runs inward', () => {
    expect(Math.min(...getRadii(readPoints(buildRing(360))))).toBeGreaterThan(59.9);
  });

  test('a streak tapers', () => {
    const streak = readSubpaths(buildRing(90))[1]!;

    expect(streak.at(-1)!.widthPt).toBeLessThan(streak[0]!.widthPt / 5);
  });
});

test.each([
  { pressure: 1, expectedWidthPt: 10 },
  { pressure: 0.5, expectedWidthPt: 6.5 },
  { pressure: 0, expectedWidthPt: 10 },
  { pressure: null, expectedWidthPt: 10 },
])(
  'pressure $pressure gives a 10 pt brush a width of $expectedWidthPt',
  ({ pressure, expectedWidthPt }) => {
    expect(getStrokeWidthPt(10, pressure)).toBeCloseTo(expectedWidthPt);
  },
);
