import { getRevolutionFrameCount, type ExportMotion } from './frameSchedule';

export type ApparentMotion = 'correct' | 'frozen' | 'backward' | 'slowed';

/**
 * Predicts temporal aliasing. A viewer matches each copy of a pattern to the nearest copy in the
 * next frame, so a step of half a sector or more is misread. Strobe uses that effect on purpose.
 */
export function getApparentMotion(symmetryOrder: number, motion: ExportMotion): ApparentMotion {
  const frameCount = getRevolutionFrameCount(motion);
  if (motion.strobeStepCount !== null || symmetryOrder * 2 < frameCount) return 'correct';
  // The step per frame, modulo whole sectors, is `remainder / frameCount` of a sector.
  const remainder = symmetryOrder % frameCount;
  if (remainder === 0 || remainder * 2 === frameCount) return 'frozen';
  return remainder * 2 > frameCount ? 'backward' : 'slowed';
}
