import {
  chooseVisiblePaintIndex,
  getContrastRatio,
  getPaintHex,
  mixColors,
  PAINT_COLORS,
  TURNTABLE_COLORS,
} from './colors';
import { createDisc } from './disc';
import { DEFAULT_SETTINGS } from './settings';

const findPaintIndex = (paintName: string) =>
  PAINT_COLORS.findIndex(({ name }) => name === paintName);

test('black on white has the maximum contrast ratio', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test('mixColors interpolates each channel', () => {
  expect(mixColors('#00FF10', '#FF0010', 0.2)).toBe('#33CC10');
});

test('the default paint is clearly visible on the default turntable', () => {
  const { hex } = TURNTABLE_COLORS[createDisc('').turntableColorIndex]!;

  expect(getContrastRatio(getPaintHex(DEFAULT_SETTINGS.paintColorIndex), hex)).toBeGreaterThan(4.5);
});

test('a visible paint is kept', () => {
  expect(chooseVisiblePaintIndex(findPaintIndex('White'), 0)).toBe(findPaintIndex('White'));
});

test('every replacement paint has a contrast ratio of at least 3', () => {
  const contrastRatios = TURNTABLE_COLORS.flatMap(({ hex }, turntableIndex) =>
    PAINT_COLORS.flatMap((_paint, paintIndex) => {
      const chosenIndex = chooseVisiblePaintIndex(paintIndex, turntableIndex);
      return chosenIndex === paintIndex ? [] : [getContrastRatio(getPaintHex(chosenIndex), hex)];
    }),
  );

  expect(contrastRatios).not.toHaveLength(0);
  expect(Math.min(...contrastRatios)).toBeGreaterThanOrEqual(3);
});
