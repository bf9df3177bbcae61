/**
 * Disc space has its origin at the disc center, x to the right and y downward, and turns with the
 * disc. Lengths are in pt on a disc of this radius; angles are clockwise.
 */
export const DISC_RADIUS_PT = 180;

export interface Point {
  readonly x: number;
  readonly y: number;
}

/** Stored coordinates and widths are integers in units of 1 / `UNITS_PER_PT` pt. */
export const UNITS_PER_PT = 32;
export const VALUES_PER_POINT = 3;

/** An immutable point list, shared by every copy of a stroke. */
export interface Geometry {
  readonly id: string;
  /**
   * At least one `x, y, width` triple. The width is never 0. A negative width starts a new
   * subpath, so the first triple always has one.
   */
  readonly points: Int16Array;
}

/** Applied in this order: reflect x, scale, rotate about the origin, translate. */
export interface Transform {
  readonly isReflected: boolean;
  readonly scale: number;
  readonly rotationDeg: number;
  readonly dx: number;
  readonly dy: number;
}

export const BRUSH_KINDS = ['ink', 'glow', 'fling'] as const;
export type BrushKind = (typeof BRUSH_KINDS)[number];

export interface Stroke {
  readonly id: string;
  readonly geometry: Geometry;
  /** Maps the geometry into layer space, which is disc space before the layer's offset. */
  readonly transform: Transform;
  readonly brush: BrushKind;
  /** Index into `PAINT_COLORS`. */
  readonly colorIndex: number;
  /** Shared by the strokes of one batch operation, which are selected together. */
  readonly groupId: string | null;
}

export interface LayerSymmetry {
  readonly hMirror: boolean;
  readonly vMirror: boolean;
  readonly central: boolean;
  /** 1 means off. */
  readonly radialCount: number;
  /** Turns the strokes together with the mirror axes. */
  readonly offsetDeg: number;
}

export interface Layer extends LayerSymmetry {
  readonly id: string;
  readonly isVisible: boolean;
  /** In draw order. */
  readonly strokes: readonly Stroke[];
}

export interface Disc {
  readonly id: string;
  readonly title: string;
  /** Index into `TURNTABLE_COLORS`. */
  readonly turntableColorIndex: number;
  /** Bottom layer first; never empty. */
  readonly layers: readonly Layer[];
  readonly activeLayerId: string;
  /** The angle when the disc was loaded or saved. `Turntable` holds the current angle. */
  readonly rotationDeg: number;
  readonly isAutoOn: boolean;
  /** Steps per revolution for Strobe and sector guides; null derives it from the symmetry. */
  readonly strobeStepCount: number | null;
}
