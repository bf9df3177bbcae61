import { readPoints } from '../../test/driver/strokePoints';
import { MAX_PART_POINT_COUNT, StrokeSplitter } from './StrokeSplitter';

const createSplitter = () => new StrokeSplitter({ brush: 'ink', colorIndex: 0 });

function createLineValues(pointCount: number) {
  return Array.from({ length: pointCount }, (_, index) => [
    index,
    0,
    index === 0 ? -64 : 64,
  ]).flat();
}

test('a gesture of ordinary length is one stroke without a group', () => {
  const strokes = createSplitter().createStrokes(createLineValues(MAX_PART_POINT_COUNT));

  expect(strokes).toEqual([expect.objectContaining({ groupId: null })]);
});

test('a growing stroke keeps its id', () => {
  const splitter = createSplitter();
  const [earlierStroke] = splitter.createStrokes(createLineValues(5));

  const [laterStroke] = splitter.createStrokes(createLineValues(50));

  expect(laterStroke!.id).toBe(earlierStroke!.id);
});

test('the parts of a long gesture join without a gap and hold every point', () => {
  const values = createLineValues(MAX_PART_POINT_COUNT + 10);

  const [first, second] = createSplitter()
    .createStrokes(values)
    .map(({ geometry }) => readPoints(geometry.points));

  expect(second![0]).toEqual(first!.at(-1));
  expect([...first!, ...second!.slice(1)]).toEqual(readPoints(values));
});

test('the parts of a long gesture form one group', () => {
  const [first, second] = createSplitter().createStrokes(
    createLineValues(MAX_PART_POINT_COUNT + 1),
  );

  expect(first!.groupId).toEqual(expect.any(String));
  expect(second!.groupId).toBe(first!.groupId);
});

test('a full part stays the same record, so autosave writes it once', () => {
  const splitter = createSplitter();
  const [earlierPart] = splitter.createStrokes(createLineValues(MAX_PART_POINT_COUNT + 10));

  const [laterPart] = splitter.createStrokes(createLineValues(MAX_PART_POINT_COUNT + 90));

  expect(laterPart).toBe(earlierPart);
});
