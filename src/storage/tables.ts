import * as v from 'valibot';

import {
  DISC_FIELDS,
  finiteNumberSchema,
  flagSchema,
  LAYER_FIELDS,
  STROKE_FIELDS,
} from './fieldSchemas';
import { pointsBlobSchema } from './points';

/** A table whose rows are validated after reading and before writing. */
export interface Table<Row> {
  readonly name: string;
  readonly schema: v.GenericSchema<unknown, Row>;
  readonly columns: readonly string[];
  readonly keyColumns: readonly string[];
  readonly upsertSql: string;
  readonly deleteSql: string;
}

export type RowOf<AnyTable> = AnyTable extends Table<infer Row> ? Row : never;

function defineTable<Entries extends v.ObjectEntries>(
  name: string,
  keyColumns: readonly (keyof Entries & string)[],
  entries: Entries,
): Table<v.InferOutput<v.ObjectSchema<Entries, undefined>>> {
  const columns = Object.keys(entries);
  const assignments = columns
    .filter((column) => !keyColumns.includes(column))
    .map((column) => `${column} = excluded.${column}`);
  const keyConditions = keyColumns.map((column) => `${column} = ?`);
  return {
    name,
    schema: v.object(entries),
    columns,
    keyColumns,
    // INSERT OR REPLACE would delete the row first, and the delete would cascade.
    upsertSql:
      `INSERT INTO ${name} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')}) ` +
      `ON CONFLICT DO UPDATE SET ${assignments.join(', ')}`,
    deleteSql: `DELETE FROM ${name} WHERE ${keyConditions.join(' AND ')}`,
  };
}

export const DISCS = defineTable('discs', ['id'], {
  id: v.string(),
  ...DISC_FIELDS,
  activeLayerId: v.string(),
  updatedAtMs: finiteNumberSchema,
});

export const LAYERS = defineTable('layers', ['discId', 'id'], {
  discId: v.string(),
  id: v.string(),
  position: finiteNumberSchema,
  ...LAYER_FIELDS,
});

export const GEOMETRIES = defineTable('geometries', ['discId', 'id'], {
  discId: v.string(),
  id: v.string(),
  points: pointsBlobSchema,
});

export const STROKES = defineTable('strokes', ['discId', 'id'], {
  discId: v.string(),
  id: v.string(),
  layerId: v.string(),
  position: finiteNumberSchema,
  geometryId: v.string(),
  ...STROKE_FIELDS,
});

export const SETTINGS = defineTable('settings', ['name'], {
  name: v.string(),
  value: v.pipe(v.string(), v.parseJson()),
});

export const IMPORTED_TRACKS = defineTable('importedTracks', ['id'], {
  id: v.string(),
  position: finiteNumberSchema,
  title: v.string(),
  relativePath: v.pipe(v.string(), v.nonEmpty()),
  durationMs: v.pipe(finiteNumberSchema, v.minValue(0)),
  followsGear: flagSchema,
});

export type DiscRow = RowOf<typeof DISCS>;
export type LayerRow = RowOf<typeof LAYERS>;
