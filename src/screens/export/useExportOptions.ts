import type { ExportOptions } from '../../store/export/exportOptions';
import { selectIsExporting } from '../../store/export/exportSelectors';
import { exportOptionsChanged } from '../../store/export/exportSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

interface ExportOptionsControls {
  readonly options: ExportOptions;
  readonly changeOptions: (changes: Partial<ExportOptions>) => void;
  /** True while a job runs. */
  readonly isDisabled: boolean;
}

export function useExportOptions(): ExportOptionsControls {
  const dispatch = useAppDispatch();
  return {
    options: useAppSelector((state) => state.export.options),
    changeOptions: (changes) => dispatch(exportOptionsChanged(changes)),
    isDisabled: useAppSelector(selectIsExporting),
  };
}
