import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useAppContext, useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  recordingSheetOpened,
  recordingStarted,
  recordingStopped,
} from '../../store/recording/recordingSlice';
import { AppText } from '../../ui/AppText';
import { Dialog } from '../../ui/Dialog';
import { createThemedStyles, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useAppNavigation } from '../navigation';
import { ElapsedTime } from './ElapsedTime';

const DISPLAY_MESSAGE = 'Disconnect the TV to record';

/** Opens the Export sheet for a finished recording as soon as the user can see the Studio. */
function useRecordingSheet(): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isDue = useAppSelector(
    ({ recording, lifecycle }) => recording.isSheetPending && lifecycle.isForeground,
  );
  useEffect(() => {
    if (!isDue || !isFocused) return;
    dispatch(recordingSheetOpened());
    navigation.navigate('Export', { source: 'recording' });
  }, [dispatch, isDue, isFocused, navigation]);
}

export function RecordButton(): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { toasts } = useAppContext().services;
  const startMs = useAppSelector((state) => state.recording.startMs);
  const hasUnsavedRecording = useAppSelector((state) => state.recording.recording !== null);
  const isDisplayConnected = useAppSelector((state) => state.display.isConnected);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isRecording = startMs !== null;
  useRecordingSheet();

  function startRecording(): void {
    setIsDialogOpen(false);
    dispatch(recordingStarted(performance.now()));
  }

  function openUnsavedRecording(): void {
    setIsDialogOpen(false);
    navigation.navigate('Export', { source: 'recording' });
  }

  function toggleRecording(): void {
    if (isRecording) dispatch(recordingStopped());
    else if (hasUnsavedRecording) setIsDialogOpen(true);
    else startRecording();
  }

  return (
    <>
      {/* A disabled control ignores touches, so they reach this view, which gives the reason. */}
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
          accessibilityHint={
            isDisplayConnected ? DISPLAY_MESSAGE : 'Makes a video of up to 2 minutes as you draw'
          }
          onPress={toggleRecording}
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
      {isDialogOpen && (
        <Dialog
          title="Your last recording isn’t saved"
          message="Starting a new one will delete it."
          actions={[
            { label: 'Open last recording', onPress: openUnsavedRecording },
            { label: 'Delete and record', variant: 'danger', onPress: startRecording },
          ]}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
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
