import { findLayerIndex } from '../model/layerEdits';
import type { Drawing } from '../model/layerEdits';
import type { Layer } from '../model/records';
import { hasSameSymmetry } from '../model/symmetry';

/** The layers that show paint, in three groups, so that raster memory is independent of their number. */
export interface Scene {
  readonly below: readonly Layer[];
  readonly active: readonly Layer[];
  readonly above: readonly Layer[];
}

export function getPaintedLayers(layers: readonly Layer[]): Layer[] {
  return layers.filter((layer) => layer.isVisible && layer.strokes.length > 0);
}

export function buildScene(drawing: Drawing): Scene {
  const activeIndex = findLayerIndex(drawing, drawing.activeLayerId);
  return {
    below: getPaintedLayers(drawing.layers.slice(0, activeIndex)),
    active: getPaintedLayers(drawing.layers.slice(activeIndex, activeIndex + 1)),
    above: getPaintedLayers(drawing.layers.slice(activeIndex + 1)),
  };
}

export function countStrokes(layers: readonly Layer[]): number {
  return layers.reduce((sum, layer) => sum + layer.strokes.length, 0);
}

export function hasSamePaint(first: Layer, second: Layer | undefined): boolean {
  return first.strokes === second?.strokes && hasSameSymmetry(first, second);
}

/** The number of leading strokes, over all layers, that both lists draw identically. */
export function countCommonStrokes(first: readonly Layer[], second: readonly Layer[]): number {
  let strokeCount = 0;
  for (const [layerIndex, layer] of first.entries()) {
    const other = second[layerIndex];
    if (!other || !hasSameSymmetry(layer, other)) break;
    if (layer.strokes === other.strokes) {
      strokeCount += layer.strokes.length;
      continue;
    }
    const firstStrokes = layer.strokes;
    const secondStrokes = other.strokes;
    const maxCount = Math.min(firstStrokes.length, secondStrokes.length);
    let index = 0;
    while (index < maxCount && firstStrokes[index] === secondStrokes[index]) index += 1;
    return strokeCount + index;
  }
  return strokeCount;
}
