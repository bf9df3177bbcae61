import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { MIN_TARGET_SIZE, RADIUS, SPACING, useTheme, type ThemeColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'quiet' | 'danger';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { fill?: keyof ThemeColors; content: keyof ThemeColors }
> = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'surfaceRaised', content: 'text' },
  plain: { content: 'accent' },
  quiet: { content: 'textMuted' },
  danger: { fill: 'dangerTint', content: 'danger' },
};

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  readonly variant?: ButtonVariant;
  readonly icon?: LucideIcon;
}

export function Button({
  variant = 'secondary',
  icon: Icon,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      {...props}
      style={[styles.button, fill ? { backgroundColor: colors[fill] } : styles.unfilled, style]}
    >
      {Icon && <Icon size={18} color={colors[content]} style={styles.icon} />}
      <AppText variant="label" color={content} isCentered style={styles.text}>
        {props.label}
      </AppText>
    </Touchable>
  );
}

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  readonly icon: LucideIcon;
  readonly variant?: ButtonVariant;
  readonly size?: number;
  readonly isIconFilled?: boolean;
}

/** A round button. Without a `variant` it is only the icon, in the text color. */
export function IconButton({
  icon: Icon,
  variant,
  size = MIN_TARGET_SIZE,
  isIconFilled = false,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = variant
    ? VARIANT_COLORS[variant]
    : { fill: undefined, content: 'text' as const };
  return (
    <Touchable
      {...props}
      style={[
        styles.iconButton,
        { width: size, height: size },
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      <Icon
        size={Math.round(size * (isIconFilled ? 0.4 : 0.5))}
        color={colors[content]}
        fill={isIconFilled ? colors[content] : 'none'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  unfilled: { paddingHorizontal: SPACING.sm },
  icon: { flexShrink: 0 },
  text: { flexShrink: 1 },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
