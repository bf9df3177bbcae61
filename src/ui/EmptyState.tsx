import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { createThemedStyles, RADIUS, SPACING, useTheme } from './theme';

export interface EmptyStateProps {
  readonly icon: LucideIcon;
  readonly title: string;
  /** Says what to do next. */
  readonly message: string;
  /** Buttons. */
  readonly children?: ReactNode;
}

/** Stands in for content that is missing or failed to load. */
export function EmptyState({
  icon: Icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        <Icon size={30} color={colors.accent} strokeWidth={1.8} />
      </View>
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  badge: {
    padding: 20,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
  },
  message: { maxWidth: 320, marginBottom: SPACING.sm },
}));
