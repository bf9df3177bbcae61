import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';

import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { Button, type ButtonProps } from './Button';
import { SpringIn } from './SpringIn';
import { createThemedStyles, RADIUS, SPACING } from './theme';

export interface DialogProps {
  readonly title: string;
  readonly message?: string;
  /** Stacked above the button that dismisses the dialog. */
  readonly actions?: readonly ButtonProps[];
  readonly dismissLabel?: string;
  /** Also called by the backdrop and by Android's Back. */
  readonly onDismiss: () => void;
  readonly children?: ReactNode;
}

/** A question or notice above everything else. It is open for as long as it is rendered. */
export function Dialog({
  title,
  message,
  actions = [],
  dismissLabel = 'Cancel',
  onDismiss,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <Backdrop onPress={onDismiss} />
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <SpringIn onAccessibilityEscape={onDismiss} style={styles.dialog}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <AppText variant="heading" role="heading" isCentered>
              {title}
            </AppText>
            {message && (
              <AppText color="textMuted" isCentered style={styles.message}>
                {message}
              </AppText>
            )}
            {children}
            {actions.map((action) => (
              <Button key={action.label} variant="primary" {...action} />
            ))}
            <Button label={dismissLabel} onPress={onDismiss} />
          </ScrollView>
        </SpringIn>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  dialog: {
    width: '86%',
    maxWidth: 360,
    maxHeight: '90%',
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl - 4, paddingTop: SPACING.xl },
  message: { marginBottom: SPACING.sm },
}));
