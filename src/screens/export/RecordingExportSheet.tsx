import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { getRecordingDurationS, type Recording } from '../../export/recording/Recording';
import { createRecordingRequest } from '../../store/export/exportRequests';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { recordingReleased } from '../../store/recording/recordingSlice';
import { Dialog } from '../../ui/Dialog';
import { Sheet } from '../../ui/Sheet';
import { useAppNavigation } from '../navigation';
import { ExportFooter } from './ExportFooter';
import { ExportPreview } from './ExportPreview';
import { formatSquareSize } from './exportText';
import { useExportJob } from './useExportJob';
import { VideoSizeControl } from './VideoSizeControl';

interface RecordingExportSheetProps {
  readonly recording: Recording;
  readonly onClose: () => void;
}

export function RecordingExportSheet({
  recording,
  onClose,
}: RecordingExportSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { startJob, cancelJob } = useExportJob();
  const sizePx = useAppSelector((state) => state.export.options.videoSizePx);
  const isSaved = useAppSelector(({ export: { job } }) => job.status === 'done' && job.isSaved);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  function releaseAndClose(closeAction: NavigationAction): void {
    setBlockedAction(null);
    dispatch(recordingReleased());
    navigation.dispatch(closeAction);
  }

  // Share does not count as saved: the system reports a cancelled share as a success.
  usePreventRemove(true, ({ data }) => {
    if (isSaved) releaseAndClose(data.action);
    else setBlockedAction(data.action);
  });

  const durationS = Math.max(1, Math.round(getRecordingDurationS(recording)));
  return (
    <>
      <Sheet
        title="Your recording"
        onClose={onClose}
        preview={<ExportPreview stillAngleDeg={recording.frames.at(-1)!.angleDeg} />}
        footer={
          <ExportFooter
            format="mp4"
            summary={`${formatSquareSize(sizePx)} · ${durationS} s · as you drew it`}
            onStart={() => startJob(createRecordingRequest(recording, sizePx))}
            onCancel={cancelJob}
          />
        }
      >
        <VideoSizeControl />
      </Sheet>
      {blockedAction && (
        <Dialog
          title="Discard this recording?"
          message="It is not saved to Photos and can’t be brought back. Your drawing stays."
          actions={[
            { label: 'Discard', variant: 'danger', onPress: () => releaseAndClose(blockedAction) },
          ]}
          dismissLabel="Keep it"
          onDismiss={() => setBlockedAction(null)}
        />
      )}
    </>
  );
}
