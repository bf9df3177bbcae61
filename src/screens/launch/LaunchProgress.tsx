import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Screen } from '../../ui/Screen';
import { SPACING, useTheme } from '../../ui/theme';

export function LaunchProgress(): ReactElement {
  const { colors } = useTheme();
  return (
    <Screen>
      <View style={styles.content}>
        <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} />
        <AppText color="textMuted">Opening your disc…</AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
});
