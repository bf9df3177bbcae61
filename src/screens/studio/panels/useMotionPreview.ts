import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { selectMotionStepCount } from '../../../store/editor/editorSelectors';
import { motionStepped } from '../../../store/editor/editorSlice';
import { useAppContext, useAppDispatch, useAppSelector } from '../../../store/hooks';

/** One revolution in the default gear. */
const CYCLE_DURATION_MS = 2000;

/** Plays the chosen Planets motion on the disc while that tool is open. */
export function useMotionPreview(): void {
  const dispatch = useAppDispatch();
  const { rasters } = useAppContext().studio;
  const stepCount = useAppSelector(selectMotionStepCount);
  const isForeground = useAppSelector((state) => state.lifecycle.isForeground);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (stepCount === null || !isForeground || isMotionReduced) return;
    const timer = setInterval(() => {
      // A step restarts the redraw, so a large selection would otherwise never finish one.
      if (rasters.isCurrent() && rasters.selection?.isCurrent()) dispatch(motionStepped());
    }, CYCLE_DURATION_MS / stepCount);
    return () => clearInterval(timer);
  }, [dispatch, rasters, stepCount, isForeground, isMotionReduced]);
}
