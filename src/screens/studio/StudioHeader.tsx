import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectDisc } from '../../store/editor/editorSelectors';
import { useAppSelector } from '../../store/hooks';
import { AppText, MaxFontScale } from '../../ui/AppText';
import { SPACING } from '../../ui/theme';
import { useWindowClass } from '../../ui/useWindowClass';
import { DisplayBadge } from './DisplayBadge';
import { HintBanner } from './HintBanner';
import { CaptureButtons, DiscsButton, HistoryButtons, OutputButtons } from './StudioActions';

export function StudioHeader(): ReactElement {
  const { isTablet, isLandscape, isShort, isNarrow } = useWindowClass();
  const title = useAppSelector((state) => selectDisc(state).title);
  return (
    <MaxFontScale value={1.3}>
      <View
        style={[
          styles.header,
          isShort && styles.shortHeader,
          isNarrow && styles.narrowHeader,
          isTablet && styles.tabletHeader,
        ]}
      >
        <DiscsButton />
        {isTablet && (
          <View style={styles.titleRow}>
            <AppText variant="title" role="heading" numberOfLines={1} style={styles.title}>
              {title}
            </AppText>
            <DisplayBadge />
            {isLandscape && <HintBanner style={styles.hint} />}
          </View>
        )}
        <HistoryButtons />
        {!isTablet && <View style={styles.titleRow} />}
        <CaptureButtons />
        <OutputButtons />
      </View>
    </MaxFontScale>
  );
}

const styles = StyleSheet.create({
  header: { height: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.sm },
  shortHeader: { height: 48 },
  narrowHeader: { paddingLeft: 0, paddingRight: SPACING.xs },
  tabletHeader: { height: 68, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  titleRow: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flexShrink: 1 },
  hint: { width: 360, marginHorizontal: 'auto' },
});
