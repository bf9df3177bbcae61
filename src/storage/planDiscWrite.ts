import type { Disc } from '../model/records';
import type { DatabaseConnection, SqlRow, SqlStatement } from '../services/DatabaseService';
import { planStrokeWrite } from './planStrokeWrite';
import { createDeleteStatement, createUpsertStatement } from './statements';
import { createStoredDisc, type StoredDisc, type WritePlan } from './StoredDisc';
import { DISCS, LAYERS, type DiscRow, type LayerRow, type Table } from './tables';

function getChangedColumns(
  table: Table<unknown>,
  row: SqlRow,
  storedRow?: SqlRow | null,
): string[] {
  return table.columns.filter((column) => !Object.is(row[column], storedRow?.[column]));
}

function planLayerRows(stored: StoredDisc, rowById: Map<string, LayerRow>): SqlStatement[] {
  const deletions = [...stored.layerRowById.values()]
    .filter(({ id }) => !rowById.has(id))
    .map((row) => createDeleteStatement(LAYERS, row));
  const upserts = [...rowById.values()]
    .filter((row) => getChangedColumns(LAYERS, row, stored.layerRowById.get(row.id)).length > 0)
    .map((row) => createUpsertStatement(LAYERS, row));
  return [...deletions, ...upserts];
}

function planDiscRow(storedRow: DiscRow | null, row: DiscRow): SqlStatement[] {
  const changedColumns = getChangedColumns(DISCS, row, storedRow);
  if (changedColumns.length === 0) return [];
  if (changedColumns.join() === 'rotationDeg' && Number.isFinite(row.rotationDeg)) {
    const sql = 'UPDATE discs SET rotationDeg = ? WHERE id = ?';
    return [{ sql, parameters: [row.rotationDeg, row.id] }];
  }
  return [createUpsertStatement(DISCS, row)];
}

/** Plans the rows that differ between `stored` and `disc`. Plans of one disc must not overlap. */
export async function planDiscWrite(
  stored: StoredDisc,
  disc: Disc,
  nowMs: number,
): Promise<WritePlan> {
  const { layers, ...discFields } = disc;
  const layerRowById = new Map(
    layers.map(({ strokes: _strokes, ...layerFields }, position) => [
      layerFields.id,
      { ...layerFields, discId: disc.id, position },
    ]),
  );
  const layerStatements = planLayerRows(stored, layerRowById);
  const strokePlan = await planStrokeWrite(stored, disc);

  // `updatedAtMs` also versions the thumbnail, so it increases exactly when the picture changes.
  const storedUpdatedAtMs = stored.discRow?.updatedAtMs ?? 0;
  const hasPictureChanged =
    layerStatements.length + strokePlan.statements.length > 0 ||
    disc.turntableColorIndex !== stored.discRow?.turntableColorIndex;
  const updatedAtMs = hasPictureChanged
    ? Math.max(nowMs, storedUpdatedAtMs + 1)
    : storedUpdatedAtMs;
  const discRow = { ...discFields, updatedAtMs };

  return {
    statements: stored.repairs.concat(
      planDiscRow(stored.discRow, discRow),
      layerStatements,
      strokePlan.statements,
    ),
    markCommitted() {
      Object.assign(stored, { discRow, layerRowById, repairs: [] });
      strokePlan.markCommitted();
    },
  };
}

/** Writes a disc that is not in the database yet, in one transaction. */
export async function insertDisc(
  connection: DatabaseConnection,
  disc: Disc,
  updatedAtMs: number,
): Promise<StoredDisc> {
  const stored = createStoredDisc();
  const plan = await planDiscWrite(stored, disc, updatedAtMs);
  await connection.executeBatch(plan.statements);
  plan.markCommitted();
  return stored;
}
