import { KICK, SHAKER, WOOD_BLOCK } from '../drums';
import { ELECTRIC_PIANO, FLUTE, UPRIGHT_BASS, VIBRAPHONE } from '../instruments';
import type { Score } from '../mixScore';
import { applyPattern, parseHits, parseNotes } from '../notation';

const MELODY = parseNotes([
  '. G5 - Bb5 - D6 - Bb5?',
  'G5 - - F5? G5 - - .',
  '. Ab5 - C6 - Eb6 - C6?',
  'G5 - - F5? G5 - - .',
  '. Bb5 - D6 - F6 - D6?',
  'Db6 - - Bb5 - G5? E5 -',
  'G5 - - Ab5? - C6 - Eb5?',
  'F5 - - - B4 - D5 -',
]);

const COUNTERMELODY = parseNotes([
  '.',
  '. . . . . Eb5 D5 Bb4',
  'C5 - . .',
  '. . . . . D5 C5 Ab4',
  'Bb4 - - -',
  '- - G4 -',
  'Ab4 - - -',
  '- - . .',
]);

// Without their roots: Ebmaj9, Cm9, Fm9, Bb13, Gm7, C7b9, Fm9, Bb7b9
const CHORDS = parseNotes([
  'G3+Bb3+D4+F4',
  'G3+Bb3+D4+Eb4',
  'Ab3+C4+Eb4+G4',
  'Ab3+C4+D4+G4',
  'Bb3+D4+F4',
  'G3+Bb3+Db4+E4',
  'G3+Ab3+C4+Eb4',
  'F3+Ab3+B3+D4',
]);

const BASS = parseNotes([
  'Eb2 - - Bb2? Bb2 - - D2?',
  'C2 - - G2? G2 - - Gb2?',
  'F2 - - C3? C3 - - B2?',
  'Bb2 - - F2? F2 - - Ab2?',
  'G2 - - D2? D2 - - Db2?',
  'C2 - - G2? G2 - - E2?',
  'F2 - - C3? C3 - - F2?',
  'Bb2 - - F2? F2 - - E2?',
]);

/** Mellow: a bossa nova for vibraphone in E-flat major. */
export const FIREFLY: Score = {
  swingRatio: 0.52,
  reverbDecayS: 1.9,
  parts: [
    {
      instrument: VIBRAPHONE,
      notes: MELODY,
      levelDb: -21.5,
      pan: 0.2,
      reverbGain: 0.45,
      echoGain: 0.1,
    },
    { instrument: FLUTE, notes: COUNTERMELODY, levelDb: -29, pan: -0.5, reverbGain: 0.6 },
    {
      instrument: ELECTRIC_PIANO,
      notes: applyPattern(CHORDS, ['x - . x? - . x -', '. x - . x? - x? .']),
      levelDb: -23,
      pan: -0.15,
      detuneCents: 4,
      reverbGain: 0.3,
    },
    { instrument: UPRIGHT_BASS, notes: BASS, levelDb: -21 },
    { instrument: KICK, notes: parseHits(['x . . x? x . . x?']), levelDb: -30 },
    {
      instrument: WOOD_BLOCK,
      notes: parseHits(['x . . x . . x .', '. . x . . x . .']),
      levelDb: -38,
      pan: -0.35,
      reverbGain: 0.5,
    },
    {
      instrument: SHAKER,
      notes: parseHits(['x x? x x x x? x x']),
      levelDb: -40,
      pan: 0.55,
      reverbGain: 0.2,
    },
  ],
};
