import { buildDisc } from '../../test/builders/discs';
import { buildGeometry, buildStroke, buildStrokes } from '../../test/builders/strokes';
import { createDiscSaver, setUpDatabase } from '../../test/storage/setUpDatabase';
import { loadDisc } from './loadDisc';

/** Stores a disc of three strokes, then runs `sql` on the file. `?` is the middle stroke's id. */
async function loadDamagedDisc(sql: string) {
  const context = await setUpDatabase();
  const strokes = buildStrokes(3);
  const disc = buildDisc(strokes);
  await context.saveDisc(disc);
  context.database.query(sql, sql.includes('?') ? [strokes[1].id] : []);
  const loaded = await loadDisc(context.connection, disc.id);
  const saveRepairs = () => createDiscSaver(context.connection, loaded.stored)(loaded.disc);
  return { ...context, strokes, loaded, saveRepairs };
}

function convertToHex(values: number[]) {
  return Buffer.from(Int16Array.from(values).buffer).toString('hex');
}

function createPointsUpdate(values: number[], extraHex = '') {
  const blob = `x'${convertToHex(values)}${extraHex}'`;
  return `UPDATE geometries SET points = ${blob} WHERE id = (SELECT geometryId FROM strokes WHERE id = ?)`;
}

const STROKE_DAMAGE = [
  ['no points', createPointsUpdate([])],
  ['an odd number of bytes', createPointsUpdate([1, 2, -160], '07')],
  ['an incomplete triple', createPointsUpdate([1, 2, -160, 4])],
  ['a zero width', createPointsUpdate([1, 2, -160, 3, 4, 0])],
  ['no subpath start', createPointsUpdate([1, 2, 160])],
  ['a missing geometry', `UPDATE strokes SET geometryId = 'missing' WHERE id = ?`],
  ['an unknown color', 'UPDATE strokes SET colorIndex = 12 WHERE id = ?'],
  ['an unknown brush', `UPDATE strokes SET brush = 'chalk' WHERE id = ?`],
  ['a zero scale', 'UPDATE strokes SET scale = 0 WHERE id = ?'],
  ['an infinite offset', 'UPDATE strokes SET dx = 9e999 WHERE id = ?'],
];

test.each(STROKE_DAMAGE)('a stroke with %s is left out and the rest opens', async (_, sql) => {
  const { loaded, strokes } = await loadDamagedDisc(sql);

  expect(loaded.disc.layers[0].strokes).toEqual([strokes[0], strokes[2]]);
});

test('the next save moves an invalid row into quarantine with its raw content', async () => {
  const { database, saveRepairs } = await loadDamagedDisc(createPointsUpdate([1, 2, 0]));

  await saveRepairs();

  const [row] = database.query(`SELECT * FROM quarantinedRows WHERE tableName = 'geometries'`);
  expect(JSON.parse(String(row.content)).points).toEqual([1, 0, 2, 0, 0, 0]);
});

test('the points of an invalid stroke are quarantined with it', async () => {
  const { database, saveRepairs } = await loadDamagedDisc(
    'UPDATE strokes SET scale = 0 WHERE id = ?',
  );

  await saveRepairs();

  expect(database.query('SELECT tableName FROM quarantinedRows')).toEqual([
    { tableName: 'strokes' },
    { tableName: 'geometries' },
  ]);
});

describe.each([
  ['an invalid layer row', 'UPDATE layers SET radialCount = 99'],
  ['a missing layer row', 'DELETE FROM layers'],
  ['an invalid disc row', 'UPDATE discs SET turntableColorIndex = -1'],
  ['an unknown active layer', `UPDATE discs SET activeLayerId = 'missing'`],
])('with %s', (_, sql) => {
  test('every stroke opens on the active layer', async () => {
    const { loaded, strokes } = await loadDamagedDisc(sql);

    expect(loaded.disc.layers).toMatchObject([{ id: loaded.disc.activeLayerId, strokes }]);
  });

  test('the next save repairs the disc', async () => {
    const { connection, loaded, saveRepairs } = await loadDamagedDisc(sql);

    await saveRepairs();

    const reloaded = await loadDisc(connection, loaded.disc.id);
    expect(reloaded).toMatchObject({ disc: loaded.disc, stored: { repairs: [] } });
  });
});

test('loading a damaged disc writes nothing', async () => {
  const { countRows } = await loadDamagedDisc(createPointsUpdate([]));

  expect([countRows('geometries'), countRows('quarantinedRows')]).toEqual([3, 0]);
});

test('copies share one geometry in memory', async () => {
  const { connection, saveDisc } = await setUpDatabase();
  const geometry = buildGeometry();
  const disc = buildDisc([buildStroke({ geometry })], [buildStroke({ geometry })]);
  await saveDisc(disc);

  const [bottom, top] = (await loadDisc(connection, disc.id)).disc.layers;

  expect(top.strokes[0].geometry).toBe(bottom.strokes[0].geometry);
});

test.each([400, 801])('a disc of %i strokes loads whole across pages', async (strokeCount) => {
  const { connection, saveDisc } = await setUpDatabase();
  const disc = buildDisc(buildStrokes(strokeCount));
  await saveDisc(disc);

  expect((await loadDisc(connection, disc.id)).disc).toEqual(disc);
});
