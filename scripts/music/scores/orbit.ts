import { HI_HAT, KICK, SHAKER, SNARE } from '../drums';
import { STRING_PAD, SYNTH_BASS, SYNTH_LEAD, SYNTH_PLUCK } from '../instruments';
import type { Score } from '../mixScore';
import { applyPattern, parseHits, parseNotes } from '../notation';

const MELODY = parseNotes([
  'E5 - - A5 - - B5 C6',
  '- - - - A5 - - .',
  'G5 - - E5 - - G5 C6',
  'B5 - - - D5 - - .',
  'E5 - - A5 - - B5 C6',
  '- - - E6 - - C6 -',
  'D6 - - C6 - - A5 -',
  'B5 - - - G#5 - - .',
]);

// Am, Fmaj7, C, G, Am, Fmaj7, Dm7, Esus4 E
const CHORDS = parseNotes([
  'A3+C4+E4+A4',
  'F3+C4+E4+A4',
  'G3+C4+E4+G4',
  'G3+B3+D4+G4',
  'A3+C4+E4+A4',
  'F3+C4+E4+A4',
  'A3+C4+F4+A4',
  'A3+B3+E4+A4 G#3+B3+E4+G#4',
]);

const ROOTS = parseNotes(['A1+A2', 'F1+F2', 'C2+C3', 'G1+G2', 'A1+A2', 'F1+F2', 'D2+D3', 'E2+E3']);

/** Driving and nocturnal: synthesizers in A minor, with an arpeggio in groups of three. */
export const ORBIT: Score = {
  swingRatio: 0.5,
  reverbDecayS: 3,
  parts: [
    { instrument: SYNTH_LEAD, notes: MELODY, levelDb: -22, reverbGain: 0.45, echoGain: 0.25 },
    {
      instrument: SYNTH_PLUCK,
      notes: applyPattern(CHORDS, ['3 1? 2? 3 1? 2? 3 0? 3 1? 2? 3 1? 2? 3 2?']),
      levelDb: -26,
      detuneCents: 5,
      reverbGain: 0.3,
      echoGain: 0.4,
    },
    { instrument: STRING_PAD, notes: CHORDS, levelDb: -27, detuneCents: 9, reverbGain: 0.5 },
    { instrument: SYNTH_BASS, notes: applyPattern(ROOTS, ['0? 1 0? 1 0? 1 0? 1']), levelDb: -22 },
    { instrument: KICK, notes: parseHits(['x x x x']), levelDb: -22.5 },
    {
      instrument: SNARE,
      notes: parseHits(['. x . x', '. x . x', '. x . x', '. . . . x . . . . . . . x . x? x?']),
      levelDb: -31,
      reverbGain: 0.6,
    },
    { instrument: HI_HAT, notes: parseHits(['. x . x . x . x']), levelDb: -39, pan: 0.35 },
    {
      instrument: SHAKER,
      notes: parseHits(['x x? . x? x x? . x? x x? . x? x x? . x']),
      levelDb: -44,
      pan: -0.55,
    },
  ],
};
