import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ToolButton, type ToolButtonProps } from '../../../ui/ToolButton';
import { useWindowClass } from '../../../ui/useWindowClass';

/** A tool button sized for a panel's row, or for its grid in landscape. */
export function PanelTool(props: ToolButtonProps): ReactElement {
  const { isLandscape, isNarrow } = useWindowClass();
  const rowStyle = [styles.rowTool, isNarrow && styles.narrowRowTool];
  return <ToolButton {...props} style={isLandscape ? styles.gridTool : rowStyle} />;
}

const styles = StyleSheet.create({
  gridTool: { flexGrow: 0, flexBasis: '25%' },
  rowTool: { flexBasis: 'auto', flexShrink: 0 },
  // Cuts the last visible tool in half, which shows that the row scrolls.
  narrowRowTool: { minWidth: 47 },
});
