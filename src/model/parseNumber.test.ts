import { parseNumber } from './parseNumber';
import { COPY_COUNT_RANGE, ROTATION_RANGE } from './ranges';

test.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  ['  45 ', 45],
  ['45°', 45],
  [' 1,5 ° ', 1.5],
  ['.5', 0.5],
  ['5.', 5],
  ['−30', -30],
  ['-180', -180],
  ['+180', 180],
  ['-0', 0],
])('%j is %d', (text, value) => {
  expect(parseNumber(text, ROTATION_RANGE)).toEqual({ value });
});

test.each(['', ' ', '-', '°', 'abc', '1e2', '0x10', '1,2,3', '1 2', 'Infinity', '180.5', '-181'])(
  '%j gets a message with the range',
  (text) => {
    expect(parseNumber(text, ROTATION_RANGE)).toEqual({
      message: 'Enter a number from -180 to 180.',
    });
  },
);

test('a count must be an integer', () => {
  expect(parseNumber('2.5', COPY_COUNT_RANGE)).toEqual({
    message: 'Enter a whole number from 2 to 24.',
  });
});
