import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAppSelector } from '../../../store/hooks';
import { OpenPanel } from './OpenPanel';

interface SlotProps {
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** Controls that give way to a panel. They keep their space, so the disc never moves. */
export function HiddenByPanel({ style, children }: SlotProps): ReactElement {
  const isHidden = useAppSelector((state) => state.editor.panel !== null);
  const [height, setHeight] = useState<number>();
  return (
    <View style={[style, isHidden && { height }]}>
      <View
        style={isHidden ? styles.hidden : styles.shown}
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.height > 0) setHeight(layout.height);
        }}
      >
        {children}
      </View>
    </View>
  );
}

/** Covers the whole screen, because the keyboard's position is known relative to the screen. */
export function PanelOverlay({ style }: Pick<SlotProps, 'style'>): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={[styles.overlay, styles.panelArea, style]}>
        <OpenPanel />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  shown: { flexShrink: 1 },
  hidden: { display: 'none' },
  overlay: { pointerEvents: 'box-none' },
  panelArea: { flex: 1 },
});
