import { setUpPlayback } from '../../../test/player/setUpPlayback';
import { removeTrack, resolveCurrentTrack } from './musicThunks';

test('the chosen track resolves with its title, source, duration and rate', async () => {
  const { audio, dispatch, files, importTrack } = setUpPlayback({ gear: 1 });
  audio.durationMs = 93_000;
  await importTrack('Waltz.m4a');

  expect(await dispatch(resolveCurrentTrack())).toMatchObject({
    title: 'Waltz',
    source: files.listUris('documents')[0],
    durationMs: 93_000,
    rate: 0.5,
  });
});

test('an unknown track id resolves to Off', async () => {
  const { dispatch } = setUpPlayback({ trackId: 'unknown' });

  expect(await dispatch(resolveCurrentTrack())).toBeNull();
});

test('a missing file falls back to Off and the disc still turns', async () => {
  const { files, getAngleDeg, getState, importTrack, playFor } = setUpPlayback();
  await importTrack();
  files.bytesByUri.clear();

  await playFor(500);

  expect([getState().settings.trackId, getAngleDeg()]).toEqual([null, 90]);
});

test('removing a track deletes its file', async () => {
  const { dispatch, files, importTrack } = setUpPlayback();

  await dispatch(removeTrack(await importTrack()));

  expect(files.listUris('documents')).toEqual([]);
});

test('removing the playing track stops its sound', async () => {
  const { audio, dispatch, importTrack, playFor } = setUpPlayback();
  const track = await importTrack();
  await playFor(500);

  await dispatch(removeTrack(track));

  expect(audio.getPlayerCount()).toBe(0);
});
