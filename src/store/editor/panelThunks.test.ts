import { buildLayer } from '../../../test/builders/discs';
import { buildDot, buildLargeStroke } from '../../../test/builders/strokes';
import { listPoints, matchPoint } from '../../../test/driver/strokePoints';
import { createEditorStore, type EditorStore } from '../../../test/editing/createEditorStore';
import { createLayer } from '../../model/disc';
import { addLayer, addStrokes } from '../../model/layerEdits';
import { LIMIT_MESSAGES } from '../../model/limits';
import { ORIGIN } from '../../model/transform';
import { editRedone } from '../documentSlice';
import { applyDrag } from './applyDrag';
import { selectSelectedStrokes } from './editorSelectors';
import type { ObjectPanel } from './editorSlice';
import { editDrawing } from './editThunks';
import {
  chooseObjectTool,
  confirmPanel,
  editAfterPreview,
  openLayerPanel,
  openRadialPanel,
  selectLayer,
  selectNextObject,
  undoEdit,
} from './panelThunks';

const dot = buildDot({ x: 50, y: 0 });

function previewPlanets(): EditorStore {
  const store = createEditorStore(createLayer());
  store.dispatch(editDrawing((drawing) => addStrokes(drawing, drawing.activeLayerId, [dot])));
  store.dispatch(selectNextObject());
  store.dispatch(chooseObjectTool(store.getPanel() as ObjectPanel, 'radial'));
  return store;
}

test('Undo during a preview takes back only the preview', () => {
  const store = previewPlanets();

  store.dispatch(undoEdit());

  expect(store.getLayers()[0]!.strokes).toEqual([dot]);
});

test('Redo restores a preview that Undo took back', () => {
  const store = previewPlanets();
  store.dispatch(undoEdit());

  store.dispatch(editRedone());

  expect(store.getLayers()[0]!.strokes).toHaveLength(12);
});

test.each([
  ['selecting the next object', () => selectNextObject()],
  ['selecting a layer', (store: EditorStore) => selectLayer(store.getLayers()[0]!.id)],
  ['opening the Layer menu', () => openLayerPanel()],
  ['adding a layer', () => editAfterPreview(addLayer)],
])('%s commits the preview', (_actionName, createAction) => {
  const store = previewPlanets();

  store.dispatch(createAction(store));

  expect(store.getLayers()[0]!.strokes).toHaveLength(12);
});

test('confirming a preview past a limit names the limit and changes nothing', () => {
  const store = createEditorStore(buildLayer([buildLargeStroke(2_000_000)]));
  store.dispatch(openRadialPanel());

  store.dispatch(confirmPanel());

  expect(store.getToastMessages()).toEqual([LIMIT_MESSAGES.renderedPointCount]);
  expect(store.getUndoStepCount()).toBe(0);
});

test('selectNextObject cycles from the top down and treats a group as one object', () => {
  const group = [10, 20].map((x) => buildDot({ x, y: 0 }, { groupId: 'group' }));
  const store = createEditorStore(buildLayer([dot, ...group]));

  const selections = [1, 2, 3].map(() => {
    store.dispatch(selectNextObject());
    return selectSelectedStrokes(store.getState());
  });

  expect(selections).toEqual([group, [dot], group]);
});

test('selectNextObject selects nothing on a hidden layer', () => {
  const store = createEditorStore(buildLayer([dot], { isVisible: false }));

  store.dispatch(selectNextObject());

  expect(store.getPanel()).toBeNull();
});

test('a dragged object stops at the edge of the disc', () => {
  const store = createEditorStore(buildLayer([dot]));
  store.dispatch(selectNextObject());

  store.dispatch(applyDrag(ORIGIN, { x: 300, y: 0 }));
  store.dispatch(confirmPanel());

  expect(listPoints(store.getLayers()[0]!.strokes[0]!)).toEqual([matchPoint({ x: 180, y: 0 })]);
});

test('Undo of a preview past a limit takes back only the preview', () => {
  const store = createEditorStore(createLayer());
  const stroke = buildLargeStroke(2_000_000);
  store.dispatch(editDrawing((drawing) => addStrokes(drawing, drawing.activeLayerId, [stroke])));
  store.dispatch(openRadialPanel());

  store.dispatch(undoEdit());

  expect(store.getLayers()[0]!.strokes).toHaveLength(1);
  expect(store.getPanel()).toBeNull();
});
