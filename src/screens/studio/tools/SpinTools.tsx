import RefreshCcw from 'lucide-react-native/icons/refresh-ccw';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { discPropertiesChanged } from '../../../store/documentSlice';
import { selectDisc } from '../../../store/editor/editorSelectors';
import { panelChanged } from '../../../store/editor/editorSlice';
import { completeHint } from '../../../store/editor/hints';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useHaptics } from '../../../ui/haptics';
import { ToolButton, ToolGroup } from '../../../ui/ToolButton';
import { RotateButton } from './RotateButton';

export function SpinTools({ style }: { readonly style?: StyleProp<ViewStyle> }): ReactElement {
  const dispatch = useAppDispatch();
  const haptics = useHaptics();
  const isAutoOn = useAppSelector((state) => selectDisc(state).isAutoOn);
  const direction = useAppSelector((state) => state.settings.spinDirection);
  const openSpinPanel = (): void => {
    haptics.playHaptic('impact');
    dispatch(panelChanged({ kind: 'spin' }));
    dispatch(completeHint('spin'));
  };
  return (
    <ToolGroup style={style}>
      <RotateButton direction={-1} />
      <ToolButton
        role="switch"
        label="Auto"
        icon={direction === 1 ? RefreshCw : RefreshCcw}
        isChecked={isAutoOn}
        onPress={() => dispatch(discPropertiesChanged({ isAutoOn: !isAutoOn }))}
        onLongPress={openSpinPanel}
        accessibilityActions={[{ name: 'openSpinPanel', label: 'Speed and frame guides' }]}
        onAccessibilityAction={openSpinPanel}
      />
      <RotateButton direction={1} />
    </ToolGroup>
  );
}
