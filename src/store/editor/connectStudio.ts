import { eraseStrokes } from '../../model/eraseStrokes';
import { addStrokes } from '../../model/layerEdits';
import type { StudioEvent } from '../../studio/studioTypes';
import type { AppContext, AppStore, AppThunk } from '../createStore';
import { applyDrag } from './applyDrag';
import { selectStudioState } from './editorSelectors';
import { editDrawing, reportLimit } from './editThunks';
import { completeHint } from './hints';
import { confirmPanel, openObjectPanel } from './panelThunks';

function handleStudioEvent(event: StudioEvent): AppThunk {
  return (dispatch, getState) => {
    switch (event.type) {
      case 'strokeStarting':
        // Starting to draw accepts the Radial count that is being previewed.
        if (getState().editor.panel?.kind === 'radial') dispatch(confirmPanel());
        dispatch(completeHint('draw'));
        break;
      case 'strokeFinished': {
        const { layerId, strokes, isEraser } = event;
        dispatch(
          editDrawing((drawing) =>
            isEraser
              ? strokes.reduce(
                  (result, { geometry }) => eraseStrokes(result, layerId, geometry),
                  drawing,
                )
              : addStrokes(drawing, layerId, strokes),
          ),
        );
        break;
      }
      case 'limitReached':
        dispatch(reportLimit(event.limitName));
        break;
      case 'strokePressed':
        dispatch(openObjectPanel(event.hit));
        dispatch(completeHint('select'));
        break;
      case 'discTurnedByHand':
        dispatch(completeHint('turn'));
        break;
      case 'dragged':
        dispatch(applyDrag(event.start, event.end));
        break;
    }
  };
}

/** Keeps the per-frame runtime and the store in step. Returns a function that disconnects them. */
export function connectStudio(store: AppStore, { studio }: AppContext): () => void {
  const updateStudio = (): void => {
    const state = selectStudioState(store.getState());
    if (state !== studio.getState()) studio.setState(state);
  };
  updateStudio();
  const unsubscribeFromStore = store.subscribe(updateStudio);
  const unsubscribeFromStudio = studio.events.subscribe((event) =>
    store.dispatch(handleStudioEvent(event)),
  );
  return () => {
    unsubscribeFromStore();
    unsubscribeFromStudio();
  };
}
