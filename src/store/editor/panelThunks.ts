import type { StrokeHit } from '../../model/findStrokeAt';
import { findLayerIndex } from '../../model/layerEdits';
import { deleteSelection, EMPTY_OBJECT_EDIT } from '../../model/objectEdits';
import type { Duplication } from '../../model/objectEdits';
import { getSymmetryTransforms } from '../../model/symmetry';
import { composeTransforms, createRotation, ORIGIN } from '../../model/transform';
import type { AppThunk } from '../createStore';
import { selectActiveLayer, selectPreview, selectSelectedStrokes } from './editorSelectors';
import { panelChanged } from './editorSlice';
import type { LayerPanel, ObjectPanel, ObjectTool } from './editorSlice';
import { editDrawing } from './editThunks';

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

/** Selects the next object down in draw order, or the top one: selection without a long-press. */
export function selectNextObject(): AppThunk {
  return (dispatch, getState) => {
    const layer = selectActiveLayer(getState());
    const { panel } = getState().editor;
    const selectedStrokes = new Set(selectSelectedStrokes(getState()));
    const startIndex = layer.strokes.findIndex(
      ({ id }) => panel?.kind === 'object' && id === panel.selection.strokeId,
    );
    const candidates = [
      ...layer.strokes.slice(startIndex + 1),
      ...layer.strokes.slice(0, startIndex + 1),
    ];
    const stroke = candidates.reverse().find((candidate) => !selectedStrokes.has(candidate));
    const symmetryTransform = getSymmetryTransforms(layer)[0]!;
    if (stroke) dispatch(openObjectPanel({ stroke, symmetryTransform }));
  };
}

/** A tool that makes copies replaces the copies of the previous one; other changes are kept. */
export function chooseObjectTool(
  panel: ObjectPanel,
  tool: ObjectTool,
): ReturnType<typeof panelChanged> {
  const duplication = DUPLICATION_BY_TOOL[tool] ?? panel.edit.duplication;
  return panelChanged({ ...panel, tool, edit: { ...panel.edit, duplication } });
}

export function deleteSelectedObject({ selection }: ObjectPanel): AppThunk<boolean> {
  return editDrawing((drawing) => deleteSelection(drawing, selection));
}

export function openLayerPanel(): AppThunk {
  return (dispatch, getState, { studio }) => {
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

/** Commits the preview as one undo step and closes the panel. */
export function confirmPanel(): AppThunk {
  return (dispatch, getState) => {
    const { drawing } = selectPreview(getState());
    if (dispatch(editDrawing(() => drawing))) dispatch(panelChanged(null));
  };
}
