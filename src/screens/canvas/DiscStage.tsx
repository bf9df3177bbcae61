import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

export interface DiscStageProps {
  /** The least space around the disc, in pt. */
  readonly margin?: number;
  readonly style?: StyleProp<ViewStyle>;
  /** Receives the side of the largest square that fits. */
  readonly children: (size: number) => ReactNode;
}

/** Takes the free space and centers a disc in it. The disc never affects the layout. */
export function DiscStage({ margin = 8, style, children }: DiscStageProps): ReactElement {
  const [side, setSide] = useState(0);
  const size = Math.floor(side - 2 * margin);
  return (
    <View
      testID="disc-stage"
      style={[styles.stage, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen reports a size of 0; keeping the canvas avoids a blank frame on return.
        if (layout.width > 0) setSide(Math.min(layout.width, layout.height));
      }}
    >
      <View style={[StyleSheet.absoluteFill, styles.content]}>{size > 0 && children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  content: { alignItems: 'center', justifyContent: 'center' },
});
