import * as fc from 'fast-check';

import {
  angleArbitrary,
  createPointArbitrary,
  SEED,
  strokeArbitrary,
} from '../../test/builders/arbitraries';
import { buildDrawing, buildLayer } from '../../test/builders/discs';
import { buildDot, buildLine } from '../../test/builders/strokes';
import { listPoints, listSegments, matchPoint } from '../../test/driver/strokePoints';
import { getDistanceToPaint, getStrokeBounds } from './geometry';
import {
  applyObjectEdit,
  deleteSelection,
  EMPTY_OBJECT_EDIT,
  findCopyOffset,
  type ObjectEdit,
  type Selection,
} from './objectEdits';
import type { Stroke } from './records';
import { applyTransform, getDistance, IDENTITY, ORIGIN, rotatePoint } from './transform';

const line = buildLine({ x: 60, y: 0 }, { x: 100, y: 0 });
const dot = buildDot({ x: 100, y: 0 });
const group = [
  buildDot({ x: 10, y: 0 }, { groupId: 'group' }),
  buildDot({ x: 30, y: 0 }, { groupId: 'group' }),
];

/** Selects the first stroke. */
function buildSelection(strokes: readonly Stroke[], overrides?: Partial<Selection>): Selection {
  return { strokeId: strokes[0]!.id, includesGroup: true, viewTransform: IDENTITY, ...overrides };
}

function editStrokes(
  strokes: readonly Stroke[],
  changes: Partial<ObjectEdit>,
  overrides?: Partial<Selection>,
) {
  const edit = { ...EMPTY_OBJECT_EDIT, ...changes };
  return applyObjectEdit(
    buildDrawing(buildLayer(strokes)),
    buildSelection(strokes, overrides),
    edit,
  ).drawing.layers[0]!.strokes;
}

function copyFirstStroke(strokes: readonly Stroke[]) {
  const copyOffset = findCopyOffset(buildLayer(strokes), buildSelection(strokes));
  return editStrokes(strokes, { duplication: 'copy', copyOffset });
}

test('an empty edit returns the same drawing', () => {
  const drawing = buildDrawing(buildLayer([line]));

  expect(applyObjectEdit(drawing, buildSelection([line]), EMPTY_OBJECT_EDIT).drawing).toBe(drawing);
});

test('Rotate pivots on the center of the object', () => {
  const [stroke] = editStrokes([line], { rotationDeg: 90 });

  expect(listPoints(stroke!)).toEqual([
    matchPoint({ x: 80, y: -20 }),
    matchPoint({ x: 80, y: 20 }),
  ]);
});

test('Resize pivots on the center of the object', () => {
  const [stroke] = editStrokes([line], { scaleFactor: 2 });

  expect(listPoints(stroke!)).toEqual([matchPoint({ x: 40, y: 0 }), matchPoint({ x: 120, y: 0 })]);
});

test.each([
  [3, 5],
  [0.2, 0.1],
])('resizing twice by %d stops at a scale of %d', (scaleFactor, expectedScale) => {
  const [stroke] = editStrokes(editStrokes([line], { scaleFactor }), { scaleFactor });

  expect(stroke!.transform.scale).toBeCloseTo(expectedScale);
});

test('Move and Rotate follow the screen on any copy at any disc angle', () => {
  const property = fc.property(
    angleArbitrary,
    fc.boolean(),
    createPointArbitrary(50),
    angleArbitrary,
    (discAngleDeg, isReflected, offset, rotationDeg) => {
      const viewTransform = { ...IDENTITY, isReflected, rotationDeg: discAngleDeg };
      const center = applyTransform(viewTransform, { x: 80, y: 0 });
      const arm = rotatePoint(applyTransform(viewTransform, { x: 20, y: 0 }), rotationDeg);

      const [stroke] = editStrokes([line], { offset, rotationDeg }, { viewTransform });

      expect(applyTransform(viewTransform, listPoints(stroke!)[1]!)).toEqual(
        matchPoint({ x: center.x + offset.x + arm.x, y: center.y + offset.y + arm.y }),
      );
    },
  );
  fc.assert(property, { seed: SEED });
});

describe('a group', () => {
  test('is edited as a whole', () => {
    expect(
      editStrokes([...group, dot], { colorIndex: 7 }).map(({ colorIndex }) => colorIndex),
    ).toEqual([7, 7, 2]);
  });

  test('lets one member be edited alone', () => {
    const strokes = editStrokes(group, { colorIndex: 7 }, { includesGroup: false });

    expect(strokes.map(({ colorIndex }) => colorIndex)).toEqual([7, 2]);
  });

  test('is deleted as a whole', () => {
    const drawing = buildDrawing(buildLayer([...group, dot]));

    expect(deleteSelection(drawing, buildSelection(group)).layers[0]!.strokes).toEqual([dot]);
  });

  test('is copied into a new group', () => {
    const [, , first, second] = copyFirstStroke(group);

    expect(first!.groupId).toBe(second!.groupId);
    expect(['group', null]).not.toContain(first!.groupId);
  });
});

describe('Copy', () => {
  test.each([0, 45, 90, 135, 225])('lands clear of a radial line at %d°', (angleDeg) => {
    const source = buildLine(
      rotatePoint({ x: 40, y: 0 }, angleDeg),
      rotatePoint({ x: 160, y: 0 }, angleDeg),
    );
    const { start, end } = listSegments(source)[1]!;

    const [original, copy] = copyFirstStroke([source]);

    expect(original).toBe(source);
    expect(getDistanceToPaint(getStrokeBounds(copy!), start, end)).toBeGreaterThan(10);
  });

  test('lands beside an earlier copy of the same source', () => {
    const [, first, second] = copyFirstStroke(copyFirstStroke([dot]));

    expect(getDistance(getStrokeBounds(first!), getStrokeBounds(second!))).toBeGreaterThan(10);
  });
});

describe('Planets', () => {
  test('gives n evenly spaced objects in one group that share one geometry', () => {
    const property = fc.property(fc.integer({ min: 2, max: 24 }), (radialCount) => {
      const strokes = editStrokes([line], { duplication: 'radial', radialCount });

      expect(strokes.map(getStrokeBounds)).toEqual(
        Array.from({ length: radialCount }, (_, index) =>
          matchPoint(rotatePoint({ x: 80, y: 0 }, (-360 * index) / radialCount)),
        ),
      );
      expect(strokes.every(({ geometry }) => geometry === line.geometry)).toBe(true);
      expect(new Set(strokes.map(({ groupId }) => groupId))).toEqual(new Set([expect.any(String)]));
    });
    fc.assert(property, { seed: SEED, numRuns: 30 });
  });

  test('adds nothing when repeated with the same count', () => {
    const property = fc.property(
      strokeArbitrary,
      fc.integer({ min: 2, max: 8 }),
      (stroke, radialCount) => {
        const planets = editStrokes([stroke], { duplication: 'radial', radialCount });

        expect(editStrokes(planets, { duplication: 'radial', radialCount })).toHaveLength(
          planets.length,
        );
      },
    );
    fc.assert(property, { seed: SEED, numRuns: 200 });
  });

  test.each([7, 11, 13, 19])(
    'with %d recognizes its copies despite rounding errors',
    (radialCount) => {
      const changes = { duplication: 'radial', radialCount } as const;
      const planets = editStrokes([buildDot({ x: 50.0625, y: 20.1875 })], changes);

      expect(editStrokes(planets, changes)).toHaveLength(radialCount);
    },
  );

  test('adds nothing for a dot at the center', () => {
    expect(editStrokes([buildDot(ORIGIN)], { duplication: 'radial' })).toHaveLength(1);
  });

  test('Bounce follows a parabola along the radius', () => {
    const strokes = editStrokes([dot], { duplication: 'radial', radialCount: 4, motion: 'bounce' });

    expect(strokes.map((stroke) => getDistance(ORIGIN, getStrokeBounds(stroke)))).toEqual(
      [100, 158.5, 178, 158.5].map((radiusPt) => expect.closeTo(radiusPt)),
    );
  });

  test('Pulse grows and then shrinks', () => {
    const strokes = editStrokes([dot], { duplication: 'radial', radialCount: 4, motion: 'pulse' });

    expect(strokes.map(({ transform }) => transform.scale)).toEqual(
      [1, 1.8, 1, 1 / 1.8].map((scale) => expect.closeTo(scale)),
    );
  });

  test('Spin turns each copy once per cycle relative to its radius', () => {
    const strokes = editStrokes([line], { duplication: 'radial', radialCount: 4, motion: 'spin' });

    expect(listPoints(strokes[1]!)).toEqual([
      matchPoint({ x: -20, y: -80 }),
      matchPoint({ x: 20, y: -80 }),
    ]);
  });

  test('Rainbow steps around the color wheel', () => {
    const strokes = editStrokes([dot], {
      duplication: 'radial',
      radialCount: 5,
      motion: 'rainbow',
    });

    expect(strokes.map(({ colorIndex }) => colorIndex)).toEqual([2, 4, 6, 8, 0]);
  });
});

test('Central adds a copy turned by 180°', () => {
  const [, copy] = editStrokes([line], { duplication: 'central' });

  expect(listPoints(copy!)).toEqual([matchPoint({ x: -60, y: 0 }), matchPoint({ x: -100, y: 0 })]);
});

describe('Near By', () => {
  test('adds mirrored pairs, spaced by the width of the object', () => {
    const [, right, left] = editStrokes([line], { duplication: 'row', rowSideCount: 1 });

    expect(listPoints(right!).map(({ x }) => Math.round(x))).toEqual([106, 146]);
    expect(listPoints(left!).map(({ x }) => Math.round(x))).toEqual([54, 14]);
  });

  test('keeps dots 12 pt apart', () => {
    const strokes = editStrokes([dot], { duplication: 'row', rowSideCount: 2 });

    expect(strokes.map((stroke) => Math.round(getStrokeBounds(stroke).x))).toEqual([
      100, 112, 88, 124, 76,
    ]);
  });

  test('follows the screen angle on any copy at any disc angle', () => {
    const property = fc.property(
      angleArbitrary,
      fc.boolean(),
      fc.nat(359),
      (rotationDeg, isReflected, rowAngleDeg) => {
        const viewTransform = { ...IDENTITY, isReflected, rotationDeg };

        const [source, copy] = editStrokes(
          [dot],
          { duplication: 'row', rowAngleDeg },
          { viewTransform },
        ).map((stroke) => applyTransform(viewTransform, getStrokeBounds(stroke)));

        expect({ x: copy!.x - source!.x, y: copy!.y - source!.y }).toEqual(
          matchPoint(rotatePoint({ x: 12, y: 0 }, rowAngleDeg)),
        );
      },
    );
    fc.assert(property, { seed: SEED });
  });
});
