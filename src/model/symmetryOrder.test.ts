import { buildLayer } from '../../test/builders/discs';
import { buildDot } from '../../test/builders/strokes';
import type { Layer } from './records';
import { createRadialCopies, MOTIONS, type Motion } from './strokeCopies';
import { getStrobeStepCount, getSymmetryOrder } from './symmetryOrder';

const dot = buildDot({ x: 100, y: 0 }, { groupId: 'group' });
const buildPlanets = (count: number, motion: Motion = 'none') => [
  dot,
  ...createRadialCopies([dot], count, motion),
];
const suggestStepCount = (layer: Layer) =>
  getStrobeStepCount({ layers: [layer], strobeStepCount: null });

test.each(MOTIONS)('Planets 9 with the motion %s has order 9', (motion) => {
  expect(getSymmetryOrder([buildLayer(buildPlanets(9, motion))])).toBe(9);
});

test('Planets with a deleted member has no symmetry', () => {
  expect(getSymmetryOrder([buildLayer(buildPlanets(6).slice(1))])).toBe(1);
});

test('Planets on a Radial layer has the least common multiple as its order', () => {
  expect(getSymmetryOrder([buildLayer(buildPlanets(4), { radialCount: 6 })])).toBe(12);
});

test('hidden and empty layers do not count', () => {
  const layers = [
    buildLayer([dot], { radialCount: 3 }),
    buildLayer([dot], { radialCount: 8, isVisible: false }),
    buildLayer([], { radialCount: 9 }),
  ];

  expect(getSymmetryOrder(layers)).toBe(3);
});

test('an order above 24 suggests its largest divisor in range as the step count', () => {
  expect(suggestStepCount(buildLayer([dot], { radialCount: 15, central: true }))).toBe(15);
});

test('a disc without symmetry suggests 12 steps', () => {
  expect(suggestStepCount(buildLayer([dot]))).toBe(12);
});

test('the user’s step count overrides the symmetry', () => {
  expect(getStrobeStepCount({ layers: [buildLayer(buildPlanets(6))], strobeStepCount: 5 })).toBe(5);
});
