import { SAVE_DELAY_MS } from '../../src/storage/createAutosave';
import type { App } from '../driver/launchApp';
import { importFile, launchPlayer } from '../player/playerDriver';

function expectStoredFilePlaying({ services: { audio, files } }: App) {
  expect(audio.getPlayingTracks()).toEqual([
    { source: files.listUris('documents', 'music')[0], rate: 1 },
  ]);
}

test('a file with accents, brackets and URL syntax in its name plays and keeps its title', async () => {
  const app = await launchPlayer();

  await importFile(app, { name: 'Été #3 [demo] 100%.M4A' });
  await app.pressButton('Play');

  expect(app.getControl('Été #3 [demo] 100%')).toBeChecked();
  expectStoredFilePlaying(app);
});

test('a content URI with no name or extension plays with a fallback title', async () => {
  const app = await launchPlayer();

  await importFile(app, { uri: 'content://media/audio/42', name: null, byteCount: null });
  await app.pressButton('Play');

  expect(app.getControl('My music')).toBeChecked();
  expectStoredFilePlaying(app);
});

test('an imported track plays after the container path has changed', async () => {
  const app = await launchPlayer();
  await importFile(app, { name: 'Waltz.m4a' });
  await app.advanceTime(SAVE_DELAY_MS);

  app.services.files.moveContainer();
  const updatedApp = await app.relaunch();
  await updatedApp.pressButton('Play');

  expectStoredFilePlaying(updatedApp);
});
