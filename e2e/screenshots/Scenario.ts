import type { Preview } from '../support/openPreview';

/** A window size in pt, with the safe-area insets of a device of that size. */
export interface Device {
  readonly width: number;
  readonly height: number;
  readonly insets?: Partial<Record<'top' | 'bottom' | 'left' | 'right', number>>;
}

/** A sequence of app states that starts from a fresh installation. */
export interface Scenario {
  /** By state name. Each function starts in the previous state and ends in its own. */
  readonly states: Record<string, (app: Preview) => Promise<unknown>>;
  /** Replaces the phones and tablets. */
  readonly devices?: Record<string, Device>;
}
