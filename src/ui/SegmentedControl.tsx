import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { createThemedStyles, MIN_TARGET_SIZE, RADIUS } from './theme';
import { ToolGroup } from './ToolButton';
import { Touchable } from './Touchable';

export interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  readonly label: string;
  readonly options: readonly { readonly value: Value; readonly label: string }[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
  readonly isDisabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isDisabled,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ToolGroup radioLabel={label} style={[styles.group, style]}>
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            isChecked={isChecked}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              options.length > 4 && styles.denseSegment,
              isChecked && styles.checkedSegment,
            ]}
          >
            <AppText
              variant={options.length > 4 ? 'footnote' : 'body'}
              color={isChecked ? 'accent' : 'textMuted'}
              isCentered
              maxFontSizeMultiplier={1.5}
              style={{ fontWeight: isChecked ? '700' : '500' }}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </ToolGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
  denseSegment: { flexBasis: 'auto', paddingHorizontal: 1 },
  checkedSegment: { backgroundColor: colors.accentTint, borderColor: colors.accentEdge },
}));
