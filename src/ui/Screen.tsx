import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, MaxFontScale } from './AppText';
import { createThemedStyles, SPACING } from './theme';
import { useWindowClass } from './useWindowClass';

/** A screen's background, clear of the status bar and of cutouts at the sides. */
export function Screen({ children }: { readonly children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

export interface ScreenHeaderProps {
  readonly title: string;
  readonly leading?: ReactNode;
  /** Buttons at the trailing edge. */
  readonly children?: ReactNode;
}

export function ScreenHeader({ title, leading, children }: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const { isTablet, isShort } = useWindowClass();
  return (
    <View style={[styles.header, isShort && styles.shortHeader, isTablet && styles.tabletHeader]}>
      {leading}
      <AppText
        variant="title"
        role="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[styles.title, !leading && styles.firstTitle]}
      >
        {title}
      </AppText>
      <MaxFontScale value={1.2}>{children}</MaxFontScale>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  shortHeader: { minHeight: 52 },
  tabletHeader: { minHeight: 68, paddingHorizontal: SPACING.lg },
  title: { flex: 1 },
  firstTitle: { marginLeft: SPACING.sm },
}));
