import { chooseVisiblePaintIndex } from '../../model/colors';
import { updateLayer, type Drawing } from '../../model/layerEdits';
import { assertWithinLimits, LIMIT_MESSAGES, LimitError, type LimitName } from '../../model/limits';
import { getStrobeStepCount } from '../../model/symmetryOrder';
import type { AppThunk } from '../createStore';
import { discPropertiesChanged, drawingChanged } from '../documentSlice';
import { settingsChanged } from '../settingsSlice';

export function reportLimit(limitName: LimitName): AppThunk {
  return (_dispatch, _getState, { services }) => {
    services.toasts.showToast('error', LIMIT_MESSAGES[limitName]);
  };
}

/** Applies `edit` as one undo step. Past a limit it tells the user and changes nothing. */
export function editDrawing(edit: (drawing: Drawing) => Drawing): AppThunk<boolean> {
  return (dispatch, getState) => {
    const { disc } = getState().document;
    try {
      const drawing = edit(disc);
      if (drawing.layers === disc.layers) return true;
      assertWithinLimits(drawing.layers);
      dispatch(drawingChanged(drawing));
      return true;
    } catch (error) {
      if (!(error instanceof LimitError)) throw error;
      dispatch(reportLimit(error.limitName));
      return false;
    }
  };
}

export function toggleLayerFlag(
  layerId: string,
  flag: 'isVisible' | 'hMirror' | 'vMirror' | 'central',
): AppThunk<boolean> {
  const toggleFlag = (drawing: Drawing): Drawing =>
    updateLayer(drawing, layerId, (layer) => ({ [flag]: !layer[flag] }));
  return (dispatch, _getState, { studio }) =>
    dispatch(
      editDrawing((drawing) => {
        // The flag also copies the strokes in progress, which are lost if they no longer fit.
        assertWithinLimits(toggleFlag(studio.getDiscSnapshot()).layers);
        return toggleFlag(drawing);
      }),
    );
}

/** Switches to another paint if the current one cannot be seen on the open disc. */
export function ensureVisiblePaint(): AppThunk {
  return (dispatch, getState) => {
    const { settings, document } = getState();
    const paintColorIndex = chooseVisiblePaintIndex(
      settings.paintColorIndex,
      document.disc.turntableColorIndex,
    );
    dispatch(settingsChanged({ paintColorIndex }));
  };
}

export function setTurntableColor(turntableColorIndex: number): AppThunk {
  return (dispatch) => {
    dispatch(discPropertiesChanged({ turntableColorIndex }));
    dispatch(ensureVisiblePaint());
  };
}

/** Auto continues in the direction that was last held. */
export function setRotateButtonHeld(direction: 1 | -1, isHeld: boolean): AppThunk {
  return (dispatch, _getState, { studio }) => {
    studio.turntable.setButtonHeld(direction, isHeld);
    if (isHeld) dispatch(settingsChanged({ spinDirection: direction }));
  };
}

export function stepOneSector(direction: 1 | -1): AppThunk {
  return (dispatch, getState, { studio }) => {
    dispatch(discPropertiesChanged({ isAutoOn: false }));
    studio.turntable.step((direction * 360) / getStrobeStepCount(getState().document.disc));
  };
}
