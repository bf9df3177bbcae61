import { clamp, SPIN_SPEED_RANGE } from '../model/ranges';
import {
  createRestingRotation,
  getRotationDeg,
  getSpeedDegPerS,
  type Rotation,
} from '../model/rotation';

export interface MotorSettings {
  readonly isAutoOn: boolean;
  readonly speedDegPerS: number;
  readonly autoDirection: 1 | -1;
  /** Stops the motor and any coasting, without switching Auto off. */
  readonly isPaused: boolean;
}

const FLICK_WINDOW_MS = 80;
const MIN_FLICK_SPEED_DEG_PER_S = 90;
const MAX_FLICK_SPEED_DEG_PER_S = SPIN_SPEED_RANGE.max;
const FRICTION_DEG_PER_S2 = 240;
const STEP_DURATION_MS = 160;

/** The disc's angle over time. A hand overrides a hold button, which overrides Auto. */
export class Turntable {
  private rotation: Rotation = createRestingRotation(0);
  private motor: MotorSettings = {
    isAutoOn: false,
    speedDegPerS: 0,
    autoDirection: 1,
    isPaused: true,
  };
  private heldDirections: (1 | -1)[] = [];
  /** The recent angles while a hand turns the disc; empty otherwise. */
  private handSamples: { angleDeg: number; timestampMs: number }[] = [];

  constructor(private readonly onChange: () => void) {}

  /** Clockwise. It does not wrap at 360°. */
  getAngleDeg(timestampMs: number = performance.now()): number {
    return getRotationDeg(this.rotation, timestampMs);
  }

  getSpeedDegPerS(timestampMs: number): number {
    if (this.isHeldByHand()) return this.getHandSpeedDegPerS(timestampMs);
    return getSpeedDegPerS(this.rotation, timestampMs);
  }

  isTurning(timestampMs: number): boolean {
    return this.isHeldByHand() || getSpeedDegPerS(this.rotation, timestampMs) !== 0;
  }

  reset(angleDeg: number): void {
    this.rotation = createRestingRotation(angleDeg);
    this.handSamples = [];
    this.runMotor();
  }

  setMotor(motor: MotorSettings): void {
    const previousSpeedDegPerS = this.getMotorSpeedDegPerS();
    const isPausing = motor.isPaused && !this.motor.isPaused;
    this.motor = motor;
    if (isPausing) this.heldDirections = [];
    if (isPausing || this.getMotorSpeedDegPerS() !== previousSpeedDegPerS) this.runMotor();
  }

  setButtonHeld(direction: 1 | -1, isHeld: boolean): void {
    this.heldDirections = this.heldDirections.filter((other) => other !== direction);
    if (isHeld) this.heldDirections.push(direction);
    this.runMotor();
  }

  rotateByHand(deltaDeg: number): void {
    const timestampMs = performance.now();
    const angleDeg = this.getAngleDeg(timestampMs) + deltaDeg;
    this.handSamples = [...this.getRecentHandSamples(timestampMs), { angleDeg, timestampMs }];
    this.rotation = createRestingRotation(angleDeg);
    this.onChange();
  }

  /** The motor takes over if it is on; otherwise a flick coasts to a stop. */
  releaseHand(): void {
    const speedDegPerS = this.getHandSpeedDegPerS(performance.now());
    this.handSamples = [];
    if (this.getMotorSpeedDegPerS() !== 0 || Math.abs(speedDegPerS) < MIN_FLICK_SPEED_DEG_PER_S) {
      this.runMotor();
    } else {
      this.startRotation(speedDegPerS, (Math.abs(speedDegPerS) / FRICTION_DEG_PER_S2) * 1000);
    }
  }

  /** Moves to the next multiple of `stepDeg`, counted from where the current step will end. */
  step(stepDeg: number): void {
    const isStepping = this.rotation.coastDurationMs === STEP_DURATION_MS;
    const baseDeg = this.getAngleDeg(isStepping ? Infinity : undefined);
    const targetDeg = (Math.floor(baseDeg / stepDeg + 1e-6) + 1) * stepDeg;
    // A linear slowdown covers half the distance of a constant speed.
    const speedDegPerS = (2000 * (targetDeg - this.getAngleDeg())) / STEP_DURATION_MS;
    this.startRotation(speedDegPerS, STEP_DURATION_MS);
  }

  private isHeldByHand(): boolean {
    return this.handSamples.length > 0;
  }

  private getRecentHandSamples(timestampMs: number): typeof this.handSamples {
    return this.handSamples.filter((sample) => timestampMs - sample.timestampMs <= FLICK_WINDOW_MS);
  }

  private getHandSpeedDegPerS(timestampMs: number): number {
    const samples = this.getRecentHandSamples(timestampMs);
    const [first, last] = [samples[0], samples.at(-1)];
    // Samples that arrive in one burst say nothing about the speed.
    if (!first || !last || last.timestampMs - first.timestampMs < 8) return 0;
    const speed = ((last.angleDeg - first.angleDeg) * 1000) / (timestampMs - first.timestampMs);
    return clamp(speed, { min: -MAX_FLICK_SPEED_DEG_PER_S, max: MAX_FLICK_SPEED_DEG_PER_S });
  }

  private getMotorSpeedDegPerS(): number {
    const { isAutoOn, speedDegPerS, autoDirection, isPaused } = this.motor;
    if (isPaused) return 0;
    return speedDegPerS * (this.heldDirections.at(-1) ?? (isAutoOn ? autoDirection : 0));
  }

  private runMotor(): void {
    this.startRotation(this.isHeldByHand() ? 0 : this.getMotorSpeedDegPerS(), Infinity);
  }

  private startRotation(speedDegPerS: number, coastDurationMs: number): void {
    const startMs = performance.now();
    this.rotation = { startDeg: this.getAngleDeg(startMs), startMs, speedDegPerS, coastDurationMs };
    this.onChange();
  }
}
