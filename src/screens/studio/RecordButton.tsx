import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useAppContext, useAppDispatch, useAppSelector } from '../../store/hooks';
import { recordingStarted, recordingStopped } from '../../store/recording/recordingSlice';
import { AppText } from '../../ui/AppText';
import { createThemedStyles, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useAppNavigation } from '../navigation';
import { ElapsedTime } from './ElapsedTime';

const DISPLAY_MESSAGE = 'Disconnect the TV to record';
const PURPOSE_HINT = 'Makes a video of up to 2 minutes as you draw';

/**
 * Opens the Export sheet for a finished recording as soon as the user can see the Studio. The sheet
 * releases the recording when it closes.
 */
function useRecordingSheet(): void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isDue = useAppSelector(
    ({ recording, lifecycle }) => recording.recording !== null && lifecycle.isForeground,
  );
  useEffect(() => {
    if (isDue && isFocused) navigation.navigate('Export', { source: 'recording' });
  }, [isDue, isFocused, navigation]);
}

export function RecordButton(): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { toasts } = useAppContext().services;
  const startMs = useAppSelector((state) => state.recording.startMs);
  const isDisplayConnected = useAppSelector((state) => state.display.isConnected);
  const isRecording = startMs !== null;
  useRecordingSheet();

  // A disabled control ignores touches, so they reach the outer view, which gives the reason.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => toasts.showToast('info', DISPLAY_MESSAGE)}
    >
      <Touchable
        label="REC"
        role="switch"
        isChecked={isRecording}
        isDisabled={isDisplayConnected}
        accessibilityHint={isDisplayConnected ? DISPLAY_MESSAGE : PURPOSE_HINT}
        onPress={() =>
          dispatch(isRecording ? recordingStopped() : recordingStarted(performance.now()))
        }
        style={styles.target}
      >
        <View style={[styles.face, isRecording && styles.activeFace]}>
          <View
            style={[
              styles.dot,
              isRecording && styles.stopMark,
              isDisplayConnected && styles.disabledDot,
            ]}
          />
          {isRecording ? (
            <ElapsedTime startMs={startMs} style={styles.text} />
          ) : (
            <AppText variant="caption" style={styles.text}>
              REC
            </AppText>
          )}
        </View>
      </Touchable>
    </Pressable>
  );
}

const DOT_SIZE = 9;

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  face: {
    minWidth: 56,
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + 1,
    paddingHorizontal: SPACING.xs + 2,
    borderRadius: RADIUS.pill,
  },
  activeFace: { backgroundColor: colors.dangerTint },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.recording,
  },
  stopMark: { borderRadius: 2 },
  disabledDot: { backgroundColor: colors.textMuted },
  text: { fontSize: 12, fontWeight: '700', letterSpacing: 0.3, fontVariant: ['tabular-nums'] },
}));
