import * as fc from 'fast-check';

import {
  angleArbitrary,
  createPointArbitrary,
  layerArbitrary,
  SEED,
  strokeArbitrary,
  transformArbitrary,
} from '../../test/builders/arbitraries';
import { buildLayer } from '../../test/builders/discs';
import { buildDot, buildPolyline } from '../../test/builders/strokes';
import { createEditorStore } from '../../test/editing/createEditorStore';
import { createId } from '../model/createId';
import { createLayer, getActiveLayer } from '../model/disc';
import { eraseStrokes } from '../model/eraseStrokes';
import {
  addLayer,
  addStrokes,
  deleteLayer,
  duplicateLayer,
  mergeLayers,
  reorderLayer,
  transformLayer,
  updateLayer,
  type Drawing,
} from '../model/layerEdits';
import { applyObjectEdit, deleteSelection, EMPTY_OBJECT_EDIT } from '../model/objectEdits';
import { MOTIONS } from '../model/strokeCopies';
import { IDENTITY } from '../model/transform';
import { discPropertiesChanged, editRedone, editUndone, layerSelected } from './documentSlice';
import { editDrawing } from './editor/editThunks';

type Edit = (drawing: Drawing) => Drawing;

const addDot: Edit = (drawing) =>
  addStrokes(drawing, drawing.activeLayerId, [buildDot({ x: 9, y: 9 })]);

function selectTopStroke(drawing: Drawing) {
  const strokeId = getActiveLayer(drawing).strokes.at(-1)?.id ?? 'none';
  return { strokeId, includesGroup: true, viewTransform: IDENTITY };
}

const objectEditArbitrary = fc.record({
  offset: createPointArbitrary(30),
  rotationDeg: angleArbitrary,
  colorIndex: fc.option(fc.nat(11)),
  duplication: fc.constantFrom('none', 'copy', 'radial', 'central', 'row'),
  radialCount: fc.integer({ min: 2, max: 4 }),
  motion: fc.constantFrom(...MOTIONS),
});

const editArbitrary = fc.oneof<fc.Arbitrary<Edit>[]>(
  strokeArbitrary.map(
    (stroke) => (drawing) =>
      addStrokes(drawing, drawing.activeLayerId, [{ ...stroke, id: createId() }]),
  ),
  createPointArbitrary(60).map(
    (point) => (drawing) =>
      eraseStrokes(drawing, drawing.activeLayerId, buildPolyline([{ ...point, widthPt: 12 }])),
  ),
  objectEditArbitrary.map(
    (changes) => (drawing) =>
      applyObjectEdit(drawing, selectTopStroke(drawing), { ...EMPTY_OBJECT_EDIT, ...changes })
        .drawing,
  ),
  transformArbitrary.map(
    (transform) => (drawing) => transformLayer(drawing, drawing.activeLayerId, transform),
  ),
  fc
    .constantFrom('isVisible', 'hMirror', 'vMirror', 'central')
    .map(
      (flag) => (drawing) =>
        updateLayer(drawing, drawing.activeLayerId, (layer) => ({ [flag]: !layer[flag] })),
    ),
  fc.nat(3).map((index) => (drawing) => reorderLayer(drawing, drawing.activeLayerId, index)),
  fc.constantFrom<Edit[]>(
    addLayer,
    (drawing) => duplicateLayer(drawing, drawing.activeLayerId),
    (drawing) => deleteLayer(drawing, drawing.activeLayerId),
    (drawing) => deleteSelection(drawing, selectTopStroke(drawing)),
    (drawing) =>
      mergeLayers(
        drawing,
        drawing.layers.slice(-2).map(({ id }) => id),
      ),
  ),
);

/** A deep comparison, so that an edit that mutates an earlier drawing is detected. */
const serializeLayers = (layers: Drawing['layers']) => JSON.stringify(layers);

describe('for any sequence of edits', () => {
  const editsArbitrary = fc.array(editArbitrary, { minLength: 4, maxLength: 10 });

  test('undo passes through every version to the original, and redo back to the result', () => {
    const property = fc.property(layerArbitrary, editsArbitrary, (layer, edits) => {
      const { dispatch, getLayers } = createEditorStore(layer);
      const versions = [serializeLayers(getLayers())];
      for (const edit of edits) {
        const previousLayers = getLayers();
        dispatch(editDrawing(edit));
        if (getLayers() !== previousLayers) versions.push(serializeLayers(getLayers()));
      }

      for (const version of versions.slice(0, -1).reverse()) {
        dispatch(editUndone());
        expect(serializeLayers(getLayers())).toBe(version);
      }
      for (const version of versions.slice(1)) {
        dispatch(editRedone());
        expect(serializeLayers(getLayers())).toBe(version);
      }
    });
    fc.assert(property, { seed: SEED, numRuns: 40 });
  });

  test('ids stay unique and the active layer exists, also after an undo', () => {
    const property = fc.property(layerArbitrary, editsArbitrary, (layer, edits) => {
      const { dispatch, getState } = createEditorStore(layer);

      for (const action of [...edits.map(editDrawing), ...edits.map(() => editUndone())]) {
        dispatch(action);

        const { layers, activeLayerId } = getState().document.disc;
        const ids = layers.flatMap(({ id, strokes }) => [
          id,
          ...strokes.map((stroke) => stroke.id),
        ]);
        expect(new Set(ids).size).toBe(ids.length);
        expect(layers.map(({ id }) => id)).toContain(activeLayerId);
      }
    });
    fc.assert(property, { seed: SEED, numRuns: 40 });
  });
});

test('undo keeps the last 100 steps', () => {
  const { dispatch, getLayers } = createEditorStore(createLayer());
  for (let index = 0; index < 105; index += 1) dispatch(editDrawing(addDot));

  for (let index = 0; index < 105; index += 1) dispatch(editUndone());

  expect(getLayers()[0]!.strokes).toHaveLength(5);
});

test('a new edit clears the redo stack', () => {
  const { dispatch, getState } = createEditorStore(createLayer());
  dispatch(editDrawing(addDot));
  dispatch(editUndone());

  dispatch(editDrawing(addLayer));

  expect(getState().document.redoStack).toEqual([]);
});

test('undo keeps a later layer selection and turntable color', () => {
  const top = buildLayer([]);
  const { dispatch, getState } = createEditorStore(createLayer(), top);
  dispatch(editDrawing(addDot));
  dispatch(layerSelected(top.id));
  dispatch(discPropertiesChanged({ turntableColorIndex: 4 }));

  dispatch(editUndone());

  expect(getState().document.disc).toMatchObject({ activeLayerId: top.id, turntableColorIndex: 4 });
});

test('undoing a deletion activates the restored layer', () => {
  const bottom = createLayer();
  const { dispatch, getState } = createEditorStore(bottom, createLayer());
  dispatch(editDrawing((drawing) => deleteLayer(drawing, bottom.id)));

  dispatch(editUndone());

  expect(getState().document.disc.activeLayerId).toBe(bottom.id);
});
