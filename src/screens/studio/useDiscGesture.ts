import {
  PointerType,
  useManualGesture,
  usePanGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import type { GestureTouchEvent } from 'react-native-gesture-handler';

import type { Point } from '../../model/records';
import { useAppContext } from '../../store/hooks';

/**
 * Forwards every pointer on a square view of side `size` to the Studio runtime. The callbacks run
 * on the JavaScript thread, which also records the frames, so paint and rotation stay in step.
 */
export function useDiscGesture(size: number): ReturnType<typeof useSimultaneousGestures> {
  const { studio } = useAppContext();
  const getPosition = ({ x, y }: Point): Point => ({ x: x - size / 2, y: y - size / 2 });

  const handleMove = ({ changedTouches }: GestureTouchEvent): void => {
    for (const touch of changedTouches) {
      studio.handleInput({ type: 'move', pointerId: touch.id, position: getPosition(touch) });
    }
  };
  const handleUp = ({ changedTouches }: GestureTouchEvent): void => {
    for (const touch of changedTouches) studio.handleInput({ type: 'up', pointerId: touch.id });
  };
  const handlePressure = ({ stylusData }: { stylusData?: { pressure: number } }): void => {
    if (stylusData) studio.handleInput({ type: 'pressure', pressure: stylusData.pressure });
  };

  const touches = useManualGesture({
    testID: 'disc-touches',
    disableReanimated: true,
    onTouchesDown: ({ changedTouches, pointerType }) => {
      const isStylus = pointerType === PointerType.STYLUS;
      for (const touch of changedTouches) {
        studio.handleInput({
          type: 'down',
          pointerId: touch.id,
          position: getPosition(touch),
          isStylus,
        });
      }
    },
    onTouchesMove: handleMove,
    onTouchesUp: (event) => {
      handleMove(event);
      handleUp(event);
    },
    onTouchesCancel: handleUp,
  });
  // Touch events carry no pressure; only a pan gesture reports it.
  const pressure = usePanGesture({
    testID: 'disc-pressure',
    disableReanimated: true,
    minDistance: 0,
    // Otherwise starting a stroke would cancel a control that another finger is pressing.
    cancelsJSResponder: false,
    onBegin: handlePressure,
    onUpdate: handlePressure,
  });
  return useSimultaneousGestures(touches, pressure);
}
