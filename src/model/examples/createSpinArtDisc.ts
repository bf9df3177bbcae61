import type { Disc, Stroke } from '../records';
import {
  assembleDisc,
  createRadialPath,
  createTaper,
  getPolarPoint,
  paintDot,
  paintStroke,
} from './strokePainting';

/** Outermost first, so that each color runs over the one before it. */
const POURS = [
  { color: 'Indigo', radiusPt: 100, widthPt: 12, speedDegPerS: 300 },
  { color: 'Violet', radiusPt: 79, widthPt: 12, speedDegPerS: 340 },
  { color: 'Pink', radiusPt: 60, widthPt: 11, speedDegPerS: 360 },
  { color: 'Red', radiusPt: 44, widthPt: 10, speedDegPerS: 280 },
  { color: 'Orange', radiusPt: 31, widthPt: 9, speedDegPerS: 260 },
  { color: 'Yellow', radiusPt: 18, widthPt: 8, speedDegPerS: 200 },
];

function paintPour({ color, radiusPt, widthPt, speedDegPerS }: (typeof POURS)[number]): Stroke {
  return paintStroke({
    color,
    brush: 'fling',
    getPoint: (progress) =>
      getPolarPoint(radiusPt - 18 * progress + 2 * Math.sin(30 * Math.PI * progress), 0),
    getWidthPt: () => widthPt,
    turnDeg: 1080,
    speedDegPerS,
  });
}

function paintComet(): Stroke[] {
  const tail = paintStroke({
    color: 'Turquoise',
    brush: 'glow',
    getPoint: createRadialPath(104, 166),
    getWidthPt: (progress) => 0.8 + 3.6 * progress ** 2,
    turnDeg: -76,
  });
  const spark = paintStroke({
    color: 'Blue',
    brush: 'glow',
    getPoint: createRadialPath(136, 172, 22),
    getWidthPt: createTaper(1.6),
    turnDeg: -36,
  });
  return [spark, tail, paintDot('Turquoise', getPolarPoint(166, 76), 7, 'glow')];
}

export function createSpinArtDisc(): Disc {
  return assembleDisc('Navy', [
    { radialCount: 9, strokes: paintComet() },
    { strokes: POURS.map(paintPour) },
    { strokes: [paintDot('White', getPolarPoint(0, 0), 12, 'glow')] },
  ]);
}
