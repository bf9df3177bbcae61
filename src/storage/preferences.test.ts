import { setUpDatabase } from '../../test/storage/setUpDatabase';
import { DEFAULT_SETTINGS } from '../model/settings';
import { loadPreferences, planPreferencesWrite } from './preferences';

function buildTrack(id: string) {
  return {
    id,
    title: `Été ${id}`,
    relativePath: `music/${id}`,
    durationMs: 1.5,
    followsGear: true,
  };
}

async function savePreferences(connection, changes) {
  const stored = await loadPreferences(connection);
  const { statements } = planPreferencesWrite(stored, { ...stored.preferences, ...changes });
  await connection.executeBatch(statements);
}

test('preferences load as they were saved', async () => {
  const { connection } = await setUpDatabase();
  const preferences = {
    settings: { ...DEFAULT_SETTINGS, theme: 'dark', gear: 3, spinDirection: -1, trackId: 'b' },
    currentDiscId: 'disc',
    importedTracks: [buildTrack('b'), buildTrack('a')],
  };

  await savePreferences(connection, preferences);

  expect((await loadPreferences(connection)).preferences).toEqual(preferences);
});

test('a removed track stays removed', async () => {
  const { connection } = await setUpDatabase();
  await savePreferences(connection, { importedTracks: [buildTrack('a'), buildTrack('b')] });

  await savePreferences(connection, { importedTracks: [buildTrack('b')] });

  expect((await loadPreferences(connection)).preferences.importedTracks).toEqual([buildTrack('b')]);
});

test.each([
  ['an unknown name', 'removedSetting', 'true'],
  ['a value out of range', 'brushSizePt', '99'],
  ['invalid JSON', 'theme', '"da'],
])('a setting with %s leaves the defaults', async (_, name, value) => {
  const { database, connection } = await setUpDatabase();
  database.query('INSERT INTO settings VALUES (?, ?)', [name, value]);

  expect((await loadPreferences(connection)).preferences.settings).toEqual(DEFAULT_SETTINGS);
});

test('an invalid track is quarantined and the others load', async () => {
  const { database, connection, countRows } = await setUpDatabase();
  await savePreferences(connection, { importedTracks: [buildTrack('a'), buildTrack('b')] });
  database.query(`UPDATE importedTracks SET durationMs = -1 WHERE id = 'a'`);

  await savePreferences(connection, {});

  expect([countRows('importedTracks'), countRows('quarantinedRows')]).toEqual([1, 1]);
});
