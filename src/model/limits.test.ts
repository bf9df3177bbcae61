import { buildDrawing, buildLayer } from '../../test/builders/discs';
import { buildDot, buildLargeStroke, repeatStroke } from '../../test/builders/strokes';
import { createId } from './createId';
import { createLayer } from './disc';
import { addLayer, duplicateLayer, mergeLayers } from './layerEdits';
import { DISC_LIMITS, findExceededLimit, getPointCapacity, LimitError } from './limits';
import { applyObjectEdit, EMPTY_OBJECT_EDIT } from './objectEdits';
import { VALUES_PER_POINT } from './records';
import { StrokeBuilder } from './StrokeBuilder';
import { IDENTITY, rotatePoint } from './transform';

const dot = buildDot({ x: 50, y: 0 });
const millionPoints = buildLargeStroke(1_000_000);

const readIdCounter = () => parseInt(createId().split('-')[1]!, 36);

test.each([
  ['layerCount', Array.from({ length: 24 }, createLayer)],
  ['strokeCount', [buildLayer(repeatStroke(dot, 50_000))]],
  ['storedPointCount', [buildLayer([millionPoints, buildLargeStroke(1_000_000)])]],
  ['renderedPointCount', [buildLayer([millionPoints], { radialCount: 10 })]],
])('%s may reach its limit but not exceed it', (limitName, layers) => {
  expect(findExceededLimit(layers)).toBeNull();
  expect(findExceededLimit(layers, { [limitName]: 1 })).toBe(limitName);
});

test('shared geometry is stored once', () => {
  expect(findExceededLimit([buildLayer(repeatStroke(millionPoints, 5))])).toBeNull();
});

describe('an edit past a limit is refused before it creates any record', () => {
  const fullStack = buildDrawing(...Array.from({ length: 24 }, createLayer));
  const manyDots = buildDrawing(
    buildLayer(repeatStroke(dot, 30_000), { hMirror: true }),
    createLayer(),
  );
  const longStroke = buildDrawing(buildLayer([millionPoints]));
  const selection = { strokeId: millionPoints.id, includesGroup: true, viewTransform: IDENTITY };

  test.each([
    ['Add layer', 'layerCount', () => addLayer(fullStack)],
    ['Duplicate', 'layerCount', () => duplicateLayer(fullStack, fullStack.activeLayerId)],
    ['Duplicate', 'strokeCount', () => duplicateLayer(manyDots, manyDots.activeLayerId)],
    [
      'Merge',
      'strokeCount',
      () =>
        mergeLayers(
          manyDots,
          manyDots.layers.map(({ id }) => id),
        ),
    ],
    [
      'Planets',
      'renderedPointCount',
      () =>
        applyObjectEdit(longStroke, selection, {
          ...EMPTY_OBJECT_EDIT,
          duplication: 'radial',
          radialCount: 11,
        }),
    ],
    [
      'Near By',
      'renderedPointCount',
      () =>
        applyObjectEdit(longStroke, selection, {
          ...EMPTY_OBJECT_EDIT,
          duplication: 'row',
          rowSideCount: 5,
        }),
    ],
  ] as const)('%s past %s', (_editName, limitName, runEdit) => {
    const idCounter = readIdCounter();

    expect(runEdit).toThrow(new LimitError(limitName));
    expect(readIdCounter()).toBe(idCounter + 1);
  });
});

test('the capacity for new points counts the copies of the layer', () => {
  const layer = buildLayer([], { radialCount: 10, hMirror: true });

  expect(getPointCapacity([layer], layer, 1)).toEqual({
    pointCount: 500_000,
    limitName: 'renderedPointCount',
  });
});

test('an hour of continuous drawing at 120 Hz with Auto and Radial 12 fits', () => {
  const [sampleRateHz, durationS] = [120, 20];
  // A circle of radius 50 pt per second, which is 314 pt/s.
  const createSample = (timeS: number) => {
    const { x, y } = rotatePoint({ x: 50, y: 0 }, 360 * timeS);
    return { x: x + 100, y, widthPt: 5, angleDeg: 90 * timeS, speedDegPerS: 90 };
  };
  const builder = new StrokeBuilder(createSample(0), { streakSeed: null, zoom: 1 });

  for (let index = 1; index <= sampleRateHz * durationS; index += 1)
    builder.addSample(createSample(index / sampleRateHz));

  const hourlyPointCount = (builder.values.length / VALUES_PER_POINT) * (3600 / durationS);
  expect(hourlyPointCount * 12).toBeLessThan(DISC_LIMITS.renderedPointCount);
});
