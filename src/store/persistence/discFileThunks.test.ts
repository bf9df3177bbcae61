import { buildDisc } from '../../../test/builders/discs';
import { buildStroke } from '../../../test/builders/strokes';
import { consumeImage } from '../../../test/driver/pixels';
import { launchStore } from '../../../test/storage/launchStore';
import { EXAMPLE_DISCS } from '../../model/examples/exampleDiscs';
import { IDENTITY } from '../../model/transform';
import { renderLayers } from '../../rendering/renderLayers';
import { serializeDiscFile } from '../../storage/discFile/serializeDiscFile';
import { importDisc, shareDisc } from './discFileThunks';
import { renameDisc } from './libraryThunks';
import { openDisc, openExample } from './switchThunks';

async function renderPixels({ layers }) {
  return consumeImage(await renderLayers(layers, 128)).bytes;
}

test.each(EXAMPLE_DISCS)('$title has identical pixels on another device', async (example) => {
  const sender = await launchStore();
  await sender.dispatch(openExample(example));
  await sender.dispatch(shareDisc(sender.getDisc().id));
  const receiver = await launchStore();
  receiver.services.documentPicker.queueFile(sender.services.sharing.sharedFiles[0].bytes, {
    name: 'renamed.txt',
  });

  await receiver.dispatch(importDisc(jest.fn()));

  const { id } = receiver.getSession().discSummaries.find(({ title }) => title === example.title)!;
  await receiver.dispatch(openDisc(id));
  const pixels = await renderPixels(receiver.getDisc());
  expect(pixels.equals(await renderPixels(sender.getDisc()))).toBe(true);
});

test('a title with slashes and emoji gives a safe file name', async () => {
  const app = await launchStore();
  await app.dispatch(renameDisc(app.getDisc().id, '../زهرة/🌸 one'));

  await app.dispatch(shareDisc(app.getDisc().id));

  const [{ uri }] = app.services.sharing.sharedFiles;
  expect(decodeURIComponent(uri)).toMatch(/\/cache\/disc-files\/زهرة one\.spinart$/);
});

test('unsaved strokes are shared while saving fails', async () => {
  const app = await launchStore();
  app.database.beforeBatch = () => Promise.reject(new Error('disk I/O error'));
  app.addStroke();

  await app.dispatch(shareDisc(app.getDisc().id));

  const file = JSON.parse(Buffer.from(app.services.sharing.sharedFiles[0].bytes).toString());
  expect(file.layers[0].strokes).toHaveLength(1);
});

test('a rejected file writes nothing', async () => {
  const app = await launchStore();
  app.services.documentPicker.queueFile(Buffer.from('{"format":"spin-art-disc","ver'));
  app.database.committedBatches.length = 0;
  const onRejected = jest.fn();

  await app.dispatch(importDisc(onRejected));

  expect(onRejected).toHaveBeenCalledWith(expect.stringContaining('incomplete'));
  expect(app.database.committedBatches).toEqual([]);
});

test('a file of 50 MB is refused without being read', async () => {
  const app = await launchStore();
  app.services.documentPicker.queueFile(new Uint8Array(), { byteCount: 50_000_000 });
  const readBytes = jest.spyOn(app.services.files, 'readBytes');
  const onRejected = jest.fn();

  await app.dispatch(importDisc(onRejected));

  expect(onRejected).toHaveBeenCalledWith(expect.stringContaining('under 50 MB'));
  expect(readBytes).not.toHaveBeenCalled();
});

test('a disc with extreme transforms imports and gets a thumbnail', async () => {
  const app = await launchStore();
  const strokes = [1e300, 1e30, 1e7, 1e-300].map((value) =>
    buildStroke({
      brush: 'glow',
      transform: { ...IDENTITY, scale: value, rotationDeg: value, dx: value },
    }),
  );
  app.services.documentPicker.queueFile(await serializeDiscFile(buildDisc(strokes)));

  await app.dispatch(importDisc(jest.fn()));
  await app.waitForAutosave();

  expect(app.database.query('SELECT discId FROM thumbnails')).toHaveLength(1);
});
