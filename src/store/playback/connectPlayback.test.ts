import { buildDisc, updateLayerAt } from '../../../test/builders/discs';
import { buildStrokes } from '../../../test/builders/strokes';
import { setUpPlayback } from '../../../test/player/setUpPlayback';
import { discOpened } from '../documentSlice';
import { appStateChanged } from '../lifecycleSlice';
import { followsGearToggled } from '../music/musicSlice';
import { chooseTrack } from '../music/musicThunks';
import { settingsChanged } from '../settingsSlice';
import { selectStrobeStepCount } from './playbackSelectors';
import { setStrobeStepCount, startPlayback, stopPlayback } from './playbackThunks';

type Playback = ReturnType<typeof setUpPlayback>;

describe('starting', () => {
  test('the disc waits for the music to load', () => {
    const playback = setUpPlayback({ trackId: 'lantern' });

    playback.dispatch(startPlayback());
    jest.advanceTimersByTime(300);

    expect(playback.getAngleDeg()).toBe(0);
  });

  test('a disc with only hidden paint does not play', async () => {
    const playback = setUpPlayback();
    playback.dispatch(
      discOpened(updateLayerAt(buildDisc(buildStrokes(1)), 0, { isVisible: false })),
    );

    await playback.playFor(500);

    expect(playback.getState().playback.status).toBe('stopped');
  });

  test('Play continues from the angle where the disc stopped', async () => {
    const playback = setUpPlayback();
    await playback.playFor(500);
    playback.dispatch(stopPlayback());

    await playback.playFor(500);

    expect(playback.getAngleDeg()).toBe(180);
  });

  test('Stop during the load leaves no player', async () => {
    const playback = setUpPlayback({ trackId: 'lantern' });

    playback.dispatch(startPlayback());
    playback.dispatch(stopPlayback());
    await jest.advanceTimersByTimeAsync(0);

    expect(playback.audio.getPlayerCount()).toBe(0);
  });

  test('a track that fails to load falls back to Off and the disc still turns', async () => {
    const playback = setUpPlayback({ trackId: 'orbit' });
    playback.audio.isDecodable = false;

    await playback.playFor(500);

    expect(playback.getState().settings.trackId).toBeNull();
    expect(playback.getAngleDeg()).toBe(90);
  });
});

describe('while playing', () => {
  test('a gear change does not move the disc', async () => {
    const playback = setUpPlayback();
    await playback.playFor(500);

    playback.dispatch(settingsChanged({ gear: 3 }));

    expect(playback.getAngleDeg()).toBe(90);
  });

  test('a gear change sets the speed and the music rate', async () => {
    const playback = setUpPlayback({ trackId: 'lantern' });
    await playback.playFor(0);

    playback.dispatch(settingsChanged({ gear: 1 }));
    jest.advanceTimersByTime(1000);

    expect([playback.getAngleDeg(), playback.getRates()]).toEqual([90, [0.5]]);
  });

  test('a gear change during the load applies to the music', async () => {
    const playback = setUpPlayback({ trackId: 'lantern' });

    playback.dispatch(startPlayback());
    playback.dispatch(settingsChanged({ gear: 3 }));
    await jest.advanceTimersByTimeAsync(0);

    expect(playback.getRates()).toEqual([2]);
  });

  test('an imported track follows the gear by default', async () => {
    const playback = setUpPlayback({ gear: 3 });
    await playback.importTrack();

    await playback.playFor(0);

    expect(playback.getRates()).toEqual([2]);
  });

  test('switching Follow gear off restores the recorded tempo', async () => {
    const playback = setUpPlayback({ gear: 3 });
    const track = await playback.importTrack();
    await playback.playFor(0);

    playback.dispatch(followsGearToggled(track.id));

    expect(playback.getRates()).toEqual([1]);
  });

  test('rapid track changes leave one player', async () => {
    const playback = setUpPlayback({ trackId: 'lantern' });
    await playback.playFor(0);

    for (const trackId of ['orbit', 'firefly', 'orbit'])
      void playback.dispatch(chooseTrack(trackId));
    await jest.advanceTimersByTimeAsync(0);

    expect(playback.audio.getPlayerCount()).toBe(1);
  });

  test('a decoding error is reported with the title of the track', async () => {
    const playback = setUpPlayback({ trackId: 'orbit' });
    await playback.playFor(500);

    playback.audio.emitStop('failed');

    expect(playback.getState().music.error).toEqual({ kind: 'unreadable', name: 'Orbit' });
  });

  test('the state does not change as time passes', async () => {
    const playback = setUpPlayback({ trackId: 'lantern' });
    await playback.playFor(0);
    const startState = playback.getState();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(playback.getState()).toBe(startState);
  });

  test('the drawing and the angle of the Studio do not change', async () => {
    const playback = setUpPlayback();
    const { document } = playback.getState();

    await playback.playFor(700);
    playback.dispatch(stopPlayback());

    expect(playback.getState().document).toBe(document);
    expect(playback.studio.turntable.getAngleDeg()).toBe(0);
  });
});

describe('stopping', () => {
  test.each<[string, (playback: Playback) => unknown]>([
    ['backgrounding', ({ dispatch }) => dispatch(appStateChanged('background'))],
    ['an audio interruption', ({ audio }) => audio.emitStop('interrupted')],
  ])('%s halts disc and music together', async (_, causeStop) => {
    const playback = setUpPlayback({ trackId: 'lantern' });
    await playback.playFor(500);

    causeStop(playback);
    await jest.advanceTimersByTimeAsync(1000);

    expect([playback.getAngleDeg(), playback.audio.getPlayerCount()]).toEqual([90, 0]);
  });

  test('a single cycle ends the music with the revolution', async () => {
    const playback = setUpPlayback({ trackId: 'lantern', isLoopOn: false });
    await playback.playFor(1999);
    const playerCountBeforeEnd = playback.audio.getPlayerCount();

    jest.advanceTimersByTime(1);

    expect([playerCountBeforeEnd, playback.audio.getPlayerCount()]).toEqual([1, 0]);
  });

  test('switching Loop on cancels the end of a single cycle', async () => {
    const playback = setUpPlayback({ isLoopOn: false });
    await playback.playFor(500);

    playback.dispatch(settingsChanged({ isLoopOn: true }));
    jest.advanceTimersByTime(2000);

    expect(playback.getAngleDeg()).toBe(450);
  });

  test('disconnecting releases the player', async () => {
    const playback = setUpPlayback({ trackId: 'lantern' });
    await playback.playFor(0);

    playback.disconnect();

    expect(playback.audio.getPlayerCount()).toBe(0);
  });
});

describe('Strobe', () => {
  function setUpRadialDisc(radialCount: number) {
    const playback = setUpPlayback({ isStrobeOn: true });
    playback.dispatch(discOpened(updateLayerAt(buildDisc(buildStrokes(1)), 0, { radialCount })));
    return playback;
  }

  test('steps by the symmetry of the disc', async () => {
    const playback = setUpRadialDisc(5);

    await playback.playFor(799);

    expect(playback.getAngleDeg()).toBe(72);
  });

  test('a chosen step count replaces the suggestion', () => {
    const playback = setUpRadialDisc(5);

    playback.dispatch(setStrobeStepCount(6));

    expect(selectStrobeStepCount(playback.getState())).toBe(6);
  });

  test('returning to the suggested count follows the symmetry again', () => {
    const playback = setUpRadialDisc(5);
    playback.dispatch(setStrobeStepCount(6));

    playback.dispatch(setStrobeStepCount(5));

    expect(playback.getState().document.disc.strobeStepCount).toBeNull();
  });
});
