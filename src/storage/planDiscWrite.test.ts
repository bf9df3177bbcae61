import * as fc from 'fast-check';

import { appendStroke, buildDisc, updateLayerAt } from '../../test/builders/discs';
import { buildGeometry, buildStroke, buildStrokes } from '../../test/builders/strokes';
import { createDiscSaver, setUpDatabase } from '../../test/storage/setUpDatabase';
import { discArbitrary, editArbitrary } from '../../test/storage/storedDiscArbitraries';
import { IDENTITY } from '../model/transform';
import { listDiscs } from './discLibrary';
import { loadDisc } from './loadDisc';

test('save then load is the identity after any sequence of edits and relaunches', async () => {
  const { connection } = await setUpDatabase();
  await connection.execute('PRAGMA synchronous = OFF');
  const steps = fc.array(fc.tuple(editArbitrary, fc.boolean()), { maxLength: 15, size: 'max' });

  await fc.assert(
    fc.asyncProperty(discArbitrary, steps, async (firstVersion, editSteps) => {
      await connection.execute('DELETE FROM discs');
      let saveDisc = createDiscSaver(connection);
      const versions = [firstVersion];
      await saveDisc(firstVersion);
      for (const [editDisc, shouldRelaunch] of editSteps) {
        const disc = editDisc(versions);
        await saveDisc(disc);

        const loaded = await loadDisc(connection, disc.id);
        expect(loaded.disc).toEqual(disc);
        expect(loaded.stored.repairs).toEqual([]);
        versions.push(shouldRelaunch ? loaded.disc : disc);
        if (shouldRelaunch) saveDisc = createDiscSaver(connection, loaded.stored);
      }
    }),
    { seed: 6, numRuns: 100 },
  );
});

test.each([0, 5000])('one new stroke on %i strokes writes three rows', async (strokeCount) => {
  const { saveDisc } = await setUpDatabase();
  const disc = buildDisc(buildStrokes(strokeCount));
  await saveDisc(disc);

  expect(await saveDisc(appendStroke(disc))).toHaveLength(3);
});

test('a stroke restored in the middle of a layer rewrites no other stroke', async () => {
  const { saveDisc } = await setUpDatabase();
  const strokes = buildStrokes(50);
  const disc = buildDisc(strokes);
  await saveDisc(updateLayerAt(disc, 0, { strokes: strokes.filter((_, index) => index !== 20) }));

  expect(await saveDisc(disc)).toHaveLength(3);
});

test('draw order survives more insertions at one index than a double has bits', async () => {
  const { connection, saveDisc } = await setUpDatabase();
  let disc = buildDisc(buildStrokes(2));

  for (let count = 0; count < 70; count += 1) {
    const [first, ...rest] = disc.layers[0].strokes;
    disc = updateLayerAt(disc, 0, { strokes: [first, buildStroke(), ...rest] });
    await saveDisc(disc);
  }

  expect((await loadDisc(connection, disc.id)).disc).toEqual(disc);
});

test('an unchanged disc writes nothing', async () => {
  const { saveDisc } = await setUpDatabase();
  const disc = buildDisc(buildStrokes(2));
  await saveDisc(disc);

  expect(await saveDisc({ ...disc })).toEqual([]);
});

test('a changed angle writes only the angle', async () => {
  const { saveDisc } = await setUpDatabase();
  const disc = buildDisc(buildStrokes(2));
  await saveDisc(disc);

  expect(await saveDisc({ ...disc, rotationDeg: 42 })).toEqual([
    { sql: 'UPDATE discs SET rotationDeg = ? WHERE id = ?', parameters: [42, disc.id] },
  ]);
});

test('switching Auto does not change the modification time', async () => {
  const { connection, saveDisc } = await setUpDatabase();
  const disc = buildDisc(buildStrokes(1));
  await saveDisc(disc);
  const summaries = await listDiscs(connection);

  await saveDisc({ ...disc, isAutoOn: true });

  expect(await listDiscs(connection)).toEqual(summaries);
});

test('24 copies of a stroke store its geometry once', async () => {
  const { saveDisc, countRows } = await setUpDatabase();
  const geometry = buildGeometry(500);

  await saveDisc(buildDisc(Array.from({ length: 24 }, () => buildStroke({ geometry }))));

  expect(countRows('geometries')).toBe(1);
});

test('a geometry is removed with its last stroke', async () => {
  const { saveDisc, countRows } = await setUpDatabase();
  const geometry = buildGeometry();
  const disc = buildDisc([buildStroke({ geometry })], [buildStroke({ geometry })]);
  await saveDisc(disc);

  await saveDisc(updateLayerAt(disc, 0, { strokes: [] }));
  expect(countRows('geometries')).toBe(1);
  await saveDisc(updateLayerAt(updateLayerAt(disc, 0, { strokes: [] }), 1, { strokes: [] }));
  expect(countRows('geometries')).toBe(0);
});

test('a geometry that grows under the same id is rewritten', async () => {
  const { connection, saveDisc } = await setUpDatabase();
  const stroke = buildStroke();
  const disc = buildDisc([stroke]);
  await saveDisc(disc);
  const geometry = { ...buildGeometry(9), id: stroke.geometry.id };
  const grownDisc = updateLayerAt(disc, 0, { strokes: [{ ...stroke, geometry }] });

  await saveDisc(grownDisc);

  expect((await loadDisc(connection, disc.id)).disc).toEqual(grownDisc);
});

test('a stroke with a NaN transform is quarantined and does not block the others', async () => {
  const { connection, saveDisc, countRows } = await setUpDatabase();
  const validStroke = buildStroke();
  const disc = buildDisc([buildStroke({ transform: { ...IDENTITY, dx: NaN } }), validStroke]);

  await saveDisc(disc);

  expect(countRows('quarantinedRows')).toBe(1);
  expect((await loadDisc(connection, disc.id)).disc.layers[0].strokes).toEqual([validStroke]);
});

test('a failure of each statement in turn keeps the old version, and a retry saves the new one', async () => {
  const { database, connection, saveDisc } = await setUpDatabase();
  const oldDisc = buildDisc(buildStrokes(2), buildStrokes(2));
  await saveDisc(oldDisc);
  const newDisc = { ...buildDisc(buildStrokes(2)), id: oldDisc.id };
  const statementCount = 1 + (2 + 1) + (4 + 2) + (4 + 2);

  for (let failingIndex = 0; failingIndex < statementCount; failingIndex += 1) {
    let index = 0;
    database.beforeStatement = () => {
      if (index++ === failingIndex) throw new Error('disk I/O error');
    };
    await expect(saveDisc(newDisc)).rejects.toThrow('disk I/O error');
    expect((await loadDisc(connection, oldDisc.id)).disc).toEqual(oldDisc);
  }

  database.beforeStatement = null;
  expect(await saveDisc(newDisc)).toHaveLength(statementCount);
  expect((await loadDisc(connection, oldDisc.id)).disc).toEqual(newDisc);
});
