import type { StrokeHit } from '../../model/findStrokeAt';
import { findLayerIndex, type Drawing } from '../../model/layerEdits';
import {
  deleteSelection,
  EMPTY_OBJECT_EDIT,
  findCopyOffset,
  getSelectedStrokes,
  type Duplication,
} from '../../model/objectEdits';
import { getSymmetryTransforms } from '../../model/symmetry';
import { composeTransforms, createRotation, ORIGIN } from '../../model/transform';
import type { AppThunk } from '../createStore';
import { editUndone, layerSelected } from '../documentSlice';
import { selectActiveLayer, selectPreview } from './editorSelectors';
import { panelChanged, type LayerPanel, type ObjectPanel, type ObjectTool } from './editorSlice';
import { editDrawing, reportLimit } from './editThunks';

const SUGGESTED_RADIAL_COUNT = 6;

const DUPLICATION_BY_TOOL: Partial<Record<ObjectTool, Duplication>> = {
  copy: 'copy',
  radial: 'radial',
  central: 'central',
  row: 'row',
};

export function openObjectPanel({ stroke, symmetryTransform }: StrokeHit): AppThunk {
  return (dispatch, _getState, { studio, services }) => {
    const discRotation = createRotation(studio.turntable.getAngleDeg());
    const viewTransform = composeTransforms(discRotation, symmetryTransform);
    const selection = { strokeId: stroke.id, includesGroup: true, viewTransform };
    services.haptics.playHaptic('impact');
    dispatch(panelChanged({ kind: 'object', tool: 'move', selection, edit: EMPTY_OBJECT_EDIT }));
  };
}

/**
 * Selects the next object down in draw order, or the top one: selection without a long-press. The
 * pending changes are committed first.
 */
export function selectNextObject(): AppThunk {
  return (dispatch, getState) => {
    const { panel } = getState().editor;
    const selection = panel?.kind === 'object' ? panel.selection : null;
    dispatch(commitPreview());
    const layer = selectActiveLayer(getState());
    if (!layer.isVisible) return;

    const selectedStrokes = new Set(selection && getSelectedStrokes(layer, selection));
    const startIndex = layer.strokes.findIndex(({ id }) => id === selection?.strokeId);
    const candidates = [
      ...layer.strokes.slice(startIndex + 1),
      ...layer.strokes.slice(0, startIndex + 1),
    ].reverse();
    const stroke = candidates.find((candidate) => !selectedStrokes.has(candidate)) ?? candidates[0];
    const symmetryTransform = getSymmetryTransforms(layer)[0]!;
    if (stroke) dispatch(openObjectPanel({ stroke, symmetryTransform }));
  };
}

/** A tool that makes copies replaces the copies of the previous one; other changes are kept. */
export function chooseObjectTool(panel: ObjectPanel, tool: ObjectTool): AppThunk {
  return (dispatch, getState) => {
    const duplication = DUPLICATION_BY_TOOL[tool] ?? panel.edit.duplication;
    const copyOffset =
      tool === 'copy'
        ? findCopyOffset(selectActiveLayer(getState()), panel.selection)
        : panel.edit.copyOffset;
    dispatch(panelChanged({ ...panel, tool, edit: { ...panel.edit, duplication, copyOffset } }));
  };
}

export function deleteSelectedObject({ selection }: ObjectPanel): AppThunk<boolean> {
  return editDrawing((drawing) => deleteSelection(drawing, selection));
}

export function openLayerPanel(): AppThunk {
  return (dispatch, getState, { studio }) => {
    dispatch(commitPreview());
    const layer = selectActiveLayer(getState());
    const panel: LayerPanel = {
      kind: 'layer',
      tool: 'move',
      translation: ORIGIN,
      rotationDeg: 0,
      offsetDeg: layer.offsetDeg,
      targetIndex: findLayerIndex(getState().document.disc, layer.id),
      discAngleDeg: studio.turntable.getAngleDeg(),
    };
    dispatch(panelChanged(panel));
  };
}

export function openRadialPanel(): AppThunk {
  return (dispatch, getState) => {
    const { radialCount } = selectActiveLayer(getState());
    dispatch(
      panelChanged({
        kind: 'radial',
        radialCount: radialCount > 1 ? radialCount : SUGGESTED_RADIAL_COUNT,
      }),
    );
  };
}

/** Commits the open panel's pending changes, if any, as one undo step, or reports their limit. */
export function commitPreview(): AppThunk {
  return (dispatch, getState) => {
    const { drawing, limitName } = selectPreview(getState());
    if (limitName) dispatch(reportLimit(limitName));
    else dispatch(editDrawing(() => drawing));
  };
}

export function confirmPanel(): AppThunk {
  return (dispatch) => {
    dispatch(commitPreview());
    dispatch(panelChanged(null));
  };
}

// The controls behind the next three thunks stay available beside an open panel. They commit its
// pending changes first, so that only Cancel and Back discard what the user sees.

export function editAfterPreview(edit: (drawing: Drawing) => Drawing): AppThunk {
  return (dispatch, _getState, { studio }) => {
    // `edit` may change the active layer, on which the strokes in progress are shown.
    studio.releasePointers();
    dispatch(commitPreview());
    dispatch(editDrawing(edit));
  };
}

export function selectLayer(layerId: string): AppThunk {
  return (dispatch) => {
    dispatch(commitPreview());
    dispatch(layerSelected(layerId));
  };
}

/** Takes back the pending changes if there are any, and otherwise the last edit. */
export function undoEdit(): AppThunk {
  return (dispatch, getState) => {
    // Values past a limit cannot become an undo step.
    if (selectPreview(getState()).limitName) return void dispatch(panelChanged(null));
    dispatch(commitPreview());
    dispatch(editUndone());
  };
}
