import { createId } from './createId';
import { createLayer } from './disc';
import { assertWithinLimits, getCopyGrowth } from './limits';
import type { Disc, Layer, Stroke, Transform } from './records';
import { appendStrokes } from './strokeLists';
import { expandSymmetry, getCopyCount } from './symmetry';
import { composeTransforms } from './transform';

/** The part of a disc that edits change and undo restores. */
export type Drawing = Pick<Disc, 'layers' | 'activeLayerId'>;

export function findLayerIndex(drawing: Drawing, layerId: string): number {
  return drawing.layers.findIndex((layer) => layer.id === layerId);
}

/** Returns `drawing` itself if `getChanges` changes nothing or the layer does not exist. */
export function updateLayer(
  drawing: Drawing,
  layerId: string,
  getChanges: (layer: Layer) => Partial<Layer>,
): Drawing {
  const layer = drawing.layers[findLayerIndex(drawing, layerId)];
  if (!layer) return drawing;
  const changes = getChanges(layer);
  const keys = Object.keys(changes) as (keyof Layer)[];
  if (keys.every((key) => changes[key] === layer[key])) return drawing;
  return {
    activeLayerId: drawing.activeLayerId,
    layers: drawing.layers.map((other) => (other === layer ? { ...layer, ...changes } : other)),
  };
}

/** A hidden layer shows from the first point that is drawn on it, before the stroke is added. */
export function showActiveLayer(drawing: Drawing): Drawing {
  return updateLayer(drawing, drawing.activeLayerId, () => ({ isVisible: true }));
}

export function addStrokes(drawing: Drawing, layerId: string, strokes: readonly Stroke[]): Drawing {
  return updateLayer(drawing, layerId, (layer) => ({
    isVisible: true,
    strokes: appendStrokes(layer.strokes, strokes),
  }));
}

function insertLayer(drawing: Drawing, index: number, layer: Layer): Drawing {
  const layers = [...drawing.layers];
  layers.splice(index, 0, layer);
  return { layers, activeLayerId: layer.id };
}

export function addLayer(drawing: Drawing): Drawing {
  assertWithinLimits(drawing.layers, { layerCount: 1 });
  return insertLayer(drawing, drawing.layers.length, createLayer());
}

export function duplicateLayer(drawing: Drawing, layerId: string): Drawing {
  const index = findLayerIndex(drawing, layerId);
  const layer = drawing.layers[index]!;
  assertWithinLimits(drawing.layers, { layerCount: 1, ...getCopyGrowth(layer, layer.strokes, 1) });

  // Groups get new ids, so that they stay separate if the two layers are merged.
  const groupIds = new Map<string, string>();
  const strokes = layer.strokes.map((stroke) => {
    if (stroke.groupId === null) return { ...stroke, id: createId() };
    if (!groupIds.has(stroke.groupId)) groupIds.set(stroke.groupId, createId());
    return { ...stroke, id: createId(), groupId: groupIds.get(stroke.groupId)! };
  });
  return insertLayer(drawing, index + 1, { ...layer, id: createId(), strokes });
}

export function deleteLayer(drawing: Drawing, layerId: string): Drawing {
  const index = findLayerIndex(drawing, layerId);
  if (index < 0) return drawing;
  const remainingLayers = drawing.layers.filter((layer) => layer.id !== layerId);
  const layers = remainingLayers.length > 0 ? remainingLayers : [createLayer()];
  const isActive = drawing.activeLayerId === layerId;
  return {
    layers,
    activeLayerId: isActive ? layers[Math.max(0, index - 1)]!.id : drawing.activeLayerId,
  };
}

export function reorderLayer(drawing: Drawing, layerId: string, targetIndex: number): Drawing {
  const index = findLayerIndex(drawing, layerId);
  // Undo can remove a layer while another finger drags its tile.
  if (index < 0 || index === targetIndex || !drawing.layers[targetIndex]) return drawing;
  const layers = drawing.layers.filter((layer) => layer.id !== layerId);
  layers.splice(targetIndex, 0, drawing.layers[index]!);
  return { layers, activeLayerId: drawing.activeLayerId };
}

export function transformStroke(stroke: Stroke, transform: Transform): Stroke {
  return { ...stroke, transform: composeTransforms(transform, stroke.transform) };
}

/** Applies `transform`, which is in layer space, to every stroke. The mirror axes stay. */
export function transformLayer(drawing: Drawing, layerId: string, transform: Transform): Drawing {
  return updateLayer(drawing, layerId, ({ strokes }) =>
    strokes.length > 0
      ? { strokes: strokes.map((stroke) => transformStroke(stroke, transform)) }
      : {},
  );
}

/** Turns each symmetric copy into a stroke. The copies of one stroke form a group. */
function bakeSymmetry(layer: Layer): readonly Stroke[] {
  const copyCount = getCopyCount(layer);
  if (copyCount === 1 && layer.offsetDeg === 0) return layer.strokes;
  const groupIds = layer.strokes.map(
    (stroke) => stroke.groupId ?? (copyCount > 1 ? createId() : null),
  );
  return expandSymmetry(layer).map((stroke, index) => ({
    ...stroke,
    id: createId(),
    groupId: groupIds[Math.floor(index / copyCount)] ?? null,
  }));
}

/** Replaces the layers with one visible layer at the lowest of their indexes. */
export function mergeLayers(drawing: Drawing, layerIds: readonly string[]): Drawing {
  const sources = drawing.layers.filter((layer) => layerIds.includes(layer.id));
  if (sources.length < 2) return drawing;
  assertWithinLimits(drawing.layers, {
    strokeCount: sources.reduce(
      (sum, layer) => sum + layer.strokes.length * (getCopyCount(layer) - 1),
      0,
    ),
  });
  const layers = drawing.layers.filter((layer) => !sources.includes(layer));
  return insertLayer({ ...drawing, layers }, drawing.layers.indexOf(sources[0]!), {
    ...createLayer(),
    strokes: sources.flatMap(bakeSymmetry),
  });
}
