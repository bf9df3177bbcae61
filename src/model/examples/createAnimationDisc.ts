import { transformStroke } from '../layerEdits';
import type { Disc, Point, Stroke } from '../records';
import { createRadialCopies, type Motion } from '../strokeCopies';
import { createRotation } from '../transform';
import {
  assembleDisc,
  createRadialPath,
  createTaper,
  getPolarPoint,
  interpolateNumber,
  paintDot,
  paintRing,
  paintStroke,
} from './strokePainting';

const FRAME_COUNT = 12;
const BIRD_RADIUS_PT = 140;

function animateStrokes(strokes: readonly Stroke[], motion: Motion): Stroke[] {
  return [...strokes, ...createRadialCopies(strokes, FRAME_COUNT, motion)];
}

/** A bird in profile at the top of the disc; `phase` 0 to 1 is one wing beat. */
function paintBird(phase: number): Stroke[] {
  const lift = Math.cos(2 * Math.PI * phase);
  // The wing tip trails the shoulder, and the body rises as the wings push down.
  const tipLift = Math.cos(2 * Math.PI * phase - 0.5);
  const getBodyPoint = (x: number, y: number): Point => ({ x, y: y - BIRD_RADIUS_PT + 3 * lift });
  const paintFeather = (color: string, rootX: number, tipX: number, spanPt: number): Stroke =>
    paintStroke({
      color,
      getPoint: (progress) =>
        getBodyPoint(
          interpolateNumber(rootX, tipX, progress ** 2.2),
          -spanPt * progress * interpolateNumber(lift, tipLift, progress),
        ),
      getWidthPt: (progress) => interpolateNumber(8, 0.8, progress ** 1.6),
    });
  const paintLine = (color: string, start: Point, end: Point, widthPt: number): Stroke =>
    paintStroke({
      color,
      getPoint: (progress) =>
        getBodyPoint(
          interpolateNumber(start.x, end.x, progress),
          interpolateNumber(start.y, end.y, progress),
        ),
      getWidthPt: (progress) => interpolateNumber(widthPt, 0.7, progress),
    });
  return [
    paintFeather('Turquoise', 8, 3, 23),
    paintLine('Indigo', { x: -8, y: 1 }, { x: -29, y: -4 }, 5),
    paintLine('Indigo', { x: -8, y: 1 }, { x: -28, y: 7 }, 5),
    paintLine('Orange', { x: 17, y: -2 }, { x: 27, y: -1 }, 5),
    paintLine('Indigo', { x: 7, y: 1 }, { x: -20, y: 1 }, 12),
    paintDot('Indigo', getBodyPoint(14, -2), 10.5),
    paintDot('White', getBodyPoint(15.5, -3.4), 2.6),
    paintFeather('Blue', -2, -12, 15),
    paintFeather('Blue', 1, -12, 21),
    paintFeather('Blue', 4, -10, 28),
  ];
}

/** Frames run counterclockwise, like those of `createRadialCopies`. */
function paintFlock(): Stroke[] {
  return Array.from({ length: FRAME_COUNT }, (_, index) => index / FRAME_COUNT).flatMap((phase) => {
    const rotation = createRotation(-360 * phase);
    return paintBird(phase).map((stroke) => transformStroke(stroke, rotation));
  });
}

function paintFlower(): Stroke[] {
  const center = getPolarPoint(89, 15);
  return [0, 72, 144, 216, 288].map((angleDeg, index) =>
    paintStroke({
      color: index === 0 ? 'Yellow' : 'Pink',
      getPoint: (progress) => {
        const offset = getPolarPoint(2 + 11 * progress, angleDeg);
        return { x: center.x + offset.x, y: center.y + offset.y };
      },
      getWidthPt: createTaper(6.5),
    }),
  );
}

/** Overlapping rings fill the middle of the disc with night sky. */
function paintBands(): Stroke[] {
  const skyRadiiPt = [5, 16, 27, 38, 49, 60, 71, 82, 93, 101];
  return [
    ...skyRadiiPt.map((radiusPt) => paintRing('Black', radiusPt, 12)),
    paintRing('Yellow', 108, 3.5),
    paintRing('Turquoise', 49, 1.5),
    paintRing('Red', 178, 7),
  ];
}

function paintBeads(): Stroke[] {
  return [
    paintDot('Red', getPolarPoint(174.5, 0), 7),
    paintDot('Red', getPolarPoint(174.5, 7.5), 7),
    paintDot('White', getPolarPoint(75, 7.5), 2),
  ];
}

export function createAnimationDisc(): Disc {
  const sunRay = paintStroke({
    color: 'Orange',
    getPoint: createRadialPath(8, 44),
    getWidthPt: createTaper(6),
    turnDeg: 40,
  });
  const disc = assembleDisc('Cream', [
    { strokes: paintBands() },
    { radialCount: 2 * FRAME_COUNT, strokes: paintBeads() },
    { strokes: paintFlock() },
    { strokes: animateStrokes(paintFlower(), 'spin') },
    { strokes: animateStrokes([paintDot('Turquoise', getPolarPoint(62, 0), 8, 'glow')], 'pulse') },
    // One ray more than there are frames, so the sun turns slowly under Strobe.
    {
      radialCount: FRAME_COUNT + 1,
      strokes: [sunRay, paintDot('Yellow', getPolarPoint(0, 0), 12)],
    },
  ]);
  return { ...disc, strobeStepCount: FRAME_COUNT };
}
