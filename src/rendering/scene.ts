import { getPaintedLayers } from '../model/disc';
import { findLayerIndex, type Drawing } from '../model/layerEdits';
import { sumPointCounts } from '../model/limits';
import type { Layer, Stroke } from '../model/records';
import { countCommonPrefix } from '../model/strokeLists';
import { getCopyCount, hasSameSymmetry } from '../model/symmetry';

/** The layers that show paint, in three groups, so that raster memory is independent of their number. */
export interface Scene {
  readonly below: readonly Layer[];
  readonly active: readonly Layer[];
  readonly above: readonly Layer[];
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

/** Counts every copy, so it is a measure of the time that `layers` take to draw. */
export function countRenderedPoints(layers: readonly Layer[]): number {
  return layers.reduce(
    (sum, layer) => sum + sumPointCounts(layer.strokes) * getCopyCount(layer),
    0,
  );
}

export function hasSamePaints(first: readonly Layer[], second: readonly Layer[]): boolean {
  return (
    first.length === second.length &&
    first.every(
      (layer, index) =>
        layer.strokes === second[index]!.strokes && hasSameSymmetry(layer, second[index]!),
    )
  );
}

/** True if the strokes differ at most in their points, id and group. */
export function hasSameStyle(first: Stroke, second: Stroke): boolean {
  return (
    first.transform === second.transform &&
    first.brush === second.brush &&
    first.colorIndex === second.colorIndex
  );
}

/** Unlike `countCommonPrefix`, this goes on past a stroke that has only joined a group. */
function countCommonPaints(first: readonly Stroke[], second: readonly Stroke[]): number {
  const maxCount = Math.min(first.length, second.length);
  let count = countCommonPrefix(first, second);
  for (; count < maxCount; count += 1) {
    const [stroke, other] = [first[count]!, second[count]!];
    if (stroke !== other && (stroke.geometry !== other.geometry || !hasSameStyle(stroke, other)))
      break;
  }
  return count;
}

/** The number of leading strokes, over all layers, that both lists draw identically. */
export function countCommonStrokes(first: readonly Layer[], second: readonly Layer[]): number {
  let strokeCount = 0;
  for (const [layerIndex, layer] of first.entries()) {
    const other = second[layerIndex];
    if (!other || !hasSameSymmetry(layer, other)) break;
    strokeCount += countCommonPaints(layer.strokes, other.strokes);
    if (layer.strokes !== other.strokes) break;
  }
  return strokeCount;
}
