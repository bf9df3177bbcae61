import * as fc from 'fast-check';

import { createId } from '../../src/model/createId';
import { createDisc, createLayer } from '../../src/model/disc';
import { BRUSH_KINDS, type Disc, type Stroke } from '../../src/model/records';
import { updateLayerAt } from '../builders/discs';
import { buildStroke } from '../builders/strokes';

// Adding 0 converts -0, which the model never produces.
const finiteNumber = fc.double({ noNaN: true, noDefaultInfinity: true }).map((value) => value + 0);
const coordinate = fc.integer({ min: -32768, max: 32767 });
const width = coordinate.filter((value) => value !== 0);

const geometry = fc
  .tuple(
    fc.tuple(coordinate, coordinate, fc.integer({ min: -32768, max: -1 })),
    fc.array(fc.tuple(coordinate, coordinate, width), { maxLength: 4 }),
  )
  .map(([first, rest]) => ({ id: createId(), points: Int16Array.from([first, ...rest].flat()) }));

const transform = fc.record({
  isReflected: fc.boolean(),
  scale: fc.double({ min: Number.MIN_VALUE, noNaN: true, noDefaultInfinity: true }),
  rotationDeg: finiteNumber,
  dx: finiteNumber,
  dy: finiteNumber,
});

const stroke = fc
  .record({
    geometry,
    transform,
    brush: fc.constantFrom(...BRUSH_KINDS),
    colorIndex: fc.nat(11),
    groupId: fc.option(fc.constantFrom('first-group', 'second-group')),
  })
  .map(buildStroke);

const layerFields = fc.record({
  isVisible: fc.boolean(),
  hMirror: fc.boolean(),
  vMirror: fc.boolean(),
  central: fc.boolean(),
  radialCount: fc.integer({ min: 1, max: 24 }),
  offsetDeg: finiteNumber,
});

const layer = fc
  .tuple(layerFields, fc.array(stroke, { maxLength: 6 }))
  .map(([fields, strokes]) => ({ ...createLayer(), ...fields, strokes }));

export const discArbitrary: fc.Arbitrary<Disc> = fc
  .record({
    title: fc.constantFrom('Disc 1', `'; DROP TABLE discs; --`, 'a/b\\c "d"', 'زهرة 🌸'),
    turntableColorIndex: fc.nat(11),
    rotationDeg: finiteNumber,
    isAutoOn: fc.boolean(),
    strobeStepCount: fc.option(fc.integer({ min: 2, max: 24 })),
    layers: fc.array(layer, { minLength: 1, maxLength: 4 }),
  })
  .map((fields) => ({ ...createDisc(''), ...fields, activeLayerId: fields.layers.at(-1)!.id }));

/** Receives every earlier version of the disc, oldest first, and returns the next one. */
type Edit = (versions: readonly Disc[]) => Disc;

function spliceStrokes(
  disc: Disc,
  [layerSeed, strokeSeed]: readonly [number, number],
  replaceStroke: (target: Stroke | undefined) => (Stroke | undefined)[],
): Disc {
  const layerIndex = layerSeed % disc.layers.length;
  const strokes = [...disc.layers[layerIndex]!.strokes];
  const index = strokeSeed % (strokes.length + 1);
  strokes.splice(index, 1, ...replaceStroke(strokes[index]).filter((item) => item !== undefined));
  return updateLayerAt(disc, layerIndex, { strokes });
}

const location = fc.tuple(fc.nat(20), fc.nat(20));

function createStrokeEdit<Value>(
  valueArbitrary: fc.Arbitrary<Value>,
  replaceStroke: (target: Stroke | undefined, value: Value) => (Stroke | undefined)[],
): fc.Arbitrary<Edit> {
  return fc.tuple(location, valueArbitrary).map(
    ([seeds, value]) =>
      (versions) =>
        spliceStrokes(versions.at(-1)!, seeds, (target) => replaceStroke(target, value)),
  );
}

function createDiscEdit<Value>(
  valueArbitrary: fc.Arbitrary<Value>,
  editDisc: (disc: Disc, value: Value) => Disc,
): fc.Arbitrary<Edit> {
  return valueArbitrary.map((value) => (versions) => editDisc(versions.at(-1)!, value));
}

function moveStroke(disc: Disc, [source, destination]: [number, number][]): Disc {
  let movedStroke: Stroke | undefined;
  const remainder = spliceStrokes(disc, source!, (target) => {
    movedStroke = target;
    return [];
  });
  return spliceStrokes(remainder, destination!, (target) => [movedStroke, target]);
}

export const editArbitrary: fc.Arbitrary<Edit> = fc.oneof(
  createStrokeEdit(stroke, (target, inserted) => [inserted, target]),
  createStrokeEdit(fc.constant(null), () => []),
  createStrokeEdit(transform, (target, value) => [target && { ...target, transform: value }]),
  createStrokeEdit(geometry, (target, value) => [target && { ...target, geometry: value }]),
  createStrokeEdit(fc.constant(null), (target) => [
    target,
    target && { ...target, id: createId() },
  ]),
  createDiscEdit(fc.tuple(location, location), moveStroke),
  createDiscEdit(layerFields, (disc, fields) => updateLayerAt(disc, 0, fields)),
  createDiscEdit(layer, (disc, added) => ({ ...disc, layers: [added, ...disc.layers] })),
  createDiscEdit(fc.constant(null), (disc) => ({ ...disc, layers: [...disc.layers].reverse() })),
  createDiscEdit(fc.constant(null), (disc) => ({
    ...disc,
    layers: disc.layers.filter(({ id }, index) => index > 0 || id === disc.activeLayerId),
  })),
  // Undo.
  fc.nat(20).map((seed) => (versions: readonly Disc[]) => versions[seed % versions.length]!),
);
