import type { Hint } from '../store/editor/hints';

/** Shown one at a time in the Studio, and all together in Settings. */
export const GESTURE_TIPS: Record<Exclude<Hint, 'draw'>, string> = {
  turn: 'Drag the rim or twist two fingers to turn the disc.',
  select: 'With the disc still, hold a stroke to edit or multiply it.',
  spin: 'Hold Auto to set the speed or show frame guides.',
  layer: 'Tap the selected layer for its menu. Hold it to reorder.',
};
