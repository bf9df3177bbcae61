import { buildLayer } from '../../../test/builders/discs';
import { buildDot, buildLargeStroke, repeatStroke } from '../../../test/builders/strokes';
import { createEditorStore } from '../../../test/editing/createEditorStore';
import { createLayer } from '../../model/disc';
import { addLayer, addStrokes, type Drawing } from '../../model/layerEdits';
import { editDrawing } from './editThunks';

const addDot = (drawing: Drawing) =>
  addStrokes(drawing, drawing.activeLayerId, [buildDot({ x: 5, y: 5 })]);

test.each([
  ['A disc can have up to 24 layers.', Array.from({ length: 24 }, createLayer), addLayer],
  [
    'A disc can hold up to 50,000 objects.',
    [buildLayer(repeatStroke(buildDot({ x: 0, y: 0 }), 50_000))],
    addDot,
  ],
  ['A disc can hold up to 2 million points.', [buildLayer([buildLargeStroke(2_000_000)])], addDot],
  [
    'A disc can show up to 10 million points, copies included.',
    [buildLayer([buildLargeStroke(500_000)], { radialCount: 20 })],
    addDot,
  ],
])('an edit past a limit changes nothing and shows %j', (message, layers, edit) => {
  const store = createEditorStore(...layers);
  const { document } = store.getState();

  const isApplied = store.dispatch(editDrawing(edit));

  expect(isApplied).toBe(false);
  expect(store.getState().document === document).toBe(true);
  expect(store.getToastMessages()).toEqual([message]);
});

test('an edit that changes nothing is not an undo step', () => {
  const store = createEditorStore(createLayer());

  store.dispatch(editDrawing((drawing) => drawing));

  expect(store.getUndoStepCount()).toBe(0);
});
