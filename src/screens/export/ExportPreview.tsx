import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getShownAngleDeg, type ExportMotion } from '../../export/frameSchedule';
import { selectIsExporting } from '../../store/export/exportSelectors';
import { useAppSelector } from '../../store/hooks';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';
import { DiscCanvas } from '../canvas/DiscCanvas';
import { PrintPreview } from './PrintPreview';
import { usePreviewSize } from './usePreviewSize';

interface ExportPreviewProps {
  /** The angle without `motion`. */
  readonly stillAngleDeg: number;
  readonly motion?: ExportMotion;
  readonly hasCutMarks?: boolean;
}

/** Moves at the export's own frame rate, so it shows any illusion that the file will have. */
export function ExportPreview({
  stillAngleDeg,
  motion,
  hasCutMarks,
}: ExportPreviewProps): ReactElement {
  const styles = useStyles();
  const size = usePreviewSize();
  const isExporting = useAppSelector(selectIsExporting);
  const isMotionReduced = useReducedMotion();
  // A job shares this thread, so a moving preview would stutter and slow it down.
  const isAnimating = motion !== undefined && !isMotionReduced && !isExporting;
  return (
    <View
      accessible
      role="img"
      aria-label="Export preview"
      style={[styles.preview, !hasCutMarks && styles.outline]}
    >
      {hasCutMarks ? (
        <PrintPreview size={size} angleDeg={stillAngleDeg} />
      ) : (
        <DiscCanvas
          size={size}
          variant="playback"
          hasRim={false}
          isAnimating={isAnimating}
          getAngleDeg={(timestampMs) =>
            isAnimating ? getShownAngleDeg(motion, timestampMs) : stillAngleDeg
          }
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: { marginVertical: SPACING.xs, borderWidth: 1, borderColor: 'transparent' },
  // The darkest and lightest turntables are almost the color of the sheet.
  outline: { borderRadius: RADIUS.pill, borderColor: colors.border },
}));
