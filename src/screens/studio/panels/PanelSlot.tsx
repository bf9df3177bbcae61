import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useAppSelector } from '../../../store/hooks';
import { OpenPanel } from './OpenPanel';

interface SlotProps {
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** Controls that give way to a panel. Their parent needs a fixed size, or the disc would move. */
export function HiddenByPanel({ style, children }: SlotProps): ReactElement {
  const isHidden = useAppSelector((state) => state.editor.panel !== null);
  return <View style={[style, isHidden && styles.hidden]}>{children}</View>;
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
  hidden: { display: 'none' },
  overlay: { pointerEvents: 'box-none' },
  panelArea: { flex: 1 },
});
