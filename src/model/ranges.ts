/** Inclusive bounds and the increment of a control for one numeric value. */
export interface NumberRange {
  readonly min: number;
  readonly max: number;
  readonly step: number;
}

export const BRUSH_SIZE_RANGE: NumberRange = { min: 1, max: 12, step: 1 };
export const RADIAL_COUNT_RANGE: NumberRange = { min: 1, max: 24, step: 1 };
export const COPY_COUNT_RANGE: NumberRange = { min: 2, max: 24, step: 1 };
export const STROBE_STEP_COUNT_RANGE: NumberRange = { min: 2, max: 24, step: 1 };
export const SCALE_RANGE: NumberRange = { min: 0.1, max: 5, step: 0.05 };
export const ROTATION_RANGE: NumberRange = { min: -180, max: 180, step: 0.5 };
export const TRANSLATION_RANGE: NumberRange = { min: -180, max: 180, step: 0.5 };
export const ROW_ANGLE_RANGE: NumberRange = { min: 0, max: 359, step: 1 };
export const ROW_SIDE_COUNT_RANGE: NumberRange = { min: 1, max: 6, step: 1 };
export const SPIN_SPEED_RANGE: NumberRange = { min: 10, max: 720, step: 10 };
export const ZOOM_RANGE: NumberRange = { min: 1, max: 6, step: 0.1 };

export function clamp(value: number, { min, max }: Pick<NumberRange, 'min' | 'max'>): number {
  return Math.min(max, Math.max(min, value));
}
