import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { clamp } from '../model/ranges';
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
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** A screen reader crosses the range in at most this many swipes; the field takes exact values. */
const MAX_ADJUST_COUNT = 72;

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
  const adjustValue = (direction: 1 | -1): void => {
    const stepCount = Math.ceil((range.max - range.min) / range.step / MAX_ADJUST_COUNT);
    handleValueChange(clamp(value + direction * stepCount * range.step, range));
  };
  return (
    // The native sliders ignore `aria-*`, and iOS would announce a percentage without a name.
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={range.min}
      aria-valuemax={range.max}
      aria-valuenow={Math.round(value)}
      aria-valuetext={String(Number(value.toFixed(2)))}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        adjustValue(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      style={styles.container}
    >
      <SliderTrack range={range} value={value} isTapered={isTapered} />
      <NativeSlider
        aria-hidden
        importantForAccessibility="no"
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
