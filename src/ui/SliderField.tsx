import { useState, type ReactElement } from 'react';
import { Platform, TextInput, View } from 'react-native';

import { parseNumber } from '../model/parseNumber';
import { AppText } from './AppText';
import { Slider, type SliderProps } from './Slider';
import { createThemedStyles, MIN_TARGET_SIZE, SPACING, useTheme } from './theme';

export interface SliderFieldProps extends SliderProps {
  /** Visible text before the slider. */
  readonly caption?: string;
  readonly unit?: string;
}

interface Draft {
  readonly text: string;
  /** The value before typing began. Invalid text restores it, so "25" does not leave 2 behind. */
  readonly initialValue: number;
  readonly value: number;
  readonly message?: string;
}

/** The text before a control. Captions have one width, so that the controls below each other align. */
export function FieldCaption({ children }: { readonly children: string }): ReactElement {
  const styles = useStyles();
  return (
    <AppText
      variant="footnote"
      color="textMuted"
      maxFontSizeMultiplier={1.3}
      style={styles.caption}
    >
      {children}
    </AppText>
  );
}

/** A value that can be dragged or typed. Invalid text gets a message and changes nothing. */
export function SliderField({ caption, unit, ...sliderProps }: SliderFieldProps): ReactElement {
  const { label, range, value, onChange } = sliderProps;
  const styles = useStyles();
  const { isDark } = useTheme();
  // Typed text is shown until the value is changed by other means.
  const [draft, setDraft] = useState<Draft | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  const currentDraft = draft?.value === value ? draft : null;

  const handleChangeText = (text: string): void => {
    const initialValue = currentDraft?.initialValue ?? value;
    const nextDraft = { text, initialValue, value: initialValue, ...parseNumber(text, range) };
    setDraft(nextDraft);
    if (nextDraft.value !== value) onChange(nextDraft.value);
  };
  return (
    <View>
      <View style={styles.row}>
        {caption && <FieldCaption>{caption}</FieldCaption>}
        <Slider {...sliderProps} />
        <View
          style={[
            styles.field,
            isFocused && styles.focusedField,
            currentDraft?.message !== undefined && styles.invalidField,
          ]}
        >
          <TextInput
            aria-label={`${label} value`}
            value={currentDraft?.text ?? String(Number(value.toFixed(range.step < 0.1 ? 2 : 1)))}
            onChangeText={handleChangeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            // The decimal pad of iOS has no minus sign and no return key.
            keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            returnKeyType="done"
            autoCorrect={false}
            disableFullscreenUI
            selectTextOnFocus
            maxFontSizeMultiplier={1.2}
            style={[styles.input, unit === undefined && styles.centeredInput]}
          />
          {unit && (
            <AppText
              variant="footnote"
              color="textMuted"
              maxFontSizeMultiplier={1.2}
              style={styles.unit}
            >
              {unit}
            </AppText>
          )}
        </View>
      </View>
      {currentDraft?.message && (
        <AppText role="alert" variant="footnote" color="danger" style={styles.message}>
          {currentDraft.message}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  caption: { minWidth: 52 },
  field: {
    width: 76,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceRaised,
  },
  focusedField: { borderColor: colors.accent },
  invalidField: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    height: MIN_TARGET_SIZE,
    marginVertical: -1.5,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontSize: 16,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
  },
  centeredInput: { textAlign: 'center' },
  unit: { minWidth: 24, paddingLeft: 3 },
  message: { textAlign: 'right', paddingTop: SPACING.xs },
}));
