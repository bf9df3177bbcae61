import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { repairDatabase } from '../../store/persistence/launchThunks';
import { saveNow } from '../../store/persistence/saveThunks';
import type { SessionState } from '../../store/persistence/sessionSlice';
import { AppText, MaxFontScale } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../ui/theme';

function getMessage({ isFileDamaged, saveFailure }: SessionState): string | null {
  if (isFileDamaged) return 'Your saved discs are damaged.';
  if (saveFailure === null) return null;
  return saveFailure === 'diskFull'
    ? 'Not saved. Free up space and keep the app open.'
    : 'Not saved yet. Keep the app open.';
}

/** Stays in view for as long as saving fails. */
export function SaveFailureNotice(): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const message = useAppSelector((state) => getMessage(state.session));
  const isFileDamaged = useAppSelector((state) => state.session.isFileDamaged);

  useEffect(() => {
    // VoiceOver does not speak a view just because it has the alert role.
    if (message !== null) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (message === null) return null;
  return (
    <View style={styles.notice}>
      <MaxFontScale value={1.3}>
        <TriangleAlert size={18} color={colors.danger} style={styles.icon} />
        <AppText role="alert" variant="footnote" style={styles.message}>
          {message}
        </AppText>
        <Button
          label={isFileDamaged ? 'Repair' : 'Retry'}
          variant="danger"
          onPress={() => (isFileDamaged ? dispatch(repairDatabase()) : dispatch(saveNow()))}
          style={styles.button}
        />
      </MaxFontScale>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    alignSelf: 'center',
    maxWidth: 440,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.sm,
    marginTop: SPACING.xs,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.dangerTint,
  },
  icon: { flexShrink: 0 },
  message: { flexShrink: 1, paddingVertical: SPACING.xs, fontWeight: '500' },
  button: { paddingHorizontal: SPACING.md },
}));
