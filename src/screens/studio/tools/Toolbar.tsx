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
  const { isTablet, isShort, isNarrow } = useWindowClass();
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
    <View
      style={[
        styles.bottomToolbar,
        isShort && styles.shortToolbar,
        isNarrow && styles.narrowToolbar,
      ]}
    >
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
      style={[styles.sideToolbar, !isTablet && styles.phoneSideToolbar]}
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
    flex: 1,
    justifyContent: 'space-between',
    padding: SPACING.md - 2,
    paddingBottom: SPACING.sm,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    backgroundColor: colors.surface,
  },
  shortToolbar: { paddingTop: 5, paddingBottom: 2 },
  narrowToolbar: {
    paddingHorizontal: SPACING.xs,
    borderTopLeftRadius: RADIUS.control + 4,
    borderTopRightRadius: RADIUS.control + 4,
  },
  tabletToolbar: { padding: SPACING.lg + 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  narrowRow: { gap: SPACING.xs },
  paintRow: { gap: SPACING.lg },
  threeWide: { flex: 3 },
  fourWide: { flex: 4 },
  eightWide: { flex: 8 },
  phoneBrushes: { width: 180 },
  sideToolbar: { flexGrow: 0, borderRadius: RADIUS.panel, backgroundColor: colors.surface },
  phoneSideToolbar: { borderRadius: RADIUS.control + 4 },
  tabletColumn: { gap: SPACING.md - 2, padding: SPACING.md + 2 },
  phoneColumn: { gap: 2, padding: 5, paddingBottom: 0 },
}));
