/**
 * A sequence is an array of bars. The tokens of a bar are separated by spaces and divide it
 * equally: `.` is a rest, `-` holds the previous token, and a trailing `?` plays a token softly.
 */
export type Sequence = readonly string[];

export const BAR_COUNT = 8;
export const BAR_DURATION_S = 2;

const SOFT_VELOCITY = 0.55;
const SEMITONES_ABOVE_C: Record<string, number> = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };

interface Timing {
  readonly startS: number;
  durationS: number;
  readonly velocity: number;
}

export interface Note extends Timing {
  readonly frequencyHz: number;
}

/** A sequence shorter than `BAR_COUNT` repeats. */
function parseTokens(sequence: Sequence): (Timing & { token: string })[] {
  const events: (Timing & { token: string })[] = [];
  for (let barIndex = 0; barIndex < BAR_COUNT; barIndex += 1) {
    const tokens = sequence[barIndex % sequence.length]!.split(/ +/);
    const durationS = BAR_DURATION_S / tokens.length;
    tokens.forEach((token, tokenIndex) => {
      if (token === '-') {
        events.at(-1)!.durationS += durationS;
        return;
      }
      events.push({
        token: token.replace('?', ''),
        startS: barIndex * BAR_DURATION_S + tokenIndex * durationS,
        durationS,
        velocity: token.endsWith('?') ? SOFT_VELOCITY : 1,
      });
    });
  }
  return events.filter(({ token }) => token !== '.');
}

function parseFrequencyHz(pitch: string): number {
  const [, letter, accidental, octave] = /^([A-G])([#b]?)(\d)$/.exec(pitch) ?? [];
  if (letter === undefined) throw new Error(`Invalid pitch "${pitch}"; expected a name like F#4`);
  const accidentalSemitones = Number(accidental === '#') - Number(accidental === 'b');
  const semitonesAboveA4 =
    (Number(octave) - 4) * 12 + SEMITONES_ABOVE_C[letter]! + accidentalSemitones - 9;
  return 440 * 2 ** (semitonesAboveA4 / 12);
}

/** A token is a pitch such as `F#4`, or a chord such as `A3+D4+F#4`. */
export function parseNotes(sequence: Sequence): Note[] {
  return parseTokens(sequence).flatMap(({ token, ...timing }) =>
    token.split('+').map((pitch) => ({ ...timing, frequencyHz: parseFrequencyHz(pitch) })),
  );
}

/** For unpitched instruments: each `x` is one hit. */
export function parseHits(sequence: Sequence): Note[] {
  return parseTokens(sequence).map((timing) => ({ ...timing, frequencyHz: 0 }));
}

/** In `pattern`, `x` plays the current chord, and a digit plays its note at that index. */
export function applyPattern(chordNotes: readonly Note[], pattern: Sequence): Note[] {
  return parseTokens(pattern).flatMap(({ token, ...timing }) =>
    chordNotes
      .filter(
        ({ startS, durationS }) => startS <= timing.startS && timing.startS < startS + durationS,
      )
      .filter((_, noteIndex) => token === 'x' || noteIndex === Number(token))
      .map(({ frequencyHz }) => ({ ...timing, frequencyHz })),
  );
}

export function shiftOctave(notes: readonly Note[], octaveCount: number): Note[] {
  return notes.map((note) => ({ ...note, frequencyHz: note.frequencyHz * 2 ** octaveCount }));
}
