import type { Hint } from '../store/editor/hints';

/** Shown one at a time in the Studio, and all together in Settings. */
export const GESTURE_TIPS: Record<Exclude<Hint, 'draw'>, string> = {
  turn: 'Turn the disc: drag its rim or twist two fingers.',
  select: 'Stop the disc and hold a stroke to edit or copy it.',
  spin: 'Hold Auto for speed and frame guides.',
  layer: 'Tap the layer for its menu, or hold to reorder.',
};
