import * as v from 'valibot';

import type { DiscSummary } from '../model/discSummary';
import type { DatabaseConnection } from '../services/DatabaseService';
import { DISC_FIELDS } from './fieldSchemas';

const timestampSchema = v.fallback(v.pipe(v.number(), v.minValue(0), v.maxValue(8.64e15)), 0);

// A disc with a damaged row stays in the list, because opening it is what repairs it.
const summariesSchema = v.array(
  v.object({
    id: v.string(),
    title: DISC_FIELDS.title,
    turntableColorIndex: v.fallback(DISC_FIELDS.turntableColorIndex, 0),
    updatedAtMs: timestampSchema,
    deletedAtMs: v.nullable(timestampSchema),
  }),
);

/** Lists all discs, deleted ones included, newest first. Reads only the discs table. */
export async function listDiscs(connection: DatabaseConnection): Promise<DiscSummary[]> {
  const rows = await connection.execute(
    `SELECT id, title, turntableColorIndex, updatedAtMs, deletedAtMs FROM discs
     ORDER BY coalesce(deletedAtMs, updatedAtMs) DESC, rowid DESC`,
  );
  return v.parse(summariesSchema, rows);
}

export function setDiscTitle(
  connection: DatabaseConnection,
  discId: string,
  title: string,
): Promise<void> {
  const sql = 'UPDATE discs SET title = ? WHERE id = ?';
  return connection.executeBatch([{ sql, parameters: [title, discId] }]);
}

/** A null `deletedAtMs` restores the disc. */
export function setDiscDeletionTime(
  connection: DatabaseConnection,
  discId: string,
  deletedAtMs: number | null,
): Promise<void> {
  const sql = 'UPDATE discs SET deletedAtMs = ? WHERE id = ?';
  return connection.executeBatch([{ sql, parameters: [deletedAtMs, discId] }]);
}

/** Removes the discs permanently, with their layers, strokes, geometries and thumbnails. */
export function purgeDiscs(
  connection: DatabaseConnection,
  discIds: readonly string[],
): Promise<void> {
  const sql = 'DELETE FROM discs WHERE id = ?';
  return connection.executeBatch(discIds.map((discId) => ({ sql, parameters: [discId] })));
}
