import { act } from '@testing-library/react-native';

import { createGeometry } from '../../src/model/geometry';
import { addStrokes } from '../../src/model/layerEdits';
import { StrokePainter } from '../../src/rendering/StrokePainter';
import { editDrawing } from '../../src/store/editor/editThunks';
import { buildStroke } from '../builders/strokes';
import { launchApp } from '../driver/launchApp';

/** Counts the stroke shapes drawn while one more stroke is painted and committed with Auto on. */
async function countDrawnShapes(existingStrokeCount: number) {
  const app = await launchApp();
  const strokes = Array.from({ length: existingStrokeCount }, (_, index) => ({
    ...buildStroke(),
    geometry: createGeometry([index, 0, -64, index, 900, 64]),
  }));
  await act(() =>
    app.store.dispatch(
      editDrawing((drawing) => addStrokes(drawing, drawing.activeLayerId, strokes)),
    ),
  );
  await app.pressButton('Auto');
  await app.advanceTime(2000);
  const drawSpy = jest.spyOn(StrokePainter.prototype, 'draw');

  await app.holdPointer({ x: 120, y: 0 }, 1000);
  await app.advanceTime(2000);

  const shapeCount = drawSpy.mock.calls.length;
  drawSpy.mockRestore();
  return shapeCount;
}

test('drawing on 2,000 strokes with Auto on draws no more shapes than on an empty disc', async () => {
  const emptyDiscShapeCount = await countDrawnShapes(0);

  expect(emptyDiscShapeCount).toBeGreaterThan(50);
  expect(await countDrawnShapes(2000)).toBe(emptyDiscShapeCount);
});
