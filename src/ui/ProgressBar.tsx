import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADIUS } from './theme';

export interface ProgressBarProps {
  /** The accessible name. */
  readonly label: string;
  /** From 0 to 1. */
  readonly fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 8,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
  fill: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
