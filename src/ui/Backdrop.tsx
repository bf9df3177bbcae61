import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { SpringIn } from './SpringIn';
import { useTheme } from './theme';

/** Dims what is behind a sheet or dialog. Screen readers skip it and use the Close button. */
export function Backdrop({ onPress }: { readonly onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <SpringIn distance={0} style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </SpringIn>
  );
}
