import { BRUSH, HI_HAT, KICK, WOOD_BLOCK } from '../drums';
import { CALLIOPE, GLOCKENSPIEL, REED_ORGAN, UPRIGHT_BASS } from '../instruments';
import type { Score } from '../mixScore';
import { applyPattern, BAR_DURATION_S, parseHits, parseNotes, shiftOctave } from '../notation';

const MELODY = parseNotes([
  'C5 . F5 G5? A5 - C6 A5?',
  'G5 . E5 F5? G5 - C#5 .',
  'D5 . F5 G5? A5 - D6 A5?',
  'C6 - A5 F5? Eb5 - . .',
  'D5 F5? Bb5 A5? Ab5 - F5 Ab5?',
  'A5 - C6 A5? F#5 - D5 F#5?',
  'G5 A5? B5 G5? Bb5 G5? E5 G5?',
  'F5 - A5 F5? C5 . Bb4 B4?',
]);

// The glockenspiel fills the rests of the first phrase and doubles the second.
const BELLS = [
  ...parseNotes([
    'F6 . . .',
    '. . . . . . A6? E6?',
    'F6 . . .',
    '. . . . . A6? F6 Eb6?',
    '.',
    '.',
    '.',
    '.',
  ]),
  ...shiftOctave(
    MELODY.filter(({ startS }) => startS >= 4 * BAR_DURATION_S),
    1,
  ),
];

// F, A7, Dm, F7, Bb Bdim7, F/C D7, G7 C7, F C7
const CHORDS = parseNotes([
  'A3+C4+F4',
  'G3+C#4+E4',
  'A3+D4+F4',
  'A3+Eb4+F4',
  'Bb3+D4+F4 Ab3+D4+F4',
  'A3+C4+F4 A3+C4+F#4',
  'B3+D4+F4 Bb3+C4+E4',
  'A3+C4+F4 G3+Bb3+E4',
]);

const BASS = parseNotes([
  'F2 - . . C2 - . .',
  'E2 - . . A2 - . .',
  'D2 - . . A2 - . .',
  'F2 - . . G2 . A2 .',
  'Bb2 - . . B2 - . .',
  'C3 - . . D3 - . .',
  'G2 - . . C2 - . .',
  'F2 - . . C2 . E2 .',
]);

/** Playful: a swung fairground two-step in F major. */
export const CAROUSEL: Score = {
  swingRatio: 0.63,
  reverbDecayS: 1.5,
  parts: [
    { instrument: CALLIOPE, notes: MELODY, levelDb: -21, pan: -0.1, reverbGain: 0.45 },
    { instrument: GLOCKENSPIEL, notes: BELLS, levelDb: -31, pan: 0.55, reverbGain: 0.6 },
    {
      instrument: REED_ORGAN,
      notes: applyPattern(CHORDS, ['. . x . . . x .', '. . x . . x? x .']),
      levelDb: -25,
      pan: -0.25,
      detuneCents: 7,
      reverbGain: 0.4,
    },
    { instrument: UPRIGHT_BASS, notes: BASS, levelDb: -21.5, reverbGain: 0.1 },
    { instrument: KICK, notes: parseHits(['x . x .']), levelDb: -29 },
    {
      instrument: BRUSH,
      notes: parseHits(['. x . x', '. . x . . x? x x?']),
      levelDb: -36,
      pan: 0.2,
      reverbGain: 0.3,
    },
    { instrument: HI_HAT, notes: parseHits(['x? . x x? x? . x x?']), levelDb: -44, pan: -0.5 },
    {
      instrument: WOOD_BLOCK,
      notes: parseHits(['.', '.', '.', '. . . . . x? x x']),
      levelDb: -41,
      pan: 0.6,
      reverbGain: 0.5,
    },
  ],
};
