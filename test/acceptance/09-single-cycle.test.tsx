import { launchPlayer, readDotAngleDeg } from '../player/playerDriver';

async function playSingleCycle() {
  const app = await launchPlayer();
  const startAngleDeg = readDotAngleDeg(app);
  await app.pressButton('Loop');
  await app.pressButton('Play');
  return { app, startAngleDeg };
}

describe('acceptance check 9: single cycle', () => {
  test('with Loop off, playback lasts one revolution', async () => {
    const { app } = await playSingleCycle();
    await app.advanceTime(1900);
    const wasPlayingBeforeEnd = app.hasControl('Stop');

    await app.advanceTime(100);

    expect([wasPlayingBeforeEnd, app.hasControl('Stop')]).toEqual([true, false]);
  });

  test('with Loop off, the disc stops at the angle where it started', async () => {
    const { app, startAngleDeg } = await playSingleCycle();

    await app.advanceTime(2700);

    expect(readDotAngleDeg(app)).toBe(startAngleDeg);
  });
});
