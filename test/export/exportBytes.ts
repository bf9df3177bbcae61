import type { ExportFormat, ExportJob } from '../../src/export/ExportJob';
import { runExportJob } from '../../src/export/runExportJob';
import { createFakeServices } from '../fakes/createFakeServices';

/** Runs `job` against fakes and resolves to the content of its file. */
export async function exportBytes(format: ExportFormat, job: ExportJob) {
  const services = createFakeServices();
  const { signal } = new AbortController();
  const options = { services, format, title: 'Sample', signal, onProgress() {} };
  return services.files.readBytes((await runExportJob(job, options)).uri);
}
