import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { setRotateButtonHeld, stepOneSector } from '../../../store/editor/editThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { MIN_TARGET_SIZE } from '../../../ui/theme';
import { ToolFace } from '../../../ui/ToolButton';

/** Turns the disc while held. A `Pressable` would lose its press when another finger paints. */
export function RotateButton({ direction }: { readonly direction: 1 | -1 }): ReactElement {
  const dispatch = useAppDispatch();
  const [isHeld, setIsHeld] = useState(false);
  const label = direction === 1 ? 'Rotate right' : 'Rotate left';

  // A button that is hidden by a panel or unmounted loses its native view, and with it `onFinalize`.
  const isPanelOpen = useAppSelector((state) => state.editor.panel !== null);
  if (isHeld && isPanelOpen) setIsHeld(false);
  useEffect(() => {
    if (!isHeld) return;
    dispatch(setRotateButtonHeld(direction, true));
    return () => dispatch(setRotateButtonHeld(direction, false));
  }, [dispatch, direction, isHeld]);

  const turnOneStep = (): void => dispatch(stepOneSector(direction));
  const gesture = usePanGesture({
    testID: label,
    disableReanimated: true,
    minDistance: 0,
    cancelsJSResponder: false,
    onBegin: () => setIsHeld(true),
    onFinalize: () => setIsHeld(false),
  });
  return (
    <View style={styles.button}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="button"
          aria-label={label}
          // A double tap arrives as `activate` from TalkBack and as a tap from VoiceOver.
          accessibilityActions={[{ name: 'activate', label: 'Turn one step' }]}
          onAccessibilityAction={turnOneStep}
          onAccessibilityTap={turnOneStep}
        >
          <ToolFace
            icon={direction === 1 ? RotateCw : RotateCcw}
            caption={direction === 1 ? 'Right' : 'Left'}
            isActive={isHeld}
          />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexBasis: MIN_TARGET_SIZE } });
