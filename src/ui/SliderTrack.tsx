import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { clamp, type NumberRange } from '../model/ranges';
import { MIN_TARGET_SIZE, useTheme } from './theme';

export interface SliderTrackProps {
  readonly range: NumberRange;
  readonly value: number;
  /** Thickens the track toward its maximum, for a value that is a width. */
  readonly isTapered?: boolean;
}

/** The distance from each end of the slider to the center of the thumb at that end. */
const THUMB_INSET = 10;

/** Drawn behind the native thumb. It is filled from zero, or from the minimum, up to `value`. */
export function SliderTrack({ range, value, isTapered }: SliderTrackProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  function getCap(capValue: number): { x: number; radius: number } {
    const fraction = (clamp(capValue, range) - range.min) / (range.max - range.min || 1);
    return {
      x: THUMB_INSET + fraction * (width - 2 * THUMB_INSET),
      radius: isTapered ? 1.5 + 5.5 * fraction : 3,
    };
  }
  function createPath(startValue: number, endValue: number): string {
    const start = getCap(startValue);
    const end = getCap(endValue);
    return [
      `M${start.x} ${start.radius} A${start.radius} ${start.radius} 0 0 1 ${start.x} ${-start.radius}`,
      `L${end.x} ${-end.radius} A${end.radius} ${end.radius} 0 0 1 ${end.x} ${end.radius}Z`,
    ].join('');
  }

  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.track]}
      onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width)}
    >
      {width > 0 && (
        <Svg
          viewBox={`0 ${-MIN_TARGET_SIZE / 2} ${width} ${MIN_TARGET_SIZE}`}
          width="100%"
          height="100%"
        >
          <Path d={createPath(range.min, range.max)} fill={colors.border} />
          <Path d={createPath(Math.min(0, value), Math.max(0, value))} fill={colors.accent} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ track: { pointerEvents: 'none' } });
