/** A kill may lose at most 500 ms; the remainder is the time that the write itself may take. */
export const SAVE_DELAY_MS = 300;
export const RETRY_DELAY_MS = 2000;

export interface Autosave {
  /** Starts the timer unless it is running: a restart would postpone the save of a long gesture. */
  scheduleSave(): void;
  /** Settles with a write that starts after this call. */
  saveNow(): Promise<void>;
  clearTimer(): void;
}

/** Calls `writeChanges`, never concurrently, and calls it again until it succeeds. */
export function createAutosave(writeChanges: () => Promise<void>): Autosave {
  let timer: ReturnType<typeof setTimeout> | null = null;
  let lastWrite: Promise<void> = Promise.resolve();
  let queuedWrite: Promise<void> | null = null;

  function startTimer(delayMs: number): void {
    timer ??= setTimeout(saveNow, delayMs);
  }

  function clearTimer(): void {
    if (timer !== null) clearTimeout(timer);
    timer = null;
  }

  function saveNow(): Promise<void> {
    clearTimer();
    if (queuedWrite === null) {
      queuedWrite = lastWrite.then(() => {
        queuedWrite = null;
        return writeChanges();
      });
      // This handler also keeps the rejection of a timer's write from being unhandled.
      lastWrite = queuedWrite.catch(() => startTimer(RETRY_DELAY_MS));
    }
    return queuedWrite;
  }

  return { scheduleSave: () => startTimer(SAVE_DELAY_MS), saveNow, clearTimer };
}
