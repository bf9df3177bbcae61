import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { setRotateButtonHeld, stepOneSector } from '../../../store/editor/editThunks';
import { useAppDispatch } from '../../../store/hooks';
import { MIN_TARGET_SIZE } from '../../../ui/theme';
import { ToolFace } from '../../../ui/ToolButton';

/** Turns the disc while held. A `Pressable` would lose its press when another finger paints. */
export function RotateButton({ direction }: { readonly direction: 1 | -1 }): ReactElement {
  const dispatch = useAppDispatch();
  const [isHeld, setIsHeld] = useState(false);
  const label = direction === 1 ? 'Rotate right' : 'Rotate left';
  const setHeld = (nextIsHeld: boolean): void => {
    setIsHeld(nextIsHeld);
    dispatch(setRotateButtonHeld(direction, nextIsHeld));
  };
  const gesture = usePanGesture({
    testID: label,
    disableReanimated: true,
    minDistance: 0,
    cancelsJSResponder: false,
    onBegin: () => setHeld(true),
    onFinalize: () => setHeld(false),
  });
  return (
    <View style={styles.button}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="button"
          aria-label={label}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={() => dispatch(stepOneSector(direction))}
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
