import { getApparentMotion } from './getApparentMotion';

const GIF_IN_GEAR_3 = { revolutionDurationS: 1, frameRate: 15, strobeStepCount: null };

test.each([
  [1, 'correct'],
  [7, 'correct'],
  [8, 'backward'],
  [15, 'frozen'],
  [16, 'slowed'],
  [24, 'backward'],
])('a %i-fold disc at 15 frames per revolution is %s', (symmetryOrder, expectedMotion) => {
  expect(getApparentMotion(symmetryOrder, GIF_IN_GEAR_3)).toBe(expectedMotion);
});

test('a step of exactly half a sector has no direction', () => {
  expect(getApparentMotion(15, { ...GIF_IN_GEAR_3, frameRate: 30 })).toBe('frozen');
});

test('50 fps corrects a 24-fold disc in gear 3', () => {
  expect(getApparentMotion(24, { ...GIF_IN_GEAR_3, frameRate: 50 })).toBe('correct');
});

test('Strobe is never reported as aliasing', () => {
  expect(getApparentMotion(15, { ...GIF_IN_GEAR_3, strobeStepCount: 15 })).toBe('correct');
});
