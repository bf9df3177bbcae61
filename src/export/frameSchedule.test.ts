import * as fc from 'fast-check';
import { createFrameSchedule, createGifSchedule, getShownAngleDeg } from './frameSchedule';

const sumValues = (values: number[]) => values.reduce((total, value) => total + value, 0);
const createMotionArbitrary = (frameRates: number[]) =>
  fc.record({
    revolutionDurationS: fc.constantFrom(4, 2, 1),
    frameRate: fc.constantFrom(...frameRates),
    strobeStepCount: fc.option(fc.integer({ min: 2, max: 24 })),
  });

test('frame i of n is at i × 360 / n, so the last is not a repeat of the first', () => {
  const frames = createFrameSchedule({
    revolutionDurationS: 1,
    frameRate: 4,
    strobeStepCount: null,
  });

  expect(frames.map((frame) => frame.angleDeg)).toEqual([0, 90, 180, 270]);
});

test('Strobe holds each step for its share of the frames', () => {
  const frames = createFrameSchedule({ revolutionDurationS: 1, frameRate: 30, strobeStepCount: 4 });

  expect(frames.map((frame) => frame.repeatCount)).toEqual([8, 7, 8, 7]);
});

test('GIF delays at 15 fps repeat 7, 7, 6', () => {
  const frames = createGifSchedule({
    revolutionDurationS: 1,
    frameRate: 15,
    strobeStepCount: null,
  });

  expect(frames.slice(0, 6).map((frame) => frame.delayCs)).toEqual([7, 7, 6, 7, 7, 6]);
});

test('a GIF shows every Strobe step even when there are more steps than frames', () => {
  const frames = createGifSchedule({ revolutionDurationS: 1, frameRate: 15, strobeStepCount: 24 });

  expect(frames).toHaveLength(24);
});

test('video frames fill exactly one revolution and skip no angle', () => {
  const property = fc.property(createMotionArbitrary([30, 60]), (motion) => {
    const repeatCounts = createFrameSchedule(motion).map((frame) => frame.repeatCount);

    expect(sumValues(repeatCounts)).toBe(motion.revolutionDurationS * motion.frameRate);
    expect(Math.min(...repeatCounts)).toBeGreaterThanOrEqual(1);
  });
  fc.assert(property, { seed: 1 });
});

test('GIF delays fill exactly one revolution and are never under 2 cs', () => {
  const property = fc.property(createMotionArbitrary([15, 50]), (motion) => {
    const delaysCs = createGifSchedule(motion).map((frame) => frame.delayCs);

    expect(sumValues(delaysCs)).toBe(motion.revolutionDurationS * 100);
    expect(Math.min(...delaysCs)).toBeGreaterThanOrEqual(2);
  });
  fc.assert(property, { seed: 1 });
});

test('the shown angle changes only at the frame rate', () => {
  const motion = { revolutionDurationS: 1, frameRate: 15, strobeStepCount: null };

  const anglesDeg = [0, 60, 70, 130, 1070].map((timeMs) => getShownAngleDeg(motion, timeMs));

  expect(anglesDeg).toEqual([0, 0, 24, 24, 24]);
});
