import { type MotorSettings, Turntable } from './Turntable';

const MOTOR: MotorSettings = {
  isAutoOn: false,
  speedDegPerS: 90,
  autoDirection: 1,
  isPaused: false,
};

function createTurntable(motor: Partial<MotorSettings> = {}) {
  const turntable = new Turntable(() => {});
  turntable.setMotor({ ...MOTOR, ...motor });
  return turntable;
}

/** Turns the disc by `stepDeg` in each of five frames. */
function dragRim(turntable: Turntable, stepDeg: number) {
  for (let frame = 0; frame < 5; frame += 1) {
    jest.advanceTimersByTime(16);
    turntable.rotateByHand(stepDeg);
  }
}

function getAngleAfter(turntable: Turntable, durationMs: number) {
  jest.advanceTimersByTime(durationMs);
  return turntable.getAngleDeg();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('Auto turns at the set speed and direction', () => {
  expect(
    getAngleAfter(createTurntable({ isAutoOn: true, speedDegPerS: 200, autoDirection: -1 }), 1000),
  ).toBe(-200);
});

test('a change of speed does not make the angle jump', () => {
  const turntable = createTurntable({ isAutoOn: true });
  jest.advanceTimersByTime(1000);

  turntable.setMotor({ ...MOTOR, isAutoOn: true, speedDegPerS: 360 });

  expect(turntable.getAngleDeg()).toBe(90);
});

test('releasing one of two held buttons continues with the other', () => {
  const turntable = createTurntable();
  turntable.setButtonHeld(-1, true);
  turntable.setButtonHeld(1, true);

  turntable.setButtonHeld(1, false);

  expect(getAngleAfter(turntable, 1000)).toBe(-90);
});

test('a hand holds the disc against Auto', () => {
  const turntable = createTurntable({ isAutoOn: true });

  turntable.rotateByHand(10);

  expect(getAngleAfter(turntable, 1000)).toBe(10);
});

test('Auto resumes when the hand lets go', () => {
  const turntable = createTurntable({ isAutoOn: true });
  turntable.rotateByHand(10);

  turntable.releaseHand();

  expect(getAngleAfter(turntable, 1000)).toBe(100);
});

test('a flick coasts on and then stops', () => {
  const turntable = createTurntable();
  dragRim(turntable, 6);

  turntable.releaseHand();

  expect(getAngleAfter(turntable, 5000)).toBeGreaterThan(200);
  expect(turntable.isTurning(performance.now())).toBe(false);
});

test('a hand that rests before it lets go leaves the disc still', () => {
  const turntable = createTurntable();
  dragRim(turntable, 6);
  jest.advanceTimersByTime(200);

  turntable.releaseHand();

  expect(getAngleAfter(turntable, 1000)).toBe(30);
});

test('pausing stops a coasting disc', () => {
  const turntable = createTurntable();
  dragRim(turntable, 6);
  turntable.releaseHand();

  turntable.setMotor({ ...MOTOR, isPaused: true });

  expect(getAngleAfter(turntable, 1000)).toBe(30);
});

test.each([
  { startDeg: 40, stepDeg: 30, expectedDeg: 60 },
  { startDeg: 40, stepDeg: -30, expectedDeg: 30 },
  { startDeg: 60, stepDeg: 30, expectedDeg: 90 },
])(
  'a step of $stepDeg° from $startDeg° ends at $expectedDeg°',
  ({ startDeg, stepDeg, expectedDeg }) => {
    const turntable = createTurntable();
    turntable.reset(startDeg);

    turntable.step(stepDeg);

    expect(getAngleAfter(turntable, 1000)).toBeCloseTo(expectedDeg);
  },
);

test('a second step during the first adds a whole sector', () => {
  const turntable = createTurntable();
  turntable.step(30);
  jest.advanceTimersByTime(20);

  turntable.step(30);

  expect(getAngleAfter(turntable, 1000)).toBeCloseTo(60);
});
