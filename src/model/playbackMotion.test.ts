import {
  continueMotion,
  createStillMotion,
  getMotionAngleDeg,
  getMotionEndTimeMs,
} from './playbackMotion';

const LOOP = { gear: 2, isLoopOn: true } as const;
const SINGLE_CYCLE = { gear: 2, isLoopOn: false } as const;

test('a single cycle ends exactly 360° from where it started', () => {
  const motion = continueMotion(createStillMotion(50), SINGLE_CYCLE, 1000);

  expect(getMotionAngleDeg(motion, 60_000)).toBe(410);
});

test('a gear change keeps the angle and changes the speed', () => {
  const motion = continueMotion(createStillMotion(0), LOOP, 0);

  const fastMotion = continueMotion(motion, { ...LOOP, gear: 3 }, 500);

  expect([500, 750].map((timeMs) => getMotionAngleDeg(fastMotion, timeMs))).toEqual([90, 180]);
});

test('a gear change moves the end time of a single cycle', () => {
  const motion = continueMotion(createStillMotion(0), SINGLE_CYCLE, 0);

  const slowMotion = continueMotion(motion, { ...SINGLE_CYCLE, gear: 1 }, 1000);

  expect(getMotionEndTimeMs(slowMotion)).toBe(3000);
});

test('a gear change after the end of a single cycle adds no revolution', () => {
  const motion = continueMotion(createStillMotion(0), SINGLE_CYCLE, 0);

  expect(continueMotion(motion, { ...SINGLE_CYCLE, gear: 1 }, 2005).endAngleDeg).toBe(360);
});

test('switching Loop off ends the motion with the revolution in progress', () => {
  const motion = continueMotion(createStillMotion(10), LOOP, 0);

  expect(continueMotion(motion, SINGLE_CYCLE, 4500).endAngleDeg).toBe(10 + 3 * 360);
});

test('switching Loop on removes the end', () => {
  const motion = continueMotion(createStillMotion(0), SINGLE_CYCLE, 0);

  expect(getMotionEndTimeMs(continueMotion(motion, LOOP, 500))).toBeNull();
});

test('a timestamp before the start gives the start angle', () => {
  const motion = continueMotion(createStillMotion(30), LOOP, 1000);

  expect(getMotionAngleDeg(motion, 992)).toBe(30);
});
