import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { getContrastingHex, getTurntableHex } from '../../model/colors';
import { isDiscEmpty } from '../../model/disc';
import { rotatePoint } from '../../model/transform';
import { selectDisc } from '../../store/editor/editorSelectors';
import { selectCurrentHint } from '../../store/editor/hints';
import { useAppSelector } from '../../store/hooks';
import { AppText } from '../../ui/AppText';

const SPIRAL_POINTS = Array.from({ length: 200 }, (_, index) => {
  const { x, y } = rotatePoint({ x: 50 + index * 0.16, y: 0 }, index * 4.3);
  return `${x.toFixed(2)},${y.toFixed(2)}`;
}).join(' ');

/** Shown on the empty disc until the first stroke begins, unless a panel hides Auto. */
export function FirstHint({ size }: { readonly size: number }): ReactElement | null {
  const isShown = useAppSelector(
    (state) =>
      selectCurrentHint(state) === 'draw' &&
      state.editor.panel === null &&
      isDiscEmpty(selectDisc(state)),
  );
  const isAutoOn = useAppSelector((state) => selectDisc(state).isAutoOn);
  const color = useAppSelector((state) =>
    getContrastingHex(getTurntableHex(selectDisc(state).turntableColorIndex)),
  );
  if (!isShown) return null;

  const fontSize = Math.min(24, Math.max(13, size / 22));
  return (
    <View style={[StyleSheet.absoluteFill, styles.hint]}>
      <Svg
        aria-hidden
        viewBox="-100 -100 200 200"
        width={size}
        height={size}
        style={StyleSheet.absoluteFill}
      >
        <Polyline
          points={SPIRAL_POINTS}
          fill="none"
          stroke={color}
          strokeOpacity={0.16}
          strokeWidth={1.6}
          strokeLinecap="round"
        />
      </Svg>
      <AppText variant="heading" maxFontSizeMultiplier={1.3} style={{ color, fontSize }}>
        {isAutoOn ? 'Now drag' : 'Tap Auto,'}
      </AppText>
      <AppText variant="caption" style={[styles.secondLine, { color, fontSize: fontSize * 0.85 }]}>
        {isAutoOn ? 'slowly outward' : 'then drag outward'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { alignItems: 'center', justifyContent: 'center', gap: 3, pointerEvents: 'none' },
  secondLine: { opacity: 0.85 },
});
