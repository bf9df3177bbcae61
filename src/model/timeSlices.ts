/** Long work runs for about this long before input and drawing get their turn. */
export const SLICE_DURATION_MS = 8;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
