import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

export interface SpringInProps extends ViewProps {
  /** The view rises by this many pt as it fades in. */
  readonly distance?: number;
}

/** Animates its children in once. Reanimated skips the animation when Reduce Motion is on. */
export function SpringIn({ distance = 24, style, ...viewProps }: SpringInProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withSpring(1, { duration: 220, dampingRatio: 0.9 }));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 2),
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));
  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
