import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectDisc } from '../../store/editor/editorSelectors';
import { useAppSelector } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { SPACING } from '../../ui/theme';
import { useWindowClass } from '../../ui/useWindowClass';
import { DisplayBadge } from './DisplayBadge';
import { DiscsButton, HistoryButtons, OutputButtons } from './StudioActions';

export function StudioHeader(): ReactElement {
  const { isTablet, isShort } = useWindowClass();
  const title = useAppSelector((state) => selectDisc(state).title);
  return (
    <View style={[styles.header, isShort && styles.shortHeader, isTablet && styles.tabletHeader]}>
      <DiscsButton />
      {isTablet && (
        <View style={styles.titleRow}>
          <AppText variant="title" role="heading" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          <DisplayBadge />
        </View>
      )}
      <HistoryButtons />
      {!isTablet && <View style={styles.titleRow} />}
      <OutputButtons />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { height: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.sm },
  shortHeader: { height: 48 },
  tabletHeader: { height: 68, gap: SPACING.sm, paddingHorizontal: SPACING.lg + 4 },
  titleRow: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  title: { flexShrink: 1 },
});
