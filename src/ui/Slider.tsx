import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { NumberRange } from '../model/ranges';
import { useHaptics } from './haptics';
import { MIN_TARGET_SIZE, useTheme } from './theme';

export interface SliderProps {
  /** The accessible name. */
  readonly label: string;
  readonly range: NumberRange;
  readonly value: number;
  readonly onChange: (value: number) => void;
}

/** With more steps than this, a haptic for each would be a buzz. */
const MAX_HAPTIC_STEP_COUNT = 24;

export function Slider({ label, range, value, onChange }: SliderProps): ReactElement {
  const { colors, isDark } = useTheme();
  const haptics = useHaptics();
  const handleValueChange = (rawValue: number): void => {
    // The native sliders work in single precision.
    const nextValue = Number(rawValue.toFixed(2));
    if (nextValue === value) return;
    if ((range.max - range.min) / range.step <= MAX_HAPTIC_STEP_COUNT)
      haptics.playHaptic('selection');
    onChange(nextValue);
  };
  return (
    <NativeSlider
      aria-label={label}
      aria-valuemin={range.min}
      aria-valuemax={range.max}
      aria-valuenow={Math.round(value)}
      aria-valuetext={String(Number(value.toFixed(2)))}
      minimumValue={range.min}
      maximumValue={range.max}
      step={range.step}
      value={value}
      onValueChange={handleValueChange}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.border}
      thumbTintColor={isDark ? colors.text : colors.accent}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { flexGrow: 1, flexShrink: 1, height: MIN_TARGET_SIZE },
});
