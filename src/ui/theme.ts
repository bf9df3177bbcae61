import { createContext, use } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

const DARK_COLORS = {
  background: '#0C0B10',
  surface: '#1A1921',
  surfaceRaised: '#292733',
  border: '#35323F',
  text: '#F4F2F8',
  textMuted: '#A5A1B3',
  accent: '#FFB454',
  onAccent: '#1D1404',
  accentTint: '#3A2C1A',
  accentEdge: '#8A642F',
  danger: '#FF8591',
  dangerTint: '#3D1C22',
  recording: '#FF4D5E',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.55)',
};

export type ThemeColors = Readonly<typeof DARK_COLORS>;

export interface Theme {
  readonly isDark: boolean;
  readonly colors: ThemeColors;
  readonly rimColors: Readonly<Record<'highlight' | 'shade' | 'tick' | 'indexMark', string>>;
}

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  rimColors: { highlight: '#3A3748', shade: '#22202B', tick: '#8E8A9E', indexMark: '#FFB454' },
};

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: {
    background: '#F3F0EA',
    surface: '#FFFFFF',
    surfaceRaised: '#EFEBE4',
    border: '#DDD8CE',
    text: '#1C1A22',
    textMuted: '#66626F',
    accent: '#A84B00',
    onAccent: '#FFFFFF',
    accentTint: '#FCE9D4',
    accentEdge: '#D39A6A',
    danger: '#B3202F',
    dangerTint: '#FCE4E6',
    recording: '#E02D41',
    backdrop: 'rgba(28, 26, 34, 0.45)',
    shadow: 'rgba(60, 48, 30, 0.2)',
  },
  rimColors: { highlight: '#FFFFFF', shade: '#DAD5CB', tick: '#8A8590', indexMark: '#A84B00' },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 14, panel: 22, sheet: 26, pill: 999 } as const;
export const MIN_TARGET_SIZE = 44;

export const ThemeContext = createContext<Theme>(DARK_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(getStyles: (colors: ThemeColors) => Styles): () => Styles {
  const darkStyles = StyleSheet.create(getStyles(DARK_THEME.colors));
  const lightStyles = StyleSheet.create(getStyles(LIGHT_THEME.colors));
  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
