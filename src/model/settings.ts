import { BRUSH_KINDS } from './records';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const DRAWING_TOOLS = [...BRUSH_KINDS, 'eraser'] as const;
export type DrawingTool = (typeof DRAWING_TOOLS)[number];

export const GEARS = [1, 2, 3] as const;
export type Gear = (typeof GEARS)[number];

const DEFAULT_SPIN_SPEED_DEG_PER_S = 90;

/** Preferences that belong to the app and outlive a disc. */
export interface Settings {
  readonly theme: ThemePreference;
  readonly isPressureOn: boolean;
  readonly isOnionSkinOn: boolean;
  readonly isSectorGuideOn: boolean;
  readonly tool: DrawingTool;
  readonly brushSizePt: number;
  readonly paintColorIndex: number;
  /** The speed of Auto, within `SPIN_SPEED_RANGE`. */
  readonly spinSpeedDegPerS: number;
  /** 1 is clockwise. */
  readonly spinDirection: 1 | -1;
  readonly gear: Gear;
  readonly isLoopOn: boolean;
  readonly isStrobeOn: boolean;
  /** A built-in loop or an imported track; null is Off. */
  readonly trackId: string | null;
  /** Number of Studio hints that the user has completed or dismissed. */
  readonly completedHintCount: number;
}

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  isPressureOn: true,
  isOnionSkinOn: true,
  isSectorGuideOn: false,
  tool: 'ink',
  brushSizePt: 5,
  paintColorIndex: 2,
  spinSpeedDegPerS: DEFAULT_SPIN_SPEED_DEG_PER_S,
  spinDirection: 1,
  gear: 2,
  isLoopOn: true,
  isStrobeOn: false,
  trackId: null,
  completedHintCount: 0,
};
