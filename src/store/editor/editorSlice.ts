import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { ObjectEdit, Selection } from '../../model/objectEdits';
import type { Point } from '../../model/records';
import { clampViewport, FULL_VIEWPORT, type Viewport } from '../../model/viewport';
import {
  discOpened,
  drawingChanged,
  editRedone,
  editUndone,
  layerSelected,
} from '../documentSlice';

export type ObjectTool =
  'copy' | 'rotate' | 'move' | 'resize' | 'radial' | 'central' | 'row' | 'recolor';
export type LayerTool = 'move' | 'rotate' | 'offset' | 'order';

export interface ObjectPanel {
  readonly kind: 'object';
  readonly tool: ObjectTool;
  readonly selection: Selection;
  readonly edit: ObjectEdit;
}

export interface LayerPanel {
  readonly kind: 'layer';
  readonly tool: LayerTool;
  /** In view space. */
  readonly translation: Point;
  readonly rotationDeg: number;
  readonly offsetDeg: number;
  readonly targetIndex: number;
  /** The disc's angle, which stays fixed while the panel is open. */
  readonly discAngleDeg: number;
}

export interface RadialPanel {
  readonly kind: 'radial';
  readonly radialCount: number;
}

/** A panel holds only the pending values; `selectPreview` derives the drawing from them. */
export type Panel = ObjectPanel | LayerPanel | RadialPanel | { kind: 'spin' } | { kind: 'zoom' };

export interface EditorState {
  readonly panel: Panel | null;
  readonly viewport: Viewport;
  readonly isStudioVisible: boolean;
  /** Counts the steps of the animated preview of a Planets motion. */
  readonly motionStepIndex: number;
}

const INITIAL_STATE: EditorState = {
  panel: null,
  viewport: FULL_VIEWPORT,
  isStudioVisible: false,
  motionStepIndex: 0,
};

const editorSlice = createSlice({
  name: 'editor',
  initialState: INITIAL_STATE,
  reducers: {
    panelChanged(state, action: PayloadAction<Panel | null>) {
      state.panel = action.payload;
    },
    motionStepped(state) {
      state.motionStepIndex += 1;
    },
    viewportChanged(state, action: PayloadAction<Partial<Viewport>>) {
      state.viewport = clampViewport({ ...state.viewport, ...action.payload });
    },
    studioVisibilityChanged(state, action: PayloadAction<boolean>) {
      state.isStudioVisible = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(discOpened, (state) => ({
        ...INITIAL_STATE,
        isStudioVisible: state.isStudioVisible,
      }))
      .addMatcher(isAnyOf(drawingChanged, editUndone, editRedone, layerSelected), (state) => {
        // The pending values of the other panels refer to the drawing that has just been replaced.
        if (state.panel?.kind !== 'spin') state.panel = null;
      }),
});

export const { panelChanged, motionStepped, viewportChanged, studioVisibilityChanged } =
  editorSlice.actions;
export const editorReducer = editorSlice.reducer;
