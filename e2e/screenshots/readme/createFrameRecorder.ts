import { join } from 'node:path';

import type { Point } from '../../support/createPointerInput';
import type { Preview } from '../../support/openPreview';

export type FrameRecorder = Awaited<ReturnType<typeof createFrameRecorder>>;

export const FRAME_DURATION_MS = 64;
const TICK_DURATION_MS = 8;
const FINGER_STYLE = `position: fixed; width: 34px; height: 34px; margin: -17px; border-radius: 50%;
  background: #ffffff55; box-shadow: 0 0 0 2px #ffffffcc; pointer-events: none;`;

/**
 * Stops the page's clock and advances it in ticks, so that the frames are evenly spaced however
 * slow the machine is. It writes them to `frame-N.png` in the app's output directory.
 */
export async function createFrameRecorder(app: Preview) {
  const { page } = app;
  await page.clock.pauseAt(Date.now() + 60_000);
  const finger = await page.evaluateHandle(() =>
    document.body.appendChild(document.createElement('div')),
  );
  let elapsedMs = 0;

  async function advanceTick(): Promise<void> {
    await page.clock.runFor(TICK_DURATION_MS);
    elapsedMs += TICK_DURATION_MS;
    if (elapsedMs % FRAME_DURATION_MS !== 0) return;
    await app.saveScreenshot(
      join(app.outputDirectory, `frame-${elapsedMs / FRAME_DURATION_MS}.png`),
    );
  }

  async function recordFor(durationMs: number): Promise<void> {
    for (let timeMs = 0; timeMs < durationMs; timeMs += TICK_DURATION_MS) await advanceTick();
  }

  function showFinger(point: Point | null): Promise<void> {
    const style = point ? `${FINGER_STYLE} left: ${point.x}px; top: ${point.y}px;` : '';
    return finger.evaluate((element, text) => element.setAttribute('style', text), style);
  }

  async function recordStroke(getPoint: (progress: number) => Promise<Point>, durationMs: number) {
    for (let timeMs = 0; timeMs <= durationMs; timeMs += TICK_DURATION_MS) {
      const point = await getPoint(timeMs / durationMs);
      // Chromium withholds the first 15 px of a touch's movement, but none of the mouse's.
      await page.mouse.move(point.x, point.y);
      if (timeMs === 0) await page.mouse.down();
      await showFinger(point);
      await advanceTick();
    }
    await page.mouse.up();
    await showFinger(null);
  }

  return { recordFor, recordStroke };
}
