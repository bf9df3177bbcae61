import { M4A_BYTES, setUpPlayback } from '../../../test/player/setUpPlayback';
import { MUSIC_FILE_LIMIT_BYTE_COUNT } from '../../model/music';
import { importMusic } from './importMusic';

test('the picker offers only audio files', async () => {
  const { dispatch, documentPicker } = setUpPlayback();

  await dispatch(importMusic());

  expect(documentPicker.requests).toEqual([['audio/*']]);
});

test('cancelling the picker changes nothing', async () => {
  const { dispatch, getState } = setUpPlayback();
  const { music } = getState();

  await dispatch(importMusic());

  expect(getState().music).toEqual(music);
});

test('a second press while the picker is open is ignored', async () => {
  const { dispatch, documentPicker } = setUpPlayback();

  await Promise.all([dispatch(importMusic()), dispatch(importMusic())]);

  expect(documentPicker.requests).toHaveLength(1);
});

test('only the copy in the documents directory remains', async () => {
  const { files, importTrack } = setUpPlayback();

  const { relativePath } = await importTrack();

  expect([...files.bytesByUri.keys()]).toEqual([files.resolveUri('documents', relativePath)]);
});

test('a file with a wrong extension is stored with the right one', async () => {
  const { importTrack } = setUpPlayback();

  expect((await importTrack('Really AAC.mp3')).relativePath).toMatch(/\.m4a$/);
});

test('an unreadable file leaves nothing behind', async () => {
  const { audio, files, getState, importTrack } = setUpPlayback();
  audio.isDecodable = false;

  await importTrack();

  expect(getState().music).toMatchObject({ importedTracks: [], error: { kind: 'unreadable' } });
  expect(files.bytesByUri.size).toBe(0);
});

test('a failed import keeps the chosen track', async () => {
  const { audio, getState, importTrack } = setUpPlayback({ trackId: 'orbit' });
  audio.isDecodable = false;

  await importTrack();

  expect(getState().settings.trackId).toBe('orbit');
});

test('a file at the size limit is refused without being read', async () => {
  const { dispatch, documentPicker, files, getState } = setUpPlayback();
  const readBytes = jest.spyOn(files, 'readBytes');
  documentPicker.queueFile(M4A_BYTES, { byteCount: MUSIC_FILE_LIMIT_BYTE_COUNT });

  await dispatch(importMusic());

  expect(getState().music.error?.kind).toBe('tooLarge');
  expect(readBytes).not.toHaveBeenCalled();
});

test('a file one byte under the limit is imported', async () => {
  const { dispatch, documentPicker, getState } = setUpPlayback();
  documentPicker.queueFile(new Uint8Array(MUSIC_FILE_LIMIT_BYTE_COUNT - 1));

  await dispatch(importMusic());

  expect(getState().music.importedTracks).toHaveLength(1);
});

test.each([null, 0])('a large file whose reported size is %p is refused', async (byteCount) => {
  const { dispatch, documentPicker, getState } = setUpPlayback();
  documentPicker.queueFile(new Uint8Array(MUSIC_FILE_LIMIT_BYTE_COUNT), { byteCount });

  await dispatch(importMusic());

  expect(getState().music.error?.kind).toBe('tooLarge');
});

test('a full disk is reported as such', async () => {
  const { files, getState, importTrack } = setUpPlayback();
  files.isDiskFull = true;

  await importTrack();

  expect(getState().music.error?.kind).toBe('outOfSpace');
});

test('an import works after the picker has failed', async () => {
  const { dispatch, documentPicker, importTrack } = setUpPlayback();
  documentPicker.queueResult(new Error('The provider crashed'));
  await dispatch(importMusic());

  expect((await importTrack('Waltz.m4a')).title).toBe('Waltz');
});
