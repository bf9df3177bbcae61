import { createFileName } from '../model/createFileName';
import { createId } from '../model/createId';
import type { FileService } from '../services/FileService';
import type {
  ExportedFile,
  ExportFormat,
  ExportJob,
  ExportServices,
  TaskOptions,
} from './ExportJob';

const EXPORTS_DIRECTORY = 'exports';

interface RunOptions extends TaskOptions {
  readonly services: ExportServices;
  readonly format: ExportFormat;
  /** Names the file. */
  readonly title: string;
}

/** Runs `job` in a directory of its own. A job that is cancelled or fails leaves no file. */
export async function runExportJob(job: ExportJob, options: RunOptions): Promise<ExportedFile> {
  const { services, format, title, signal, onProgress } = options;
  const { files } = services;
  const jobDirectory = `${EXPORTS_DIRECTORY}/${createId()}`;
  const temporaryDirectory = `${jobDirectory}/temporary`;
  const outputUri = files.resolveUri('cache', `${jobDirectory}/${createFileName(title, format)}`);
  const getTemporaryUri = (fileName: string): string =>
    files.resolveUri('cache', `${temporaryDirectory}/${fileName}`);

  try {
    const result = await job({ services, signal, onProgress, outputUri, getTemporaryUri });
    await deleteCacheDirectory(files, temporaryDirectory);
    const byteCount = await files.getFileSize(outputUri);
    if (byteCount === null) throw new Error(`The ${format} job wrote no file at ${outputUri}`);
    signal.throwIfAborted();
    return { ...result, uri: outputUri, format, byteCount };
  } catch (error) {
    await deleteCacheDirectory(files, jobDirectory);
    throw error;
  }
}

/** Called at launch, because a receiving app may read a shared file after the share sheet closes. */
export function deleteExportedFiles(files: FileService): Promise<void> {
  return deleteCacheDirectory(files, EXPORTS_DIRECTORY);
}

// A failed cleanup must not replace the job's own result or error; the next launch retries it.
async function deleteCacheDirectory(files: FileService, relativePath: string): Promise<void> {
  try {
    await files.deleteDirectory(files.resolveUri('cache', relativePath));
  } catch (error) {
    console.warn(`Failed to delete cache directory ${relativePath}`, error);
  }
}
