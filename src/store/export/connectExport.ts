import { deleteExportedFiles } from '../../export/runExportJob';
import type { AppContext, AppStore } from '../createStore';
import { selectIsExporting } from './exportSelectors';

const KEEP_AWAKE_TAG = 'export';

/** Deletes the previous launch's exports, and keeps the screen on while a job runs. */
export function connectExport(store: AppStore, { services }: AppContext): () => void {
  void deleteExportedFiles(services.files);

  let wasExporting = false;
  return store.subscribe(() => {
    const isExporting = selectIsExporting(store.getState());
    if (isExporting === wasExporting) return;
    wasExporting = isExporting;
    if (isExporting) services.keepAwake.activate(KEEP_AWAKE_TAG);
    else services.keepAwake.deactivate(KEEP_AWAKE_TAG);
  });
}
