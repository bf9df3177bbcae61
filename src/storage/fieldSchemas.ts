import * as v from 'valibot';

import { PAINT_COLORS, TURNTABLE_COLORS } from '../model/colors';
import { RADIAL_COUNT_RANGE, STROBE_STEP_COUNT_RANGE, type NumberRange } from '../model/ranges';
import { BRUSH_KINDS } from '../model/records';

type Bounds = Pick<NumberRange, 'min' | 'max'>;

export function createRangeSchema({ min, max }: Bounds): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export function createIntegerSchema(bounds: Bounds): v.GenericSchema<number> {
  return v.pipe(createRangeSchema(bounds), v.integer());
}

export const finiteNumberSchema = v.custom<number>(Number.isFinite, 'Expected a finite number');

/** Also accepts 0 and 1, which is how SQLite stores a boolean. */
export const flagSchema = v.pipe(
  v.custom<boolean | number>(
    (value) => typeof value === 'boolean' || value === 0 || value === 1,
    'Expected a boolean, 0 or 1',
  ),
  v.transform((value) => Boolean(value)),
);

export const paintColorIndexSchema = createIntegerSchema({ min: 0, max: PAINT_COLORS.length - 1 });

// The database and the disc file store the following fields under the same names.

export const DISC_FIELDS = {
  title: v.string(),
  turntableColorIndex: createIntegerSchema({ min: 0, max: TURNTABLE_COLORS.length - 1 }),
  rotationDeg: finiteNumberSchema,
  isAutoOn: flagSchema,
  strobeStepCount: v.nullable(createIntegerSchema(STROBE_STEP_COUNT_RANGE)),
};

export const LAYER_FIELDS = {
  isVisible: flagSchema,
  hMirror: flagSchema,
  vMirror: flagSchema,
  central: flagSchema,
  radialCount: createIntegerSchema(RADIAL_COUNT_RANGE),
  offsetDeg: finiteNumberSchema,
};

export const STROKE_FIELDS = {
  isReflected: flagSchema,
  scale: v.pipe(finiteNumberSchema, v.gtValue(0)),
  rotationDeg: finiteNumberSchema,
  dx: finiteNumberSchema,
  dy: finiteNumberSchema,
  brush: v.picklist(BRUSH_KINDS),
  colorIndex: paintColorIndexSchema,
  groupId: v.nullable(v.string()),
};
