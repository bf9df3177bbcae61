import { createId } from '../../src/model/createId';
import { createDisc, createLayer } from '../../src/model/disc';
import type { Disc, Geometry, Layer, Stroke } from '../../src/model/records';
import { IDENTITY } from '../../src/model/transform';

export function buildGeometry(pointCount = 3): Geometry {
  const points = new Int16Array(pointCount * 3);
  for (let index = 0; index < pointCount; index += 1) {
    points.set([(index * 37) % 4000, (index * 91) % 4000, index === 0 ? -160 : 160], index * 3);
  }
  return { id: createId(), points };
}

export function buildStroke(overrides: Partial<Stroke> = {}): Stroke {
  return {
    id: createId(),
    geometry: buildGeometry(),
    transform: IDENTITY,
    brush: 'ink',
    colorIndex: 2,
    groupId: null,
    ...overrides,
  };
}

export function buildStrokes(strokeCount: number): Stroke[] {
  return Array.from({ length: strokeCount }, () => buildStroke());
}

/** Returns a disc with one layer for each list of strokes. */
export function buildDisc(...strokeLists: (readonly Stroke[])[]): Disc {
  const layers = strokeLists.map((strokes) => ({ ...createLayer(), strokes }));
  return { ...createDisc('Sample'), layers, activeLayerId: layers[0]!.id };
}

export function updateLayer(disc: Disc, layerIndex: number, changes: Partial<Layer>): Disc {
  const layers = disc.layers.map((layer, index) =>
    index === layerIndex ? { ...layer, ...changes } : layer,
  );
  return { ...disc, layers };
}

export function appendStroke(disc: Disc, stroke = buildStroke()): Disc {
  return updateLayer(disc, 0, { strokes: [...disc.layers[0]!.strokes, stroke] });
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
