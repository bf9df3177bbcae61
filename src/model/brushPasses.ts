import { getPaintHex, mixColors } from './colors';
import type { Stroke } from './records';

/** One coat of paint along a stroke. Its width is `width × widthScale + spreadPt`. */
export interface BrushPass {
  readonly widthScale: number;
  readonly spreadPt: number;
  readonly hex: string;
  readonly opacity: number;
}

// The halo is a stack of translucent outlines rather than a blur, because PDF has no blur and
// Skia's is slow on the CPU.
const HALO_PASS_COUNT = 6;
const HALO_PASS_OPACITY = 0.075;
const CORE_WIDTH_SCALE = 0.42;
const CORE_WHITE_FRACTION = 0.75;

function createGlowPasses(hex: string): BrushPass[] {
  const haloPasses = Array.from({ length: HALO_PASS_COUNT }, (_, index) => {
    const extent = ((HALO_PASS_COUNT - index) / HALO_PASS_COUNT) ** 1.5;
    return {
      widthScale: 1 + 1.1 * extent,
      spreadPt: 8 * extent,
      hex,
      opacity: HALO_PASS_OPACITY * (1.6 - extent),
    };
  });
  const coreHex = mixColors(hex, '#FFFFFF', CORE_WHITE_FRACTION);
  return [
    ...haloPasses,
    { widthScale: 1, spreadPt: 0, hex, opacity: 1 },
    { widthScale: CORE_WIDTH_SCALE, spreadPt: 0, hex: coreHex, opacity: 1 },
  ];
}

/** Returns the passes in draw order. Fling draws like Ink: its streaks are in the geometry. */
export function getBrushPasses(stroke: Pick<Stroke, 'brush' | 'colorIndex'>): BrushPass[] {
  const hex = getPaintHex(stroke.colorIndex);
  if (stroke.brush === 'glow') return createGlowPasses(hex);
  return [{ widthScale: 1, spreadPt: 0, hex, opacity: 1 }];
}

export function getPassWidthPt(pass: BrushPass, widthPt: number): number {
  return widthPt * pass.widthScale + pass.spreadPt;
}
