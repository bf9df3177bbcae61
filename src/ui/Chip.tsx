import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { createThemedStyles, MIN_TARGET_SIZE, RADIUS, SPACING, useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

export interface ChipProps extends Omit<TouchableProps, 'children'> {
  readonly icon?: LucideIcon;
  /** For a chip on a sheet, which has the chip's usual color. */
  readonly isRaised?: boolean;
}

/** A pill that is highlighted while `isChecked`. A long label is truncated. */
export function Chip({ icon: Icon, isRaised, style, ...props }: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = props.isChecked ? 'accent' : 'text';
  return (
    <Touchable
      {...props}
      style={[
        styles.chip,
        isRaised && styles.raisedChip,
        props.isChecked && styles.checkedChip,
        style,
      ]}
    >
      {Icon && <Icon size={17} color={colors[color]} style={styles.icon} />}
      <AppText variant="label" color={color} numberOfLines={1} style={styles.text}>
        {props.label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg - 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.surface,
  },
  raisedChip: { backgroundColor: colors.surfaceRaised },
  checkedChip: { backgroundColor: colors.accentTint, borderColor: colors.accentEdge },
  icon: { flexShrink: 0 },
  text: { flexShrink: 1 },
}));
