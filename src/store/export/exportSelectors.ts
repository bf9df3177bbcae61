import { createSelector } from '@reduxjs/toolkit';

import { getFrameRate, type ExportMotion } from '../../export/frameSchedule';
import { getApparentMotion, type ApparentMotion } from '../../export/getApparentMotion';
import { getRevolutionsPerSecond } from '../../model/playback';
import { getStrobeStepCount, getSymmetryOrder } from '../../model/symmetryOrder';
import type { RootState } from '../createStore';
import { selectStrobeStepCount } from '../playback/playbackSelectors';
import { isAnimatedFormat } from './exportOptions';

export interface AnimationPlan {
  readonly motion: ExportMotion;
  readonly isSmooth: boolean;
  readonly symmetryOrder: number;
  readonly apparentMotion: Readonly<Record<'standard' | 'smooth', ApparentMotion>>;
}

/** How the chosen format will move, with the Player's gear and Strobe. Null for a still format. */
export const selectAnimationPlan = createSelector(
  [
    (state: RootState) => state.export.options,
    (state: RootState) => state.settings.gear,
    (state: RootState) => getSymmetryOrder(state.document.disc.layers),
    selectStrobeStepCount,
  ],
  (options, gear, symmetryOrder, strobeStepCount): AnimationPlan | null => {
    const { format } = options;
    if (!isAnimatedFormat(format)) return null;
    const createMotion = (isSmooth: boolean): ExportMotion => ({
      revolutionDurationS: 1 / getRevolutionsPerSecond(gear),
      frameRate: getFrameRate(format, isSmooth),
      strobeStepCount,
    });
    const apparentMotion = {
      standard: getApparentMotion(symmetryOrder, createMotion(false)),
      smooth: getApparentMotion(symmetryOrder, createMotion(true)),
    };
    const isSmooth = options.isSmooth ?? apparentMotion.standard !== 'correct';
    return { motion: createMotion(isSmooth), isSmooth, symmetryOrder, apparentMotion };
  },
);

/** Returns null unless the export is a PDF with viewing slits. */
export function selectSlitCount(state: RootState): number | null {
  const { format, hasSlits, slitCount } = state.export.options;
  if (format !== 'pdf' || !hasSlits) return null;
  return slitCount ?? getStrobeStepCount(state.document.disc);
}

export function selectIsExporting(state: RootState): boolean {
  return state.export.job.status === 'running';
}
