import { Platform } from 'react-native';
import {
  PointerType,
  usePanGesture,
  type GestureTouchEvent,
  type PanGesture,
} from 'react-native-gesture-handler';

import type { Point } from '../../model/records';
import { useAppContext } from '../../store/hooks';

/**
 * Forwards every pointer on a square view of side `size` to the Studio runtime. The callbacks run
 * on the JavaScript thread, which also records the frames, so paint and rotation stay in step.
 *
 * It is a pan gesture because only that reports stylus pressure; its translation is not used.
 */
export function useDiscGesture(size: number): PanGesture {
  const { studio } = useAppContext();
  const getPosition = ({ x, y }: Point): Point => ({ x: x - size / 2, y: y - size / 2 });

  const handleDown = ({ changedTouches, pointerType }: GestureTouchEvent): void => {
    // Android sends this event before it updates `pointerType`, so the value is the previous
    // gesture's. There the pressure in `onBegin` identifies the stylus.
    const isStylus = Platform.OS !== 'android' && pointerType === PointerType.STYLUS;
    for (const touch of changedTouches) {
      studio.handleInput({
        type: 'down',
        pointerId: touch.id,
        position: getPosition(touch),
        isStylus,
      });
    }
  };
  const handleMove = ({ changedTouches }: GestureTouchEvent): void => {
    for (const touch of changedTouches) {
      studio.handleInput({ type: 'move', pointerId: touch.id, position: getPosition(touch) });
    }
  };
  const handleUp = (event: GestureTouchEvent): void => {
    handleMove(event);
    for (const { id } of event.changedTouches) studio.handleInput({ type: 'up', pointerId: id });
  };
  const handleCancel = ({ changedTouches }: GestureTouchEvent): void => {
    for (const { id } of changedTouches) studio.cancelPointer(id);
  };
  const handlePressure = ({ stylusData }: { stylusData?: { pressure: number } }): void => {
    if (stylusData) studio.handleInput({ type: 'pressure', pressure: stylusData.pressure });
  };

  return usePanGesture({
    testID: 'disc',
    disableReanimated: true,
    minDistance: 0,
    // Otherwise starting a stroke would cancel a control that another finger is pressing.
    cancelsJSResponder: false,
    onTouchesDown: handleDown,
    onTouchesMove: handleMove,
    onTouchesUp: handleUp,
    onTouchesCancel: handleCancel,
    onBegin: handlePressure,
    onUpdate: handlePressure,
  });
}
