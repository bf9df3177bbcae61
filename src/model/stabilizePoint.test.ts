import { stabilizePoint } from './stabilizePoint';

const START = { x: 0, y: 0 };

test('a small jump is spread over several frames', () => {
  expect(stabilizePoint(START, { x: 4, y: 0 }, 16, 1).x).toBeLessThan(1);
});

test('a resting pointer is reached', () => {
  expect(stabilizePoint(START, { x: 4, y: 0 }, 1000, 1).x).toBeCloseTo(4, 2);
});

test('a fast pointer is never more than 9 pt ahead', () => {
  expect(stabilizePoint(START, { x: 100, y: 0 }, 16, 1).x).toBeCloseTo(91);
});

test('the lag on screen is the same when zoomed in', () => {
  expect(stabilizePoint(START, { x: 100, y: 0 }, 16, 3).x).toBeCloseTo(97);
});
