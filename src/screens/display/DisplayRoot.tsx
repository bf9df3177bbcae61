import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { useAppSelector, useAppStore } from '../../store/hooks';
import { getPlaybackAngleDeg, selectIsPlaying } from '../../store/playback/playbackSelectors';
import { DARK_THEME, ThemeContext } from '../../ui/theme';
import { DiscCanvas } from '../canvas/DiscCanvas';
import { DiscStage } from '../canvas/DiscStage';

/**
 * The largest raster size. Skia multiplies a canvas's size by the pixel ratio of the device's own
 * screen, so without a cap an iPhone would draw 6,480 px for a 4K display.
 */
const MAX_CANVAS_SIZE_PX = 1536;

function PresentedDisc({ size }: { readonly size: number }): ReactElement {
  const store = useAppStore();
  const isPlaying = useAppSelector(selectIsPlaying);
  const canvasSize = Math.min(size, Math.floor(MAX_CANVAS_SIZE_PX / PixelRatio.get()));

  function getPlayerAngleDeg(timestampMs: number): number {
    return getPlaybackAngleDeg(store.getState(), timestampMs);
  }

  return (
    <View testID="display-disc" style={{ transform: [{ scale: size / canvasSize }] }}>
      <DiscCanvas
        size={canvasSize}
        variant={isPlaying ? 'playback' : 'presentation'}
        getAngleDeg={isPlaying ? getPlayerAngleDeg : undefined}
        isAnimating={isPlaying}
      />
    </View>
  );
}

/** Everything that an external display shows. It is dark in both themes, to spare a dim room. */
export function DisplayRoot(): ReactElement {
  return (
    <ThemeContext value={DARK_THEME}>
      <DiscStage style={styles.stage}>{(size) => <PresentedDisc size={size} />}</DiscStage>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  // Pure black merges with a TV's letterbox bars and casts no rectangle from a projector.
  stage: { backgroundColor: '#000000' },
});
