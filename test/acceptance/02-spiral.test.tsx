import { rotatePoint } from '../../src/model/transform';
import { launchApp, PAINT_HEX, TURNTABLE_HEX } from '../driver/launchApp';
import { getRadii, getSweptAngleDeg, readPoints } from '../driver/strokePoints';

async function drawSpiral() {
  const app = await launchApp();
  await app.pressButton('Auto');
  await app.drawStroke(
    [
      { x: 10, y: 0 },
      { x: 170, y: 0 },
    ],
    { durationMs: 6000 },
  );
  return { app, points: readPoints(app.getStrokes()[0]!.geometry.points) };
}

describe('acceptance check 2: spiral', () => {
  test('a six-second outward drag winds one and a half times around the center', async () => {
    const { points } = await drawSpiral();

    const radii = getRadii(points);

    expect(getSweptAngleDeg(points)).toBeCloseTo(-540, -1);
    expect(radii).toEqual([...radii].sort((first, second) => first - second));
    expect(radii.at(-1)).toBeGreaterThan(165);
  });

  test('the spiral keeps turning with the disc', async () => {
    const { app, points } = await drawSpiral();
    const discPoint = points.at(-40)!;
    const earlierPosition = rotatePoint(discPoint, app.getAngleDeg());

    await app.advanceTime(1000);

    const pixels = app.getStudioPixels();
    expect(pixels.getHexAt(rotatePoint(earlierPosition, 90))).toBe(PAINT_HEX);
    expect(pixels.getHexAt(earlierPosition)).toBe(TURNTABLE_HEX);
  });
});
