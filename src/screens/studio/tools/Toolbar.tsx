import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles, RADIUS, SPACING } from '../../../ui/theme';
import { useWindowClass } from '../../../ui/useWindowClass';
import { BrushKindTools, BrushSizeSlider, PaintSwatches } from './BrushTools';
import { SpinTools } from './SpinTools';
import { SymmetryTools } from './SymmetryTools';

/** Below the disc: three rows on a phone, two on a tablet. */
export function BottomToolbar(): ReactElement {
  const styles = useStyles();
  const { isTablet, isNarrow } = useWindowClass();
  if (isTablet) {
    return (
      <View style={[styles.bottomToolbar, styles.tabletToolbar]}>
        <View style={styles.row}>
          <SpinTools style={styles.threeWide} />
          <SymmetryTools style={styles.fourWide} />
          <BrushKindTools style={styles.fourWide} />
        </View>
        <View style={[styles.row, styles.paintRow]}>
          <BrushSizeSlider style={styles.threeWide} />
          <View style={styles.eightWide}>
            <PaintSwatches columnCount={12} />
          </View>
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.bottomToolbar, isNarrow && styles.narrowToolbar]}>
      <View style={[styles.row, isNarrow && styles.narrowRow]}>
        <SpinTools style={styles.threeWide} />
        <SymmetryTools style={styles.fourWide} />
      </View>
      <View style={[styles.row, isNarrow && styles.narrowRow]}>
        <BrushKindTools style={styles.phoneBrushes} />
        <BrushSizeSlider style={styles.threeWide} />
      </View>
      <PaintSwatches />
    </View>
  );
}

/** Beside the disc, in landscape. */
export function SideToolbar(): ReactElement {
  const styles = useStyles();
  const { isTablet } = useWindowClass();
  return (
    <ScrollView
      style={styles.sideToolbar}
      contentContainerStyle={isTablet ? styles.tabletColumn : styles.phoneColumn}
    >
      <SpinTools />
      <SymmetryTools />
      <BrushKindTools />
      <BrushSizeSlider />
      <PaintSwatches columnCount={isTablet ? 4 : 6} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bottomToolbar: {
    gap: SPACING.sm,
    padding: SPACING.md - 2,
    paddingBottom: SPACING.sm,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    backgroundColor: colors.surface,
  },
  narrowToolbar: { gap: SPACING.xs, padding: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: 2 },
  tabletToolbar: { gap: SPACING.md, padding: SPACING.lg + 4, paddingBottom: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  narrowRow: { gap: SPACING.xs },
  paintRow: { gap: SPACING.lg },
  threeWide: { flex: 3 },
  fourWide: { flex: 4 },
  eightWide: { flex: 8 },
  phoneBrushes: { width: 180 },
  sideToolbar: { flexGrow: 0, borderRadius: RADIUS.panel, backgroundColor: colors.surface },
  tabletColumn: { gap: SPACING.md - 2, padding: SPACING.md + 2 },
  phoneColumn: { gap: 3, padding: 6, paddingBottom: 2 },
}));
