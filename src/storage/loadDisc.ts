import * as v from 'valibot';

import { createDisc, createLayer, getActiveLayer } from '../model/disc';
import type { Disc, Layer } from '../model/records';
import type { DatabaseConnection, SqlRow, SqlStatement } from '../services/DatabaseService';
import type { PositionedStroke } from './diffStrokeLists';
import { convertPointsToBlob } from './points';
import { createQuarantineStatement, createRemovalStatements, parseRow } from './statements';
import { createStoredDisc, type StoredDisc } from './StoredDisc';
import { restoreStroke } from './strokeFields';
import { DISCS, GEOMETRIES, LAYERS, STROKES, type LayerRow, type Table } from './tables';

export interface LoadedDisc {
  readonly disc: Disc;
  readonly stored: StoredDisc;
}

// Bounds the work between two turns of the event loop.
const ROWS_PER_PAGE = 400;

/** Calls `visitRow` with each valid row of the disc and quarantines the others. */
type RowReader = <Row>(table: Table<Row>, visitRow: (row: Row) => void) => Promise<void>;

function createRowReader(
  connection: DatabaseConnection,
  discId: string,
  repairs: SqlStatement[],
): RowReader {
  return async (table, visitRow) => {
    const sql = `SELECT * FROM ${table.name} WHERE discId = ? AND id > ? ORDER BY id LIMIT ?`;
    let page: SqlRow[] = [];
    do {
      const lastId = String(page[page.length - 1]?.id ?? '');
      page = await connection.execute(sql, [discId, lastId, ROWS_PER_PAGE]);
      for (const rawRow of page) {
        const row = parseRow(table, rawRow, repairs);
        if (row !== null) visitRow(row);
      }
    } while (page.length === ROWS_PER_PAGE);
  };
}

/** Returns the strokes of each layer id, and records their geometries and positions in `stored`. */
async function loadStrokes(
  readRows: RowReader,
  stored: StoredDisc,
  repairs: SqlStatement[],
): Promise<Map<string, PositionedStroke[]>> {
  await readRows(GEOMETRIES, ({ id, points }) => {
    stored.geometryById.set(id, { geometry: { id, points }, referenceCount: 0 });
  });
  const strokesByLayerId = new Map<string, PositionedStroke[]>();
  await readRows(STROKES, (row) => {
    const { id, layerId, geometryId, position } = row;
    const storedGeometry = stored.geometryById.get(geometryId);
    if (storedGeometry === undefined) {
      repairs.push(...createRemovalStatements(STROKES, row, `Geometry ${geometryId} is missing`));
      return;
    }
    const { geometry, referenceCount } = storedGeometry;
    stored.geometryById.set(geometryId, { geometry, referenceCount: referenceCount + 1 });
    stored.strokePositionById.set(id, position);
    if (!strokesByLayerId.has(layerId)) strokesByLayerId.set(layerId, []);
    strokesByLayerId.get(layerId)!.push({ stroke: restoreStroke(id, geometry, row), position });
  });
  return strokesByLayerId;
}

/** The points of a quarantined stroke go into quarantine with it. */
function removeUnreferencedGeometries(discId: string, stored: StoredDisc): SqlStatement[] {
  return [...stored.geometryById.values()]
    .filter(({ referenceCount }) => referenceCount === 0)
    .flatMap(({ geometry: { id, points } }) => {
      stored.geometryById.delete(id);
      const row = { discId, id, points: convertPointsToBlob(points) };
      return createRemovalStatements(GEOMETRIES, row, 'No valid stroke refers to this geometry');
    });
}

function compareByPosition(first: { position: number }, second: { position: number }): number {
  return first.position - second.position;
}

function assembleLayers(
  layerRows: LayerRow[],
  strokesByLayerId: Map<string, PositionedStroke[]>,
): Layer[] {
  const storedLayers = layerRows
    .sort(compareByPosition)
    .map(({ discId: _discId, position: _position, ...layerFields }) => layerFields);
  // Strokes outlive an invalid layer row: they get a default layer on top.
  const replacementLayers = [...strokesByLayerId.keys()]
    .filter((layerId) => !layerRows.some(({ id }) => id === layerId))
    .map((id) => ({ ...createLayer(), id }));
  return [...storedLayers, ...replacementLayers].map((layer) => ({
    ...layer,
    strokes: (strokesByLayerId.get(layer.id) ?? [])
      .sort(compareByPosition)
      .map(({ stroke }) => stroke),
  }));
}

/** Reads a disc without writing. Invalid rows are left out and listed in `stored.repairs`. */
export async function loadDisc(
  connection: DatabaseConnection,
  discId: string,
): Promise<LoadedDisc> {
  const [rawDiscRow] = await connection.execute('SELECT * FROM discs WHERE id = ?', [discId]);
  if (rawDiscRow === undefined) throw new Error(`No disc has the id ${discId}`);

  const stored = createStoredDisc();
  const repairs: SqlStatement[] = [];
  const discResult = v.safeParse(DISCS.schema, rawDiscRow);
  if (discResult.success) stored.discRow = discResult.output;
  // The next save overwrites this row. Deleting it would cascade to the whole disc.
  else repairs.push(createQuarantineStatement(DISCS, rawDiscRow, v.summarize(discResult.issues)));

  const readRows = createRowReader(connection, discId, repairs);
  const layerRows: LayerRow[] = [];
  await readRows(LAYERS, (row) => layerRows.push(row));
  const strokesByLayerId = await loadStrokes(readRows, stored, repairs);
  stored.layerRowById = new Map(layerRows.map((row) => [row.id, row]));
  stored.layers = assembleLayers(layerRows, strokesByLayerId);
  stored.repairs = repairs.concat(removeUnreferencedGeometries(discId, stored));

  const defaults = { ...createDisc(String(rawDiscRow.title)), id: discId };
  const { updatedAtMs: _updatedAtMs, ...fields } = { ...defaults, ...stored.discRow };
  const layers = stored.layers.length > 0 ? stored.layers : defaults.layers;
  const activeLayerId = getActiveLayer({ layers, activeLayerId: fields.activeLayerId }).id;
  return { disc: { ...fields, layers, activeLayerId }, stored };
}
