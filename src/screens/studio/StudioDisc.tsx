import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { PAINT_RADIUS_FRACTION } from '../../model/viewport';
import { stepOneSector } from '../../store/editor/editThunks';
import { selectNextObject } from '../../store/editor/panelThunks';
import { useAppContext, useAppDispatch, useAppSelector } from '../../store/hooks';
import { DiscCanvas } from '../canvas/DiscCanvas';
import { FirstHint } from './FirstHint';
import { useDiscGesture } from './useDiscGesture';

const ACCESSIBILITY_ACTIONS = [
  { name: 'selectObject', label: 'Select an object' },
  { name: 'stepClockwise', label: 'Turn one step' },
];

export function StudioDisc({ size }: { readonly size: number }): ReactElement {
  const { studio } = useAppContext();
  const dispatch = useAppDispatch();
  const isVisible = useAppSelector((state) => state.editor.isStudioVisible);
  const gesture = useDiscGesture(size);

  useEffect(() => {
    studio.setPaintRadius((size / 2) * PAINT_RADIUS_FRACTION);
    // Positions change their meaning with the size, so a stroke must not span a resize.
    return () => studio.releasePointers();
  }, [studio, size]);

  return (
    <View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="Disc"
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            dispatch(
              nativeEvent.actionName === 'selectObject' ? selectNextObject() : stepOneSector(1),
            )
          }
        >
          <DiscCanvas testID="studio-canvas" size={size} variant="editor" isPaused={!isVisible} />
        </View>
      </GestureDetector>
      <FirstHint size={size} />
    </View>
  );
}
