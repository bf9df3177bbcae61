/** Rotation as a function of time, so that no per-frame value has to be stored. */
export interface Rotation {
  readonly startDeg: number;
  readonly startMs: number;
  readonly speedDegPerS: number;
  /** The time in which the speed falls linearly to 0; Infinity for a constant speed. */
  readonly coastDurationMs: number;
}

export function createRestingRotation(angleDeg: number): Rotation {
  return { startDeg: angleDeg, startMs: 0, speedDegPerS: 0, coastDurationMs: Infinity };
}

function getElapsedMs({ startMs, coastDurationMs }: Rotation, timestampMs: number): number {
  return Math.min(Math.max(0, timestampMs - startMs), coastDurationMs);
}

/** The result does not wrap at 360°. */
export function getRotationDeg(rotation: Rotation, timestampMs: number): number {
  const elapsedMs = getElapsedMs(rotation, timestampMs);
  const meanSpeedDegPerS = rotation.speedDegPerS * (1 - elapsedMs / rotation.coastDurationMs / 2);
  return rotation.startDeg + (meanSpeedDegPerS * elapsedMs) / 1000;
}

export function getSpeedDegPerS(rotation: Rotation, timestampMs: number): number {
  const elapsedMs = getElapsedMs(rotation, timestampMs);
  return rotation.speedDegPerS * (1 - elapsedMs / rotation.coastDurationMs);
}
