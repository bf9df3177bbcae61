import { createDisc, createLayer } from '../../src/model/disc';
import type { Disc, Layer, Stroke } from '../../src/model/records';
import { buildStroke } from './strokes';

/** Returns a disc with one layer for each list of strokes. */
export function buildDisc(...strokeLists: (readonly Stroke[])[]): Disc {
  return {
    ...createDisc('Sample'),
    ...buildDrawing(...strokeLists.map((strokes) => buildLayer(strokes))),
  };
}

export function updateLayerAt(disc: Disc, layerIndex: number, changes: Partial<Layer>): Disc {
  const layers = disc.layers.map((layer, index) =>
    index === layerIndex ? { ...layer, ...changes } : layer,
  );
  return { ...disc, layers };
}

export function appendStroke(disc: Disc, stroke = buildStroke()): Disc {
  return updateLayerAt(disc, 0, { strokes: [...disc.layers[0]!.strokes, stroke] });
}

/** Drops the ids, which a copy or an import replaces. */
export function getDiscContent({ id: _id, activeLayerId, layers, ...fields }: Disc) {
  return {
    ...fields,
    activeLayerIndex: layers.findIndex(({ id }) => id === activeLayerId),
    layers: layers.map(({ id: _layerId, strokes, ...layerFields }) => ({
      ...layerFields,
      strokes: strokes.map(({ id: _strokeId, geometry, ...strokeFields }) => ({
        ...strokeFields,
        points: geometry.points,
      })),
    })),
  };
}

export function buildLayer(strokes: readonly Stroke[], overrides?: Partial<Layer>): Layer {
  return { ...createLayer(), strokes, ...overrides };
}

/** The first layer is the active one. */
export function buildDrawing(...layers: Layer[]) {
  return { layers, activeLayerId: layers[0]!.id };
}
