import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, MaxFontScale } from './AppText';
import { Backdrop } from './Backdrop';
import { IconButton } from './Button';
import { SpringIn } from './SpringIn';
import { createThemedStyles, RADIUS, SPACING } from './theme';
import { useWindowClass } from './useWindowClass';

export interface SheetProps {
  readonly title: string;
  readonly onClose: () => void;
  /** A picture above the content, or beside it on a phone in landscape. */
  readonly preview?: ReactNode;
  /** Stays in view while the content scrolls. */
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

/** The content of a `transparentModal` route: a bottom sheet on phones and a card on tablets. */
export function Sheet({ title, onClose, preview, footer, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTablet, isLandscape, isShort } = useWindowClass();
  const isSideBySide = isLandscape && !isTablet;
  const previewView = preview && (
    <View style={[styles.preview, isSideBySide && styles.sidePreview]}>{preview}</View>
  );
  return (
    <View
      style={[
        styles.screen,
        isTablet && styles.centeredScreen,
        {
          paddingTop: insets.top + SPACING.sm,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <Backdrop onPress={onClose} />
      <SpringIn
        distance={80}
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          isSideBySide && styles.wideSheet,
          isTablet ? styles.card : { paddingBottom: Math.max(insets.bottom, SPACING.md) },
        ]}
      >
        {isSideBySide && previewView}
        <View style={[styles.column, isSideBySide && styles.sideColumn]}>
          <View style={styles.header}>
            <AppText variant="title" role="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton label="Close" icon={X} variant="secondary" onPress={onClose} />
          </View>
          {!isShort && !isSideBySide && previewView}
          <ScrollView
            tabIndex={0}
            style={!isSideBySide && styles.scroll}
            contentContainerStyle={styles.content}
          >
            {/* A small phone needs the preview's space for the content, so there it scrolls away. */}
            {isShort && !isSideBySide && previewView}
            {children}
          </ScrollView>
          {footer && (
            <View style={styles.footer}>
              <MaxFontScale value={1.4}>{footer}</MaxFontScale>
            </View>
          )}
        </View>
      </SpringIn>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centeredScreen: { justifyContent: 'center', paddingBottom: SPACING.xl },
  sheet: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  wideSheet: { maxWidth: 740, flexDirection: 'row', paddingLeft: SPACING.xl },
  card: { borderRadius: RADIUS.sheet, padding: SPACING.sm, paddingBottom: SPACING.xl },
  column: { flexShrink: 1 },
  sideColumn: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
  preview: { alignItems: 'center', justifyContent: 'center', paddingVertical: SPACING.sm },
  sidePreview: { paddingTop: SPACING.xl, paddingRight: SPACING.sm },
  scroll: { flexGrow: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
}));
