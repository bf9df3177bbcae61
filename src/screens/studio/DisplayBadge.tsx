import Tv from 'lucide-react-native/icons/tv';
import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { SpringIn } from '../../ui/SpringIn';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../ui/theme';

const LABEL = 'On TV';

interface DisplayBadgeProps {
  /** Stacks the icon and the text in the width of one header button. */
  readonly isCompact?: boolean;
}

export function DisplayBadge({ isCompact }: DisplayBadgeProps): ReactElement | null {
  const isConnected = useAppSelector((state) => state.display.isConnected);
  const styles = useStyles();
  const { colors } = useTheme();
  if (!isConnected) return null;
  return (
    <SpringIn
      accessible
      role="status"
      aria-label={LABEL}
      distance={6}
      style={[styles.badge, isCompact && styles.compactBadge]}
    >
      <Tv size={16} color={colors.accent} />
      <AppText
        variant={isCompact ? 'caption' : 'footnote'}
        color="accent"
        maxFontSizeMultiplier={isCompact ? 1 : 1.3}
        style={styles.label}
      >
        {LABEL}
      </AppText>
    </SpringIn>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
    pointerEvents: 'none',
  },
  compactBadge: {
    width: 40,
    height: 40,
    flexDirection: 'column',
    justifyContent: 'center',
    gap: 0,
    paddingHorizontal: 0,
    borderRadius: RADIUS.control - 2,
  },
  label: { fontWeight: '600' },
}));
