import { launchApp } from '../driver/launchApp';
import { getRadii, getSweptAngleDeg, readPoints } from '../driver/strokePoints';

describe('acceptance check 3: two fingers drawing', () => {
  test('two resting fingers paint two separate rings', async () => {
    const app = await launchApp();
    await app.pressButton('Auto');

    await app.pointerDown({ x: 60, y: 0 }, { id: 0 });
    await app.pointerDown({ x: -120, y: 0 }, { id: 1 });
    await app.advanceTime(4100);
    await app.pointerUp(0);
    await app.pointerUp(1);

    const [inner, outer] = app.getStrokes().map(({ geometry }) => readPoints(geometry.points));
    expect(new Set(getRadii(inner!).map(Math.round))).toEqual(new Set([60]));
    expect(new Set(getRadii(outer!).map(Math.round))).toEqual(new Set([120]));
    expect(Math.max(getSweptAngleDeg(inner!), getSweptAngleDeg(outer!))).toBeLessThan(-360);
  });

  test('two drifting fingers paint two interleaved spirals', async () => {
    const app = await launchApp();
    await app.pressButton('Auto');

    await app.pointerDown({ x: 30, y: 0 }, { id: 0 });
    await app.pointerDown({ x: 50, y: 0 }, { id: 1 });
    for (let driftPt = 1; driftPt <= 60; driftPt += 1) {
      await app.advanceTime(100);
      await app.pointerMove({ x: 30 + driftPt, y: 0 }, { id: 0 });
      await app.pointerMove({ x: 50 + driftPt, y: 0 }, { id: 1 });
    }
    await app.pointerUp(0);
    await app.pointerUp(1);

    const [inner, outer] = app.getStrokes().map(({ geometry }) => readPoints(geometry.points));
    expect(Math.max(...getRadii(inner!))).toBeGreaterThan(Math.min(...getRadii(outer!)) + 30);
    expect(Math.max(getSweptAngleDeg(inner!), getSweptAngleDeg(outer!))).toBeLessThan(-500);
  });
});
