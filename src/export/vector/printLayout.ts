import { DISC_RADIUS_PT } from '../../model/records';

const MM_PER_PT = 25.4 / 72;

/** Width and height. One pt of disc space prints as one typographic point. */
export const PAPER_SIZES_PT = { a4: [595.28, 841.89], letter: [612, 792] } as const;
export type PaperSize = keyof typeof PAPER_SIZES_PT;

export const CENTER_HOLE_RADIUS_PT = 1.5 / MM_PER_PT;

// The slits are in a ring around the disc, so that they remove no paint.
const SLIT_RING_RADIUS_PT = DISC_RADIUS_PT + 54;
const SLIT_WIDTH_PT = 2.5 / MM_PER_PT;

/** A slit at angle 0, in disc space. */
export const SLIT_RECT_PT = {
  x: DISC_RADIUS_PT + 8,
  y: -SLIT_WIDTH_PT / 2,
  width: 36,
  height: SLIT_WIDTH_PT,
} as const;

/** The first slit is at the top. A `slitCount` of null gives none. */
export function getSlitAnglesDeg(slitCount: number | null): number[] {
  if (slitCount === null) return [];
  return Array.from({ length: slitCount }, (_, index) => (index * 360) / slitCount - 90);
}

/** `slitCount` is null for a disc without slits. */
export function getCutRadiusPt(slitCount: number | null): number {
  return slitCount === null ? DISC_RADIUS_PT : SLIT_RING_RADIUS_PT;
}

export function getPrintedDiameterMm(slitCount: number | null): number {
  return Math.round(2 * getCutRadiusPt(slitCount) * MM_PER_PT);
}
