import { getEditedBounds, type ObjectEdit } from '../../model/objectEdits';
import { clamp, TRANSLATION_RANGE } from '../../model/ranges';
import { DISC_RADIUS_PT, type Point, type Stroke } from '../../model/records';
import { clampScaleFactor } from '../../model/strokeCopies';
import { getAngleDeg, getDistance, normalizeSignedAngleDeg, ORIGIN } from '../../model/transform';
import { clampToCircle } from '../../model/viewport';
import type { AppThunk } from '../createStore';
import { selectSelectedStrokes } from './editorSelectors';
import { panelChanged, viewportChanged, type LayerPanel, type ObjectPanel } from './editorSlice';

/** Closer to the pivot than this, a small movement would change the scale abruptly. */
const MIN_RESIZE_DISTANCE_PT = 8;

function addSweptAngle(angleDeg: number, pivot: Point, start: Point, end: Point): number {
  return normalizeSignedAngleDeg(angleDeg + getAngleDeg(pivot, end) - getAngleDeg(pivot, start));
}

function dragObject(
  { tool, selection, edit }: ObjectPanel,
  strokes: readonly Stroke[],
  start: Point,
  end: Point,
): Partial<ObjectEdit> {
  const center = getEditedBounds(strokes, selection, edit);
  if (tool === 'rotate')
    return { rotationDeg: addSweptAngle(edit.rotationDeg, center, start, end) };
  if (tool === 'resize') {
    const getPivotDistancePt = (point: Point): number =>
      Math.max(MIN_RESIZE_DISTANCE_PT, getDistance(center, point));
    const factor = (edit.scaleFactor * getPivotDistancePt(end)) / getPivotDistancePt(start);
    return { scaleFactor: clampScaleFactor(strokes, factor) };
  }
  // The center stays on the disc, where the object can be found again.
  const target = clampToCircle(
    { x: center.x + end.x - start.x, y: center.y + end.y - start.y },
    Math.max(DISC_RADIUS_PT, getDistance(ORIGIN, center)),
  );
  return {
    offset: { x: edit.offset.x + target.x - center.x, y: edit.offset.y + target.y - center.y },
  };
}

function dragLayer(panel: LayerPanel, start: Point, end: Point): Partial<LayerPanel> {
  switch (panel.tool) {
    case 'move':
      return {
        translation: {
          x: clamp(panel.translation.x + end.x - start.x, TRANSLATION_RANGE),
          y: clamp(panel.translation.y + end.y - start.y, TRANSLATION_RANGE),
        },
      };
    case 'rotate':
      return { rotationDeg: addSweptAngle(panel.rotationDeg, ORIGIN, start, end) };
    case 'offset':
      return { offsetDeg: addSweptAngle(panel.offsetDeg, ORIGIN, start, end) };
    case 'order':
      return {};
  }
}

/** Applies a drag on the disc, given in view space, to the open panel's tool. */
export function applyDrag(start: Point, end: Point): AppThunk {
  return (dispatch, getState) => {
    const { panel, viewport } = getState().editor;
    if (panel?.kind === 'object') {
      const changes = dragObject(panel, selectSelectedStrokes(getState())!, start, end);
      dispatch(panelChanged({ ...panel, edit: { ...panel.edit, ...changes } }));
    } else if (panel?.kind === 'layer') {
      dispatch(panelChanged({ ...panel, ...dragLayer(panel, start, end) }));
    } else if (panel?.kind === 'zoom') {
      const { x, y } = viewport.center;
      dispatch(viewportChanged({ center: { x: x + start.x - end.x, y: y + start.y - end.y } }));
    }
  };
}
