import { attachDisplay } from '../display/attachDisplay';
import { FRAME_MS } from '../driver/createPointerDriver';
import { launchApp, PAINT_HEX, SHORT_STROKE, SHORT_STROKE_CENTER } from '../driver/launchApp';

describe('acceptance check 12: external display', () => {
  test('the display shows a picture and no text or control', async () => {
    const app = await launchApp();

    const display = await attachDisplay(app.services);

    expect(display.getElementTypes()).toEqual(['View', 'skPicture']);
  });

  test('the TV badge appears', async () => {
    const app = await launchApp();

    await attachDisplay(app.services);

    expect(app.view.getByLabelText('On TV')).toBeOnTheScreen();
  });

  test('REC is disabled', async () => {
    const app = await launchApp();

    await attachDisplay(app.services);

    expect(app.getControl('REC')).toBeDisabled();
  });

  test('the device stays awake', async () => {
    const app = await launchApp();

    await attachDisplay(app.services);

    expect([...app.services.keepAwake.activeTags]).toEqual(['external-display']);
  });

  test('a stroke appears on the display while the finger is still down', async () => {
    const app = await launchApp();
    const display = await attachDisplay(app.services);
    expect(display.getPixels().getHexAt(SHORT_STROKE_CENTER)).not.toBe(PAINT_HEX);

    await app.pointerDown(SHORT_STROKE[0]);
    await app.pointerDragTo(SHORT_STROKE[1]);
    await app.advanceTime(FRAME_MS);

    expect(app.getStrokeCount()).toBe(0);
    expect(display.getPixels().getHexAt(SHORT_STROKE_CENTER)).toBe(PAINT_HEX);
  });

  test('disconnecting reverts the badge, REC and keep-awake', async () => {
    const app = await launchApp();
    const display = await attachDisplay(app.services);

    await display.detach();

    expect(app.view.queryByLabelText('On TV')).toBeNull();
    expect(app.getControl('REC')).toBeEnabled();
    expect(app.services.keepAwake.activeTags.size).toBe(0);
  });
});
