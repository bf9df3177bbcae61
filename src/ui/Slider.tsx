import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHaptics } from './haptics';
import { SliderTrack, type SliderTrackProps } from './SliderTrack';
import { MIN_TARGET_SIZE, useTheme } from './theme';

export interface SliderProps extends SliderTrackProps {
  /** The accessible name. */
  readonly label: string;
  readonly onChange: (value: number) => void;
}

/** With more steps than this, a haptic for each would be a buzz. */
const MAX_HAPTIC_STEP_COUNT = 24;
const THUMB_SIZE = 24;

export function Slider({ label, range, value, isTapered, onChange }: SliderProps): ReactElement {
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
    <View style={styles.container}>
      <SliderTrack range={range} value={value} isTapered={isTapered} />
      <NativeSlider
        aria-label={label}
        aria-valuemin={range.min}
        aria-valuemax={range.max}
        aria-valuenow={Math.round(value)}
        aria-valuetext={String(Number(value.toFixed(2)))}
        minimumValue={range.min}
        maximumValue={range.max}
        step={range.step}
        // The library treats 0 as no value, which can leave the thumb at a negative minimum.
        value={value || Number.EPSILON}
        onValueChange={handleValueChange}
        tapToSeek
        minimumTrackTintColor="transparent"
        maximumTrackTintColor="transparent"
        thumbSize={THUMB_SIZE}
        thumbTintColor={isDark ? colors.text : colors.accent}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  slider: { height: MIN_TARGET_SIZE },
});
