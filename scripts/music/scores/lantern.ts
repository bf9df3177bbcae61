import { HAND_DRUM, KICK, SHAKER, WOOD_BLOCK } from '../drums';
import { FLUTE, HARP, KOTO, STRING_PAD, UPRIGHT_BASS } from '../instruments';
import type { Score } from '../mixScore';
import { applyPattern, parseHits, parseNotes } from '../notation';

const MELODY = parseNotes([
  'F#5 - A5 B5 A5 - F#5 E5?',
  'F#5 - - D5? B4 - - -',
  'D5 - E5? F#5 B5 - A5 F#5?',
  'E5 - - - - - D5? E5',
  'F#5 - A5 B5 A5 - F#5? A5',
  'D6 - - B5? F#5 - A5 -',
  'B5 - A5? F#5 E5 - D5 B4?',
  'E5 - - - . A4? D5? E5',
]);

// The flute answers the first phrase, then moves in long notes under the second.
const COUNTERMELODY = parseNotes([
  '.',
  '. . . . . F#4? A4 B4',
  '- - . .',
  '. . A4 B4 C#5 - - -',
  '- - A4 -',
  'B4 - D5 -',
  '- - G4 -',
  'A4 - . .',
]);

// D, Bm7, Gmaj7, Asus4 A, F#m7, Bm7, Em7, A7sus4
const CHORDS = parseNotes([
  'D3+A3+D4+F#4',
  'B2+A3+D4+F#4',
  'G3+B3+D4+F#4',
  'E3+A3+D4+E4 E3+A3+C#4+E4',
  'F#3+A3+C#4+E4',
  'F#3+A3+D4+F#4',
  'E3+B3+D4+G4',
  'G3+A3+D4+E4',
]);

const BASS = parseNotes([
  'D2 - - A2? D3 - C#3? -',
  'B2 - - F#2? B2 - A2? -',
  'G2 - - D2? G2 - B2? -',
  'A2 - - E2? A2 - G2? -',
  'F#2 - - C#3? F#2 - A2? -',
  'B2 - - F#2? B2 - D2? -',
  'E2 - - B2? E2 - G2? -',
  'A2 - - E2? A2 - E2? -',
]);

/** Calm and warm: a pentatonic koto tune in D major. */
export const LANTERN: Score = {
  swingRatio: 0.5,
  reverbDecayS: 2.6,
  parts: [
    { instrument: KOTO, notes: MELODY, levelDb: -20, pan: 0.1, reverbGain: 0.5, echoGain: 0.16 },
    { instrument: FLUTE, notes: COUNTERMELODY, levelDb: -28, pan: 0.45, reverbGain: 0.7 },
    {
      instrument: HARP,
      notes: applyPattern(CHORDS, ['0 1? 2 3 1? 2? 3 2?']),
      levelDb: -25,
      pan: -0.5,
      reverbGain: 0.5,
    },
    { instrument: STRING_PAD, notes: CHORDS, levelDb: -29, detuneCents: 6, reverbGain: 0.5 },
    { instrument: UPRIGHT_BASS, notes: BASS, levelDb: -22 },
    { instrument: KICK, notes: parseHits(['x . x? .']), levelDb: -29 },
    {
      instrument: HAND_DRUM,
      notes: parseHits(['. . . x . . x .', '. . . x . x? x x?']),
      levelDb: -31,
      pan: 0.3,
      reverbGain: 0.3,
    },
    {
      instrument: WOOD_BLOCK,
      notes: parseHits(['. x? . x']),
      levelDb: -42,
      pan: -0.3,
      reverbGain: 0.9,
    },
    {
      instrument: SHAKER,
      notes: parseHits(['x? x x? x x? x x? x']),
      levelDb: -43,
      pan: 0.6,
      reverbGain: 0.3,
    },
  ],
};
