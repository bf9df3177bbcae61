import type { ComponentRef, ReactElement, ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { useHaptics } from './haptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'disabled'> {
  /** The accessible name. */
  readonly label: string;
  /** `switch`, `radio` and `checkbox` expose `isChecked` and give a haptic. */
  readonly role?: 'button' | 'switch' | 'radio' | 'checkbox';
  readonly isChecked?: boolean;
  readonly isDisabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
  readonly ref?: Ref<ComponentRef<typeof View>>;
}

/** The base of every control: an accessible name, a state, and feedback on press. */
export function Touchable({
  label,
  role = 'button',
  isChecked = false,
  isDisabled = false,
  style,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const haptics = useHaptics();
  const hasState = role !== 'button';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={hasState ? isChecked : undefined}
      disabled={isDisabled}
      accessibilityShowsLargeContentViewer={!pressableProps.onLongPress}
      accessibilityLargeContentTitle={label}
      onPress={(event) => {
        if (hasState) haptics.playHaptic('selection');
        onPress?.(event);
      }}
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7, transform: [{ scale: 0.96 }] },
  disabled: { opacity: 0.38 },
});
