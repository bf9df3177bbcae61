import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { AppText } from './AppText';
import { createThemedStyles, MIN_TARGET_SIZE, RADIUS, SPACING } from './theme';
import { Touchable } from './Touchable';

export interface SwitchRowProps {
  readonly label: string;
  readonly description?: string;
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
  readonly isDisabled?: boolean;
}

/** The whole row is one switch, so that it is one target and one stop for a screen reader. */
export function SwitchRow({
  label,
  description,
  isOn,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  // Reanimated applies Reduce Motion to its animations, but not to CSS transitions.
  const transitionDuration = useReducedMotion() ? 0 : 140;
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={description}
      isChecked={isOn}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText variant="label">{label}</AppText>
        {description && (
          <AppText variant="footnote" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      <View style={[styles.track, isOn && styles.onTrack]}>
        <Animated.View
          style={[
            styles.thumb,
            isOn && styles.onThumb,
            { transitionProperty: 'transform', transitionDuration },
          ]}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  track: { width: 50, padding: 4, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  onTrack: { backgroundColor: colors.accent },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: 11,
    backgroundColor: colors.textMuted,
    transform: [{ translateX: 0 }],
  },
  onThumb: { backgroundColor: colors.onAccent, transform: [{ translateX: 20 }] },
}));
