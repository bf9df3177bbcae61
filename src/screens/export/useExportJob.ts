import { useCallback, useEffect, useRef } from 'react';

import type { ExportRequest } from '../../store/export/exportRequests';
import { exportSheetClosed } from '../../store/export/exportSlice';
import { startExport } from '../../store/export/exportThunks';
import { useAppDispatch } from '../../store/hooks';

interface ExportJobControls {
  readonly startJob: (request: ExportRequest) => void;
  readonly cancelJob: () => void;
}

/** Runs one job at a time for as long as the sheet is open. Closing the sheet cancels it. */
export function useExportJob(): ExportJobControls {
  const dispatch = useAppDispatch();
  const controllerRef = useRef<AbortController | null>(null);
  const cancelJob = useCallback(() => controllerRef.current?.abort(), []);

  useEffect(
    () => () => {
      cancelJob();
      dispatch(exportSheetClosed());
    },
    [cancelJob, dispatch],
  );

  function startJob(request: ExportRequest): void {
    cancelJob();
    controllerRef.current = new AbortController();
    void dispatch(startExport(request, controllerRef.current.signal));
  }
  return { startJob, cancelJob };
}
