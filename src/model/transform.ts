import type { Point, Transform } from './records';

export const IDENTITY: Transform = { isReflected: false, scale: 1, rotationDeg: 0, dx: 0, dy: 0 };
export const ORIGIN: Point = { x: 0, y: 0 };
export const RAD_PER_DEG = Math.PI / 180;

/** Maps (x, y) to (a·x + c·y + e, b·x + d·y + f), as in SVG and PDF. */
export type Matrix = readonly [a: number, b: number, c: number, d: number, e: number, f: number];

/** Returns the equivalent angle in [0, 360). */
export function normalizeAngleDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the equivalent angle in [-180, 180). */
export function normalizeSignedAngleDeg(angleDeg: number): number {
  return normalizeAngleDeg(angleDeg + 180) - 180;
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function getAngleDeg(start: Point, end: Point): number {
  return Math.atan2(end.y - start.y, end.x - start.x) / RAD_PER_DEG;
}

export function rotatePoint({ x, y }: Point, angleDeg: number): Point {
  const cos = Math.cos(angleDeg * RAD_PER_DEG);
  const sin = Math.sin(angleDeg * RAD_PER_DEG);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

export function getMatrix({ isReflected, scale, rotationDeg, dx, dy }: Transform): Matrix {
  const cos = Math.cos(rotationDeg * RAD_PER_DEG) * scale;
  const sin = Math.sin(rotationDeg * RAD_PER_DEG) * scale;
  return isReflected ? [-cos, -sin, -sin, cos, dx, dy] : [cos, sin, -sin, cos, dx, dy];
}

export function applyTransform(transform: Transform, { x, y }: Point): Point {
  const { isReflected, scale, rotationDeg, dx, dy } = transform;
  const rotated = rotatePoint({ x: isReflected ? -x : x, y }, rotationDeg);
  return { x: rotated.x * scale + dx, y: rotated.y * scale + dy };
}

/** Returns the transform that applies `inner` first and then `outer`. */
export function composeTransforms(outer: Transform, inner: Transform): Transform {
  const translation = applyTransform(outer, { x: inner.dx, y: inner.dy });
  const innerRotationDeg = outer.isReflected ? -inner.rotationDeg : inner.rotationDeg;
  return {
    isReflected: outer.isReflected !== inner.isReflected,
    scale: outer.scale * inner.scale,
    rotationDeg: normalizeAngleDeg(outer.rotationDeg + innerRotationDeg),
    // Adding 0 converts -0, which neither JSON nor SQLite preserves.
    dx: translation.x + 0,
    dy: translation.y + 0,
  };
}

export function invertTransform(transform: Transform): Transform {
  const { isReflected, scale, rotationDeg, dx, dy } = transform;
  const linearPart: Transform = {
    ...IDENTITY,
    isReflected,
    scale: 1 / scale,
    rotationDeg: isReflected ? rotationDeg : -rotationDeg,
  };
  return composeTransforms(linearPart, createTranslation(-dx, -dy));
}

export function createTranslation(dx: number, dy: number): Transform {
  return { ...IDENTITY, dx, dy };
}

export function createRotation(rotationDeg: number, pivot: Point = ORIGIN): Transform {
  return applyAboutPivot({ ...IDENTITY, rotationDeg }, pivot);
}

export function createScaling(scale: number, pivot: Point): Transform {
  return applyAboutPivot({ ...IDENTITY, scale }, pivot);
}

function applyAboutPivot(transform: Transform, pivot: Point): Transform {
  const movedPivot = applyTransform(transform, pivot);
  return { ...transform, dx: pivot.x - movedPivot.x, dy: pivot.y - movedPivot.y };
}
