import { createId } from './createId';
import { getActiveLayer } from './disc';
import { getGroupBounds, type Circle } from './geometry';
import { transformStroke, updateLayer, type Drawing } from './layerEdits';
import { assertWithinLimits, getCopyGrowth } from './limits';
import type { Layer, Point, Stroke, Transform } from './records';
import {
  clampScaleFactor,
  createMirroredRow,
  createRadialCopies,
  findCopyTranslation,
  removeCoincidentCopies,
  type Motion,
} from './strokeCopies';
import {
  applyTransform,
  composeTransforms,
  createRotation,
  createScaling,
  createTranslation,
  invertTransform,
  ORIGIN,
} from './transform';

/** Strokes of the active layer, as the user sees them. */
export interface Selection {
  readonly strokeId: string;
  readonly includesGroup: boolean;
  /**
   * Maps layer space to view space: the symmetric copy that was pressed, at the disc's angle.
   * Directions in an `ObjectEdit` are in view space, so they match the screen.
   */
  readonly viewTransform: Transform;
}

export type Duplication = 'none' | 'copy' | 'radial' | 'central' | 'row';

/** Every pending change to a selection. It is applied to the unedited drawing each time. */
export interface ObjectEdit {
  readonly offset: Point;
  readonly rotationDeg: number;
  readonly scaleFactor: number;
  readonly colorIndex: number | null;
  /** With `copy`, the other changes apply to the copy; otherwise copies follow the changes. */
  readonly duplication: Duplication;
  /** Added to `offset` while `duplication` is `copy`. */
  readonly copyOffset: Point;
  readonly radialCount: number;
  readonly motion: Motion;
  readonly rowAngleDeg: number;
  readonly rowSideCount: number;
}

export const EMPTY_OBJECT_EDIT: ObjectEdit = {
  offset: ORIGIN,
  rotationDeg: 0,
  scaleFactor: 1,
  colorIndex: null,
  duplication: 'none',
  copyOffset: ORIGIN,
  radialCount: 12,
  motion: 'none',
  rowAngleDeg: 0,
  rowSideCount: 2,
};

export interface ObjectEditResult {
  readonly drawing: Drawing;
  /** The changed strokes and their copies. */
  readonly editedStrokes: readonly Stroke[];
}

export function getSelectedStrokes(layer: Layer, selection: Selection): readonly Stroke[] {
  const stroke = layer.strokes.find(({ id }) => id === selection.strokeId);
  if (!stroke) return [];
  if (!selection.includesGroup || stroke.groupId === null) return [stroke];
  return layer.strokes.filter(({ groupId }) => groupId === stroke.groupId);
}

/** Returns the `copyOffset` that puts a copy of the selection beside it. */
export function findCopyOffset(layer: Layer, selection: Selection): Point {
  const translation = findCopyTranslation(getSelectedStrokes(layer, selection), layer.strokes);
  return applyTransform(selection.viewTransform, translation);
}

/** The bounds, in view space, of the edited object without its radial or row copies. */
export function getEditedBounds(
  strokes: readonly Stroke[],
  selection: Selection,
  edit: ObjectEdit,
): Circle {
  const layerBounds = getGroupBounds(strokes);
  const bounds = { ...layerBounds, ...applyTransform(selection.viewTransform, layerBounds) };
  const copyOffset = edit.duplication === 'copy' ? edit.copyOffset : ORIGIN;
  return {
    x: bounds.x + copyOffset.x + edit.offset.x,
    y: bounds.y + copyOffset.y + edit.offset.y,
    radius: bounds.radius * clampScaleFactor(strokes, edit.scaleFactor),
  };
}

function changeStrokes(
  strokes: readonly Stroke[],
  selection: Selection,
  edit: ObjectEdit,
): readonly Stroke[] {
  const { offset, rotationDeg, scaleFactor, colorIndex } = edit;
  const recoloredStrokes = strokes.map((stroke) =>
    colorIndex === null || colorIndex === stroke.colorIndex ? stroke : { ...stroke, colorIndex },
  );
  const isMoved = offset.x !== 0 || offset.y !== 0 || edit.duplication === 'copy';
  if (!isMoved && rotationDeg === 0 && scaleFactor === 1) return recoloredStrokes;

  const center = getGroupBounds(strokes);
  const targetCenter = applyTransform(
    invertTransform(selection.viewTransform),
    getEditedBounds(strokes, selection, edit),
  );
  const transform = [
    createTranslation(targetCenter.x - center.x, targetCenter.y - center.y),
    createRotation(selection.viewTransform.isReflected ? -rotationDeg : rotationDeg, center),
    createScaling(clampScaleFactor(strokes, scaleFactor), center),
  ].reduce(composeTransforms);
  return recoloredStrokes.map((stroke) => transformStroke(stroke, transform));
}

function getAddedCopyCount(edit: ObjectEdit): number {
  const radial = edit.radialCount - 1;
  return { none: 0, copy: 1, radial, central: 1, row: edit.rowSideCount * 2 }[edit.duplication];
}

function createCopies(
  strokes: readonly Stroke[],
  selection: Selection,
  edit: ObjectEdit,
): Stroke[] {
  switch (edit.duplication) {
    case 'none':
      return [];
    case 'copy':
      return strokes.map((stroke) => ({ ...stroke, id: createId() }));
    case 'radial':
      return createRadialCopies(strokes, edit.radialCount, edit.motion);
    case 'central':
      return createRadialCopies(strokes, 2, 'none');
    case 'row': {
      const { isReflected, rotationDeg } = selection.viewTransform;
      const angleDeg = edit.rowAngleDeg - rotationDeg;
      return createMirroredRow(strokes, isReflected ? 180 - angleDeg : angleDeg, edit.rowSideCount);
    }
  }
}

/** Replaces strokes by id, keeping the draw order. Returns `strokes` itself if none differs. */
function replaceStrokes(
  strokes: readonly Stroke[],
  replacements: readonly Stroke[],
): readonly Stroke[] {
  const replacementsById = new Map(replacements.map((stroke) => [stroke.id, stroke]));
  const result = strokes.map((stroke) => replacementsById.get(stroke.id) ?? stroke);
  return result.every((stroke, index) => stroke === strokes[index]) ? strokes : result;
}

export function applyObjectEdit(
  drawing: Drawing,
  selection: Selection,
  edit: ObjectEdit,
): ObjectEditResult {
  const layer = getActiveLayer(drawing);
  const selectedStrokes = getSelectedStrokes(layer, selection);
  if (selectedStrokes.length === 0) return { drawing, editedStrokes: [] };
  assertWithinLimits(
    drawing.layers,
    getCopyGrowth(layer, selectedStrokes, getAddedCopyCount(edit)),
  );

  const changedStrokes = changeStrokes(selectedStrokes, selection, edit);
  const originals = edit.duplication === 'copy' ? [] : changedStrokes;
  const changedLayerStrokes = replaceStrokes(layer.strokes, originals);
  const copies = removeCoincidentCopies(
    createCopies(changedStrokes, selection, edit),
    changedLayerStrokes,
  );
  const setStrokes = (strokes: readonly Stroke[]): Drawing =>
    updateLayer(drawing, layer.id, () => ({ strokes }));
  if (copies.length === 0) {
    return { drawing: setStrokes(changedLayerStrokes), editedStrokes: originals };
  }

  const groupId = originals.length + copies.length > 1 ? createId() : null;
  const groupedOriginals = originals.map((stroke) => ({ ...stroke, groupId }));
  const groupedCopies = copies.map((stroke) => ({ ...stroke, groupId }));
  return {
    drawing: setStrokes(replaceStrokes(layer.strokes, groupedOriginals).concat(groupedCopies)),
    editedStrokes: groupedOriginals.concat(groupedCopies),
  };
}

export function deleteSelection(drawing: Drawing, selection: Selection): Drawing {
  return updateLayer(drawing, drawing.activeLayerId, (layer) => {
    const selectedStrokes = new Set(getSelectedStrokes(layer, selection));
    return { strokes: layer.strokes.filter((stroke) => !selectedStrokes.has(stroke)) };
  });
}
