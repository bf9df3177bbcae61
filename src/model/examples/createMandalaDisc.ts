import type { Disc, Stroke } from '../records';
import {
  assembleDisc,
  createRadialPath,
  createTaper,
  getPolarPoint,
  interpolateNumber,
  paintDot,
  paintStroke,
} from './strokePainting';

function paintSpiralArm(color: string, startDeg: number, widthPt: number): Stroke {
  const getPoint = createRadialPath(44, 164, startDeg);
  return paintStroke({ color, getPoint, getWidthPt: createTaper(widthPt), turnDeg: -84 });
}

/** The right half of a petal; the layer's mirror adds the left half. */
function paintHalfPetal(
  color: string,
  [baseRadiusPt, tipRadiusPt]: readonly [number, number],
  halfWidthPt: number,
  lineWidthPt: number,
): Stroke {
  return paintStroke({
    color,
    getPoint: (progress) => ({
      x: halfWidthPt * Math.sin(Math.PI * progress ** 0.9) ** 1.25,
      y: -interpolateNumber(baseRadiusPt, tipRadiusPt, progress),
    }),
    getWidthPt: createTaper(lineWidthPt),
  });
}

function paintPetals(): Stroke[] {
  return [
    // Overlapping dark strokes fill the petal, which lifts it off the spirals.
    ...[0, 6, 12, 18].map((halfWidthPt) => paintHalfPetal('Black', [42, 146], halfWidthPt, 12)),
    paintHalfPetal('Turquoise', [40, 150], 23, 5),
    paintHalfPetal('Green', [56, 132], 13, 2.4),
    paintHalfPetal('Yellow', [72, 114], 0, 7),
    paintDot('White', getPolarPoint(119, 0), 3),
    paintDot('Yellow', getPolarPoint(134, 22.5), 7, 'glow'),
  ];
}

function paintCore(): Stroke[] {
  return [
    paintStroke({
      color: 'Red',
      getPoint: createRadialPath(9, 56),
      getWidthPt: createTaper(6.5),
      turnDeg: 95,
    }),
    paintStroke({
      color: 'Orange',
      getPoint: createRadialPath(9, 50, 13),
      getWidthPt: createTaper(3.4),
      turnDeg: 83,
    }),
    paintDot('Yellow', getPolarPoint(0, 0), 9),
  ];
}

function paintBorder(): Stroke[] {
  return [
    paintStroke({
      color: 'Pink',
      getPoint: (progress) => getPolarPoint(162 + 10 * Math.sin(Math.PI * progress), 15 * progress),
      getWidthPt: createTaper(5),
    }),
    paintDot('White', getPolarPoint(163, 7.5), 3),
    paintDot('Orange', getPolarPoint(173, 0), 4),
  ];
}

export function createMandalaDisc(): Disc {
  const spiralArms = [
    paintSpiralArm('Indigo', 0, 8.5),
    paintSpiralArm('Violet', 8.5, 4.5),
    paintSpiralArm('Blue', 15, 2.4),
  ];
  return assembleDisc('Midnight', [
    { radialCount: 16, strokes: spiralArms },
    { radialCount: 8, hMirror: true, strokes: paintPetals() },
    { radialCount: 12, strokes: paintCore() },
    { radialCount: 24, strokes: paintBorder() },
  ]);
}
