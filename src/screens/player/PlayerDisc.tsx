import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useAppSelector, useAppStore } from '../../store/hooks';
import { getPlaybackAngleDeg, selectStrobeStepCount } from '../../store/playback/playbackSelectors';
import { SPACING } from '../../ui/theme';
import { useWindowClass } from '../../ui/useWindowClass';
import { DiscCanvas } from '../canvas/DiscCanvas';
import { DiscStage } from '../canvas/DiscStage';

const GLOW_COLOR = 'rgba(255, 138, 61, 0.42)';

/** The disc in front of a lantern's glow, which brightens while it turns. */
export function PlayerDisc(): ReactElement {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const { isShort, isTablet } = useWindowClass();
  const isTurning = useAppSelector((state) => state.playback.status === 'playing');
  // Strobe also changes the angle of a stopped disc, and a render makes the canvas draw a frame.
  useAppSelector(selectStrobeStepCount);

  return (
    <DiscStage margin={isTablet ? SPACING.xxl : isShort ? SPACING.sm : SPACING.lg}>
      {(size) => (
        <View accessible role="img" aria-label={isTurning ? 'Turning disc' : 'Stopped disc'}>
          <Animated.View
            style={[
              StyleSheet.absoluteFill,
              {
                borderRadius: size / 2,
                boxShadow: `0 0 ${size / 5}px ${size / 40}px ${GLOW_COLOR}`,
                opacity: isTurning ? 1 : 0.45,
                transitionProperty: 'opacity',
                transitionDuration: 400,
              },
            ]}
          />
          <DiscCanvas
            size={size}
            variant="playback"
            getAngleDeg={(timestampMs) => getPlaybackAngleDeg(store.getState(), timestampMs)}
            isAnimating={isTurning}
            isPaused={!isFocused}
          />
        </View>
      )}
    </DiscStage>
  );
}
