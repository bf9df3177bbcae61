import { DISC_RADIUS_PT } from '../../model/records';

const MM_PER_PT = 25.4 / 72;

/** Width and height. One pt of disc space prints as one typographic point. */
export const PAPER_SIZES_PT = { a4: [595.28, 841.89], letter: [612, 792] } as const;
export type PaperSize = keyof typeof PAPER_SIZES_PT;

export const CENTER_HOLE_RADIUS_PT = 1.5 / MM_PER_PT;

// The slits are in a ring around the disc, so that they remove no paint.
export const SLIT_RING_RADIUS_PT = DISC_RADIUS_PT + 54;
export const SLIT_START_RADIUS_PT = DISC_RADIUS_PT + 8;
export const SLIT_LENGTH_PT = 36;
export const SLIT_WIDTH_PT = 2.5 / MM_PER_PT;

/** `slitCount` is null for a disc without slits. */
export function getCutRadiusPt(slitCount: number | null): number {
  return slitCount === null ? DISC_RADIUS_PT : SLIT_RING_RADIUS_PT;
}

export function getPrintedDiameterMm(slitCount: number | null): number {
  return Math.round(2 * getCutRadiusPt(slitCount) * MM_PER_PT);
}
