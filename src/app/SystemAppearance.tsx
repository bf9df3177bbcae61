import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';

import { useAppContext, useAppSelector } from '../store/hooks';
import { useTheme } from '../ui/theme';

/** Applies the app's theme to the parts of the screen that the system draws. */
export function SystemAppearance(): ReactElement {
  const { appearance } = useAppContext().services;
  const preference = useAppSelector((state) => state.settings.theme);
  const { isDark, colors } = useTheme();

  useEffect(() => appearance.setThemePreference(preference), [appearance, preference]);
  useEffect(() => appearance.setWindowColor(colors.background), [appearance, colors.background]);

  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}
