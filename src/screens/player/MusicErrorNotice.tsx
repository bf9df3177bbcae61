import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { MUSIC_FILE_LIMIT_MB } from '../../model/music';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { type MusicError, musicErrorDismissed } from '../../store/music/musicSlice';
import { AppText, MaxFontScale } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { SpringIn } from '../../ui/SpringIn';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../ui/theme';

const MESSAGES: Record<MusicError['kind'], { title: string; advice: string }> = {
  unreadable: { title: "This file can't be played", advice: 'Try an MP3, M4A, WAV or FLAC file.' },
  tooLarge: {
    title: 'This file is too large',
    advice: `Choose a file under ${MUSIC_FILE_LIMIT_MB} MB.`,
  },
  outOfSpace: { title: 'Not enough space', advice: 'Free up some storage and try again.' },
  missing: {
    title: 'This track is missing',
    advice: 'Music is off. Import the file again to play it.',
  },
};

/** Floats over the bottom of the disc's area, so that nothing moves when it appears. */
export function MusicErrorNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const { colors } = useTheme();
  const error = useAppSelector((state) => state.music.error);

  // VoiceOver does not announce a view with the alert role.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(MESSAGES[error.kind].title);
  }, [error]);

  if (!error) return null;
  const { title, advice } = MESSAGES[error.kind];
  return (
    <View style={styles.overlay}>
      <SpringIn style={styles.notice}>
        <CircleAlert size={22} color={colors.danger} />
        <View accessible role="alert" style={styles.texts}>
          <MaxFontScale value={1.4}>
            <AppText variant="label">{title}</AppText>
            {error.name && (
              <AppText variant="footnote" numberOfLines={1} ellipsizeMode="middle">
                {error.name}
              </AppText>
            )}
            <AppText variant="footnote" color="textMuted">
              {advice}
            </AppText>
          </MaxFontScale>
        </View>
        <IconButton
          label="Dismiss"
          icon={X}
          variant="quiet"
          onPress={() => dispatch(musicErrorDismissed())}
        />
      </SpringIn>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  notice: {
    width: '100%',
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 24px ${colors.shadow}`,
  },
  texts: { flex: 1, gap: 2, marginLeft: SPACING.md },
}));
