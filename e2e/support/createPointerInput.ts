import { setTimeout as sleep } from 'node:timers/promises';
import type { Page } from 'playwright-core';

/** In CSS pixels from the top left of the viewport. */
export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface PenSample extends Point {
  /** From 0 to 1. */
  readonly pressure: number;
}

const SAMPLE_INTERVAL_MS = 16;
const LONG_PRESS_DURATION_MS = 900;

export function interpolatePoint(from: Point, to: Point, progress: number): Point {
  return { x: from.x + (to.x - from.x) * progress, y: from.y + (to.y - from.y) * progress };
}

/** Calls `step` with the elapsed fraction of `durationMs`, ending with exactly 1. */
async function runTimedSteps(durationMs: number, step: (progress: number) => Promise<unknown>) {
  const startTimeMs = performance.now();
  let progress = 0;
  while (progress < 1) {
    await sleep(SAMPLE_INTERVAL_MS);
    progress = Math.min(1, (performance.now() - startTimeMs) / durationMs);
    await step(progress);
  }
}

/** Trusted touch and pen events, sent through the Chrome DevTools Protocol. */
export async function createPointerInput(page: Page) {
  const session = await page.context().newCDPSession(page);

  /** `points` lists every finger that is down; its index is the finger's id. */
  function sendTouches(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    points: readonly Point[] = [],
  ) {
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    return session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  function sendPen(type: 'mousePressed' | 'mouseMoved' | 'mouseReleased', sample: PenSample) {
    const isDown = type !== 'mouseReleased';
    return session.send('Input.dispatchMouseEvent', {
      type,
      x: sample.x,
      y: sample.y,
      pointerType: 'pen',
      force: isDown ? sample.pressure : 0,
      button: 'left',
      buttons: isDown ? 1 : 0,
      clickCount: 1,
    });
  }

  /** Moves one finger for each point that `getPoints` returns, as `progress` goes from 0 to 1. */
  async function traceTouches(getPoints: (progress: number) => Point[], durationMs = 400) {
    await sendTouches('touchStart', getPoints(0));
    await runTimedSteps(durationMs, (progress) => sendTouches('touchMove', getPoints(progress)));
    await sendTouches('touchEnd');
  }

  async function tracePen(getSample: (progress: number) => PenSample, durationMs = 400) {
    await sendPen('mousePressed', getSample(0));
    await runTimedSteps(durationMs, (progress) => sendPen('mouseMoved', getSample(progress)));
    await sendPen('mouseReleased', getSample(1));
  }

  /** Rests fingers without any move event. */
  async function holdTouches(points: readonly Point[], durationMs: number) {
    await sendTouches('touchStart', points);
    await sleep(durationMs);
    await sendTouches('touchEnd');
  }

  return {
    sendTouches,
    traceTouches,
    tracePen,
    holdTouches,
    tapPoint: (point: Point) => page.touchscreen.tap(point.x, point.y),
    longPress: (point: Point) => holdTouches([point], LONG_PRESS_DURATION_MS),
    dragTouch: (from: Point, to: Point, durationMs?: number) =>
      traceTouches((progress) => [interpolatePoint(from, to, progress)], durationMs),
  };
}
