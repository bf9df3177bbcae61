import { type App, launchApp } from '../driver/launchApp';
import { getSweptAngleDeg, readPoints } from '../driver/strokePoints';

async function measureSpeedDegPerS(app: App) {
  const startDeg = app.getAngleDeg();
  await app.advanceTime(1000);
  return app.getAngleDeg() - startDeg;
}

test('Auto turns the disc at 90°/s', async () => {
  const app = await launchApp();

  await app.pressButton('Auto');

  expect(await measureSpeedDegPerS(app)).toBeCloseTo(90);
});

test('a hold button overrides Auto', async () => {
  const app = await launchApp();
  await app.pressButton('Auto');

  await app.setButtonHeld('Rotate left', true);

  expect(await measureSpeedDegPerS(app)).toBeCloseTo(-90);
});

test('Auto continues in the direction last held', async () => {
  const app = await launchApp();
  await app.pressButton('Auto');
  await app.setButtonHeld('Rotate left', true);

  await app.setButtonHeld('Rotate left', false);

  expect(await measureSpeedDegPerS(app)).toBeCloseTo(-90);
});

test('a hold button turns the disc under a finger that is painting', async () => {
  const app = await launchApp();
  await app.pointerDown({ x: 100, y: 0 });

  await app.setButtonHeld('Rotate right', true);
  await app.advanceTime(1000);
  await app.setButtonHeld('Rotate right', false);
  await app.pointerUp();

  expect(getSweptAngleDeg(readPoints(app.getStrokes()[0]!.geometry.points))).toBeCloseTo(-90, 1);
});

test('dragging the rim turns the disc and paints nothing', async () => {
  const app = await launchApp();

  await app.drawStroke(
    [
      { x: 187, y: 0 },
      { x: 132, y: 132 },
    ],
    { durationMs: 2000 },
  );

  expect(app.getAngleDeg()).toBeCloseTo(45);
  expect(app.getStrokeCount()).toBe(0);
});

test('a long-press on Auto sets its speed and direction', async () => {
  const app = await launchApp();
  await app.pressButton('Auto');

  await app.longPressButton('Auto');
  await app.setSlider('Speed', 240);
  await app.pressButton('Turn left');

  expect(await measureSpeedDegPerS(app)).toBeCloseTo(-240);
});

test('Next frame turns the disc by one sector of the guides', async () => {
  const app = await launchApp();
  await app.longPressButton('Auto');
  await app.pressButton('Frame guides');
  await app.setSlider('Frames', 8);
  await app.pressButton('Done');

  await app.pressButton('Next frame');
  await app.advanceTime(500);

  expect(app.getAngleDeg()).toBeCloseTo(45);
});

test('the disc rests while another tab is open', async () => {
  const app = await launchApp();
  await app.pressButton('Auto');

  await app.selectTab('Player');

  expect(await measureSpeedDegPerS(app)).toBe(0);
});
