import { normalizeAngleDeg } from '../../src/model/transform';
import { BUILT_IN_SOURCES } from '../../src/store/music/builtInSources';
import { launchPlayer, readDotAngleDeg } from '../player/playerDriver';

async function playLanternInGear3() {
  const app = await launchPlayer();
  await app.pressButton('Gear 3');
  await app.pressButton('Lantern');
  await app.pressButton('Play');
  return app;
}

describe('acceptance check 8: playback', () => {
  test('in gear 3 the disc turns at one revolution per second', async () => {
    const app = await playLanternInGear3();
    const startAngleDeg = readDotAngleDeg(app);

    await app.advanceTime(400);

    expect(Math.abs(normalizeAngleDeg(readDotAngleDeg(app) - startAngleDeg) - 144)).toBeLessThan(1);
  });

  test('in gear 3 the loop plays at twice its tempo', async () => {
    const app = await playLanternInGear3();

    expect(app.services.audio.getPlayingTracks()).toEqual([
      { source: BUILT_IN_SOURCES.lantern, rate: 2 },
    ]);
  });

  test('Stop halts the disc and the music', async () => {
    const app = await playLanternInGear3();
    await app.advanceTime(200);

    await app.pressButton('Stop');
    const stopAngleDeg = readDotAngleDeg(app);
    await app.advanceTime(300);

    expect(readDotAngleDeg(app)).toBe(stopAngleDeg);
    expect(app.services.audio.getPlayingTracks()).toEqual([]);
  });
});
