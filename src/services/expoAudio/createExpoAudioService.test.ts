import { type AudioStatus, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createExpoAudioService } from './createExpoAudioService';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.useFakeTimers();

const URI = 'file:///music/track.mp3';

/** Makes the next native player emit `loadStatus`, or nothing if that is null. */
function mockNativePlayer(loadStatus: Partial<AudioStatus> | null = { isLoaded: true }) {
  const listeners = new Set<(status: Partial<AudioStatus>) => void>();
  const player = {
    duration: 2.5,
    loop: false,
    paused: false,
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
    setPlaybackRate: jest.fn(),
    addListener(_: string, listener: (status: Partial<AudioStatus>) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitStatus: (status: Partial<AudioStatus>) => listeners.forEach((listener) => listener(status)),
  };
  jest.mocked(createAudioPlayer).mockImplementationOnce(() => {
    if (loadStatus) void Promise.resolve(loadStatus).then(player.emitStatus);
    return player as never;
  });
  return player;
}

async function startMusic() {
  const nativePlayer = mockNativePlayer();
  const onStop = jest.fn();
  const musicPlayer = await createExpoAudioService().loadPlayer(URI);
  musicPlayer.play(2, onStop);
  return { nativePlayer, musicPlayer, onStop };
}

describe('getDurationMs', () => {
  test('converts seconds to milliseconds', async () => {
    mockNativePlayer();

    expect(await createExpoAudioService().getDurationMs(URI)).toBe(2500);
  });

  test('releases the player of a corrupt file and rejects', async () => {
    const nativePlayer = mockNativePlayer({ error: 'Source error' });

    await expect(createExpoAudioService().getDurationMs(URI)).rejects.toThrow('Source error');
    expect(nativePlayer.release).toHaveBeenCalledTimes(1);
  });

  test('rejects a file without samples', async () => {
    mockNativePlayer().duration = 0;

    await expect(createExpoAudioService().getDurationMs(URI)).rejects.toThrow('no samples');
  });

  test('rejects if no status arrives', async () => {
    mockNativePlayer(null);

    const duration = createExpoAudioService().getDurationMs(URI);
    jest.runAllTimers();

    await expect(duration).rejects.toThrow('timeout');
  });
});

describe('a music player', () => {
  test('loops', async () => {
    expect((await startMusic()).nativePlayer.loop).toBe(true);
  });

  test('keeps the pitch at a changed rate', async () => {
    expect((await startMusic()).nativePlayer.setPlaybackRate).toHaveBeenCalledWith(2, 'high');
  });

  test('plays with the silent switch on', async () => {
    await startMusic();

    expect(jest.mocked(setAudioModeAsync).mock.lastCall?.[0].playsInSilentMode).toBe(true);
  });

  test('reports a pause by the system as an interruption', async () => {
    const { nativePlayer, onStop } = await startMusic();
    nativePlayer.emitStatus({ playing: true });

    nativePlayer.paused = true;
    nativePlayer.emitStatus({ playing: false });

    expect(onStop).toHaveBeenCalledWith('interrupted');
  });

  test('reports nothing where the loop restarts', async () => {
    const { nativePlayer, onStop } = await startMusic();
    nativePlayer.emitStatus({ playing: true });

    nativePlayer.emitStatus({ playing: false });
    jest.runAllTimers();

    expect(onStop).not.toHaveBeenCalled();
  });

  test('reports an interruption if the system never starts it', async () => {
    const { onStop } = await startMusic();

    jest.runAllTimers();

    expect(onStop).toHaveBeenCalledWith('interrupted');
  });

  test('reports a decoding error in the middle of the track', async () => {
    const { nativePlayer, onStop } = await startMusic();

    nativePlayer.emitStatus({ error: 'Decoder failed' });

    expect(onStop).toHaveBeenCalledWith('failed');
  });

  test('reports nothing after its release', async () => {
    const { nativePlayer, musicPlayer, onStop } = await startMusic();

    musicPlayer.release();
    nativePlayer.emitStatus({ error: 'Released' });
    jest.runAllTimers();

    expect(onStop).not.toHaveBeenCalled();
  });
});
