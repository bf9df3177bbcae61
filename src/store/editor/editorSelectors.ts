import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { getActiveLayer } from '../../model/disc';
import {
  reorderLayer,
  transformLayer,
  transformStroke,
  updateLayer,
  type Drawing,
} from '../../model/layerEdits';
import { assertWithinLimits, LimitError, type LimitName } from '../../model/limits';
import { applyObjectEdit, getEditedBounds, getSelectedStrokes } from '../../model/objectEdits';
import type { Disc, Layer, Stroke } from '../../model/records';
import { createRotation, rotatePoint } from '../../model/transform';
import type { StudioState } from '../../studio/studioTypes';
import type { RootState } from '../createStore';
import type { LayerPanel, Panel } from './editorSlice';

export interface Preview {
  readonly drawing: Drawing;
  readonly editedStrokes?: readonly Stroke[];
  /** Set if the pending values exceed a limit; `drawing` is then unchanged. */
  readonly limitName?: LimitName;
}

const createAppSelector = createSelector.withTypes<RootState>();
// The default memoizer keeps a result for every live argument, and undo keeps 100 drawings alive.
const LATEST_ONLY = { memoize: lruMemoize, argsMemoize: lruMemoize };

export function selectDisc(state: RootState): Disc {
  return state.document.disc;
}

export function selectActiveLayer(state: RootState): Layer {
  return getActiveLayer(state.document.disc);
}

function applyLayerPanel(drawing: Drawing, panel: LayerPanel): Drawing {
  const { translation, rotationDeg, offsetDeg, targetIndex, discAngleDeg } = panel;
  const layerId = drawing.activeLayerId;
  let result = updateLayer(drawing, layerId, () => ({ offsetDeg }));
  if (translation.x !== 0 || translation.y !== 0 || rotationDeg !== 0) {
    const { x, y } = rotatePoint(translation, -discAngleDeg - offsetDeg);
    result = transformLayer(result, layerId, { ...createRotation(rotationDeg), dx: x, dy: y });
  }
  return reorderLayer(result, layerId, targetIndex);
}

function applyPanel(drawing: Drawing, panel: Panel | null): Preview {
  switch (panel?.kind) {
    case 'object':
      return applyObjectEdit(drawing, panel.selection, panel.edit);
    case 'layer':
      return { drawing: applyLayerPanel(drawing, panel) };
    case 'radial': {
      const { radialCount } = panel;
      const result = updateLayer(drawing, drawing.activeLayerId, () => ({ radialCount }));
      assertWithinLimits(result.layers);
      return { drawing: result };
    }
    default:
      return { drawing };
  }
}

/** The drawing as it will be if the user presses Done. */
export const selectPreview = createAppSelector(
  [selectDisc, (state) => state.editor.panel],
  (disc, panel): Preview => {
    try {
      return applyPanel(disc, panel);
    } catch (error) {
      if (error instanceof LimitError) return { drawing: disc, limitName: error.limitName };
      throw error;
    }
  },
  LATEST_ONLY,
);

function selectHasPendingChanges(state: RootState): boolean {
  const { drawing, limitName } = selectPreview(state);
  return limitName !== undefined || drawing.layers !== selectDisc(state).layers;
}

export function selectCanUndo(state: RootState): boolean {
  return state.document.undoStack.length > 0 || selectHasPendingChanges(state);
}

/** Redo would discard the pending changes. */
export function selectCanRedo(state: RootState): boolean {
  return state.document.redoStack.length > 0 && !selectHasPendingChanges(state);
}

export const selectSelectedStrokes = createAppSelector(
  [
    selectActiveLayer,
    ({ editor: { panel } }) => (panel?.kind === 'object' ? panel.selection : null),
  ],
  (layer, selection): readonly Stroke[] | null => selection && getSelectedStrokes(layer, selection),
  LATEST_ONLY,
);

/** The number of steps in one cycle of the animated preview, or null while there is none. */
export function selectMotionStepCount({ editor: { panel } }: RootState): number | null {
  const isAnimated =
    panel?.kind === 'object' && panel.tool === 'radial' && panel.edit.motion !== 'none';
  return isAnimated ? panel.edit.radialCount : null;
}

/** Turning the copies by whole steps plays their motion in place, as Strobe will. */
const selectHighlightedStrokes = createAppSelector(
  [
    selectPreview,
    selectSelectedStrokes,
    selectMotionStepCount,
    (state) => state.editor.motionStepIndex,
  ],
  ({ editedStrokes }, selectedStrokes, stepCount, stepIndex): readonly Stroke[] | null => {
    if (!editedStrokes || stepCount === null) return editedStrokes ?? selectedStrokes;
    const rotation = createRotation((360 * stepIndex) / stepCount);
    return editedStrokes.map((stroke) => transformStroke(stroke, rotation));
  },
  LATEST_ONLY,
);

export const selectStudioState = createAppSelector(
  [
    selectDisc,
    selectPreview,
    selectSelectedStrokes,
    selectHighlightedStrokes,
    (state) => state.settings,
    (state) => state.editor,
    (state) => state.lifecycle.isForeground,
  ],
  (
    disc,
    preview,
    selectedStrokes,
    highlightedStrokes,
    settings,
    editor,
    isForeground,
  ): StudioState => {
    const { panel, viewport, isStudioVisible } = editor;
    const isDragMode =
      panel?.kind === 'object' || panel?.kind === 'layer' || panel?.kind === 'zoom';
    const isResizing = panel?.kind === 'object' && panel.tool === 'resize';
    return {
      disc,
      drawing: preview.drawing,
      settings,
      viewport,
      gestureMode: isDragMode ? 'drag' : 'paint',
      isPaused: isDragMode || !isStudioVisible || !isForeground,
      selectedStrokes: highlightedStrokes,
      resizeBounds:
        isResizing && selectedStrokes
          ? getEditedBounds(selectedStrokes, panel.selection, panel.edit)
          : null,
    };
  },
  LATEST_ONLY,
);
