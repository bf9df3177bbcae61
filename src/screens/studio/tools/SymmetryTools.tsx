import Asterisk from 'lucide-react-native/icons/asterisk';
import GitCommitHorizontal from 'lucide-react-native/icons/git-commit-horizontal';
import HorizontalMirror from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';
import VerticalMirror from 'lucide-react-native/icons/triangles-centerline-dashed-horizontal';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { selectActiveLayer } from '../../../store/editor/editorSelectors';
import { toggleLayerFlag } from '../../../store/editor/editThunks';
import { openRadialPanel } from '../../../store/editor/panelThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { ToolButton, ToolGroup } from '../../../ui/ToolButton';

const SWITCHES = [
  { flag: 'hMirror', label: 'H-Mirror', caption: 'H', icon: HorizontalMirror },
  { flag: 'vMirror', label: 'V-Mirror', caption: 'V', icon: VerticalMirror },
  { flag: 'central', label: 'Central', caption: 'Central', icon: GitCommitHorizontal },
] as const;

export function SymmetryTools({ style }: { readonly style?: StyleProp<ViewStyle> }): ReactElement {
  const dispatch = useAppDispatch();
  const layer = useAppSelector(selectActiveLayer);
  const isRadialOn = layer.radialCount > 1;
  return (
    <ToolGroup style={style}>
      {SWITCHES.map(({ flag, ...buttonProps }) => (
        <ToolButton
          key={flag}
          role="switch"
          isChecked={layer[flag]}
          onPress={() => dispatch(toggleLayerFlag(layer.id, flag))}
          {...buttonProps}
        />
      ))}
      <ToolButton
        role="switch"
        label="Radial"
        caption={isRadialOn ? `×${layer.radialCount}` : 'Radial'}
        accessibilityHint={isRadialOn ? `${layer.radialCount} copies` : undefined}
        icon={Asterisk}
        isChecked={isRadialOn}
        onPress={() => dispatch(openRadialPanel())}
      />
    </ToolGroup>
  );
}
