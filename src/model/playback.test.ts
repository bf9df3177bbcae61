import { getMusicRate, getRevolutionsPerSecond, getStrobeAngleDeg } from './playback';
import { GEARS } from './settings';

test('the gears turn at 0.25, 0.5 and 1 revolutions per second', () => {
  expect(GEARS.map(getRevolutionsPerSecond)).toEqual([0.25, 0.5, 1]);
});

test.each(GEARS)('one bar at 120 BPM lasts one revolution in gear %i', (gear) => {
  const barDurationS = (4 * 60) / (120 * getMusicRate(gear));

  expect(barDurationS).toBe(1 / getRevolutionsPerSecond(gear));
});

test('Strobe holds each step until the next one starts', () => {
  const anglesDeg = [0, 29.9, 30, 59.9, 359.9].map((angleDeg) => getStrobeAngleDeg(angleDeg, 12));

  expect(anglesDeg).toEqual([0, 0, 30, 30, 330]);
});

test('Strobe maps every step boundary to itself despite rounding error', () => {
  for (let stepCount = 2; stepCount <= 24; stepCount += 1) {
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
      const boundaryDeg = stepIndex * (360 / stepCount);

      expect(getStrobeAngleDeg(boundaryDeg, stepCount)).toBeCloseTo(boundaryDeg);
    }
  }
});

test('a null step count leaves the angle unchanged', () => {
  expect(getStrobeAngleDeg(47.5, null)).toBe(47.5);
});
