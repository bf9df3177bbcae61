import type { Disc, Stroke } from '../model/records';
import type { SqlStatement } from '../services/DatabaseService';
import { diffStrokeLists, type StrokeListDiff } from './diffStrokeLists';
import { forEachInSlices } from './forEachInSlices';
import { convertPointsToBlob } from './points';
import { createDeleteStatement, createUpsertStatement } from './statements';
import type { StoredDisc, StoredGeometry, WritePlan } from './StoredDisc';
import { getStrokeFields } from './strokeFields';
import { GEOMETRIES, STROKES } from './tables';

type LayerDiff = StrokeListDiff & { readonly layerId: string };

function diffLayers(stored: StoredDisc, disc: Disc): LayerDiff[] {
  const layerIds = new Set([...stored.layers, ...disc.layers].map(({ id }) => id));
  return [...layerIds].flatMap((layerId) => {
    const previous = stored.layers.find(({ id }) => id === layerId)?.strokes ?? [];
    const next = disc.layers.find(({ id }) => id === layerId)?.strokes ?? [];
    if (previous === next) return [];
    return { layerId, ...diffStrokeLists(previous, next, stored.strokePositionById) };
  });
}

/** Returns the new state of each geometry that the released or acquired strokes refer to. */
function countReferences(
  stored: StoredDisc,
  releasedStrokes: readonly Stroke[],
  acquiredStrokes: readonly Stroke[],
): StoredGeometry[] {
  const updateById = new Map<string, StoredGeometry>();
  function addReference({ geometry }: Stroke, increment: number): void {
    const current = updateById.get(geometry.id) ?? stored.geometryById.get(geometry.id);
    const referenceCount = (current?.referenceCount ?? 0) + increment;
    updateById.set(geometry.id, { geometry, referenceCount });
  }
  for (const stroke of releasedStrokes) addReference(stroke, -1);
  for (const stroke of acquiredStrokes) addReference(stroke, 1);
  return [...updateById.values()];
}

/** Plans the changes to the strokes and geometries tables. */
export async function planStrokeWrite(stored: StoredDisc, disc: Disc): Promise<WritePlan> {
  const discId = disc.id;
  const diffs = diffLayers(stored, disc);
  const releasedStrokes = diffs.flatMap(({ previousRange }) => previousRange);
  const acquiredStrokes = diffs.flatMap(({ nextRange }) => nextRange);
  // A stroke that moved to another layer is in both lists.
  const acquiredIds = new Set(acquiredStrokes.map(({ id }) => id));
  const deletedStrokes = releasedStrokes.filter(({ id }) => !acquiredIds.has(id));
  const geometryUpdates = countReferences(stored, releasedStrokes, acquiredStrokes);

  const statements: SqlStatement[] = [];
  await forEachInSlices(deletedStrokes, ({ id }) => {
    statements.push(createDeleteStatement(STROKES, { discId, id }));
  });
  await forEachInSlices(geometryUpdates, ({ geometry: { id, points }, referenceCount }) => {
    if (referenceCount === 0) {
      statements.push(createDeleteStatement(GEOMETRIES, { discId, id }));
    } else if (points !== stored.geometryById.get(id)?.geometry.points) {
      const row = { discId, id, points: convertPointsToBlob(points) };
      statements.push(createUpsertStatement(GEOMETRIES, row));
    }
  });
  for (const { layerId, changedStrokes } of diffs) {
    await forEachInSlices(changedStrokes, ({ stroke, position }) => {
      const keys = { discId, id: stroke.id, layerId, geometryId: stroke.geometry.id };
      const row = { ...keys, position, ...getStrokeFields(stroke) };
      statements.push(createUpsertStatement(STROKES, row));
    });
  }

  function markCommitted(): void {
    stored.layers = disc.layers;
    for (const { id } of deletedStrokes) stored.strokePositionById.delete(id);
    for (const { stroke, position } of diffs.flatMap((diff) => diff.changedStrokes)) {
      stored.strokePositionById.set(stroke.id, position);
    }
    for (const update of geometryUpdates) {
      if (update.referenceCount === 0) stored.geometryById.delete(update.geometry.id);
      else stored.geometryById.set(update.geometry.id, update);
    }
  }
  return { statements, markCommitted };
}
