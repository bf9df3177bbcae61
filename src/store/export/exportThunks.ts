import { MIME_TYPES, type ExportedFile } from '../../export/ExportJob';
import { runExportJob } from '../../export/runExportJob';
import { VectorLimitError } from '../../export/vector/vectorLimit';
import { hasErrorCode } from '../../model/hasErrorCode';
import { yieldToEventLoop } from '../../model/timeSlices';
import { isDiskFullError } from '../../services/FileService';
import type { ShareRequest } from '../../services/systemServices';
import type { AppThunk } from '../createStore';
import type { ExportRequest } from './exportRequests';
import { selectIsExporting } from './exportSelectors';
import {
  exportJobChanged,
  exportSaved,
  type ExportFailure,
  type ExportJobState,
} from './exportSlice';

/** Aborting `signal` reports the cancellation at once; the job deletes its files as it unwinds. */
export function startExport(
  { job, format, title }: ExportRequest,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const reportCancellation = (): void => void dispatch(exportJobChanged({ status: 'cancelled' }));
    // A cancelled job must not overwrite the state of the job that follows it.
    const reportState = (jobState: ExportJobState): void => {
      if (!signal.aborted) dispatch(exportJobChanged(jobState));
    };
    let reportedPercent = 0;
    const onProgress = (fraction: number): void => {
      const percent = Math.floor(fraction * 100);
      if (percent <= reportedPercent || !selectIsExporting(getState())) return;
      reportedPercent = percent;
      reportState({ status: 'running', percent });
    };

    signal.addEventListener('abort', reportCancellation);
    reportState({ status: 'running', percent: 0 });
    try {
      // Lets the progress bar appear before the first slice of work.
      await yieldToEventLoop();
      const file = await runExportJob(job, { services, format, title, signal, onProgress });
      reportState({ status: 'done', file, isSaved: false });
      services.haptics.playHaptic('success');
      services.toasts.showToast('success', 'Export complete');
    } catch (error) {
      reportState({ status: 'failed', failure: classifyFailure(error) });
    } finally {
      signal.removeEventListener('abort', reportCancellation);
    }
  };
}

function classifyFailure(error: unknown): ExportFailure {
  if (isDiskFullError(error)) return 'outOfSpace';
  if (error instanceof VectorLimitError) return 'vectorLimit';
  if (hasErrorCode(error, 'ERR_UNSUPPORTED_SIZE')) return 'videoSize';
  if (hasErrorCode(error, 'ERR_AUDIO')) return 'music';
  return 'unknown';
}

export function saveToPhotos({
  uri,
}: ExportedFile): AppThunk<Promise<'saved' | 'denied' | 'failed'>> {
  return async (dispatch, _getState, { services: { photoLibrary, toasts } }) => {
    try {
      const outcome = await photoLibrary.saveFile(uri);
      if (outcome === 'saved') {
        dispatch(exportSaved(uri));
        toasts.showToast('success', 'Saved to Photos');
      }
      return outcome;
    } catch (error) {
      toasts.showToast(
        'error',
        isDiskFullError(error) ? 'Not enough space' : 'Could not save to Photos',
      );
      return 'failed';
    }
  };
}

export function shareExport(
  { uri, format }: ExportedFile,
  anchor: ShareRequest['anchor'],
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services: { sharing, toasts } }) => {
    try {
      await sharing.shareFile({ uri, mimeType: MIME_TYPES[format], anchor });
    } catch {
      toasts.showToast('error', 'Could not share the file');
    }
  };
}
