import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { createThemedStyles, MIN_TARGET_SIZE, RADIUS, useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';
import { useWindowClass } from './useWindowClass';

export interface ToolFaceProps {
  readonly icon: LucideIcon;
  readonly caption: string;
  readonly isActive: boolean;
}

/** The look of a tool button, for controls that handle their own gestures. */
export function ToolFace({ icon: Icon, caption, isActive }: ToolFaceProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isShort } = useWindowClass();
  return (
    <View style={[styles.face, isShort && styles.shortFace, isActive && styles.activeFace]}>
      <Icon
        size={isShort ? 18 : 20}
        color={isActive ? colors.accent : colors.text}
        strokeWidth={isActive ? 2.4 : 1.8}
      />
      <AppText
        variant="caption"
        color={isActive ? 'accent' : 'textMuted'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={isActive && styles.activeCaption}
      >
        {caption}
      </AppText>
    </View>
  );
}

export interface ToolButtonProps extends Omit<TouchableProps, 'children'> {
  readonly icon: LucideIcon;
  /** The visible text, if it differs from `label`. */
  readonly caption?: string;
}

/** An icon above a caption. It is highlighted while `isChecked`. */
export function ToolButton({ icon, caption, style, ...props }: ToolButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.button, style]}>
      <ToolFace icon={icon} caption={caption ?? props.label} isActive={props.isChecked ?? false} />
    </Touchable>
  );
}

interface ToolGroupProps {
  /** Makes the group a radio group with this accessible name. */
  readonly radioLabel?: string;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

export function ToolGroup({ radioLabel, style, children }: ToolGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      role={radioLabel ? 'radiogroup' : undefined}
      aria-label={radioLabel}
      style={[styles.group, style]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { flexGrow: 1, flexBasis: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  face: {
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
  shortFace: { minHeight: MIN_TARGET_SIZE, gap: 1 },
  activeFace: { backgroundColor: colors.accentTint, borderColor: colors.accentEdge },
  activeCaption: { fontWeight: '700' },
  group: {
    flexDirection: 'row',
    backgroundColor: colors.surfaceRaised,
    borderRadius: RADIUS.control,
  },
}));
