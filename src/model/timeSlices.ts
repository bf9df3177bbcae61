/** Long work runs for about this long before input and drawing get their turn. */
export const SLICE_DURATION_MS = 8;

/**
 * Not a timer: on a phone that waits for the next frame, and on Android it stops in the background,
 * where a large save must still finish. The timeout keeps a busy thread from starving the work.
 */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => requestIdleCallback(() => resolve(), { timeout: 4 }));
}
