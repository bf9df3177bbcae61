import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';

interface SettingsSectionProps {
  readonly title: string;
  readonly children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <AppText
        variant="footnote"
        color="textMuted"
        role="heading"
        aria-level={2}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.card}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: 6 },
  title: { fontWeight: '600', marginLeft: SPACING.md + 2 },
  card: {
    gap: SPACING.md,
    padding: SPACING.md + 2,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.surface,
  },
}));
