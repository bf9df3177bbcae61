import { createContext, use, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme, type ThemeColors } from './theme';

const VARIANT_STYLES = StyleSheet.create({
  title: { fontSize: 22, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 17, fontWeight: '700', letterSpacing: -0.2 },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 15, fontWeight: '600' },
  footnote: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 11, fontWeight: '500' },
});

/** Captions sit in toolbars of a fixed height; the system's large content viewer shows them larger. */
const MAX_FONT_SCALES = { title: 1.6, heading: 2, body: 2, label: 2, footnote: 2, caption: 1.2 };

/** Lowers the largest font scale inside a bar or notice that does not scroll. */
export const MaxFontScale = createContext(Infinity);

export interface AppTextProps extends TextProps {
  readonly variant?: keyof typeof VARIANT_STYLES;
  readonly color?: keyof ThemeColors;
  readonly isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = Math.min(
    maxFontSizeMultiplier ?? MAX_FONT_SCALES[variant],
    use(MaxFontScale),
  );
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        VARIANT_STYLES[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
