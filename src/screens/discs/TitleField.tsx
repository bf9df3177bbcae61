import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { MAX_TITLE_LENGTH } from '../../model/discTitle';
import { AppText } from '../../ui/AppText';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../ui/theme';

interface TitleFieldProps {
  readonly text: string;
  readonly isValid: boolean;
  readonly onChangeText: (text: string) => void;
  readonly onSubmit: () => void;
}

export function TitleField({
  text,
  isValid,
  onChangeText,
  onSubmit,
}: TitleFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <View style={styles.field}>
      <TextInput
        aria-label="Disc name"
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        maxLength={MAX_TITLE_LENGTH}
        placeholder="Disc name"
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
        disableFullscreenUI
        style={[styles.input, !isValid && styles.invalidInput]}
      />
      {!isValid && (
        <AppText role="alert" variant="footnote" color="danger">
          Give the disc a name.
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.xs, marginVertical: SPACING.sm },
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.accent,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.surfaceRaised,
    color: colors.text,
    fontSize: 17,
  },
  invalidInput: { borderColor: colors.danger },
}));
