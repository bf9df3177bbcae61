import type { Disc } from '../model/records';
import type { Services } from '../services/Services';

export const MIME_TYPES = {
  mp4: 'video/mp4',
  gif: 'image/gif',
  png: 'image/png',
  pdf: 'application/pdf',
  svg: 'image/svg+xml',
} as const;

/** Also the file extension. */
export type ExportFormat = keyof typeof MIME_TYPES;

/** The parts of a disc that determine its picture. */
export type Artwork = Pick<Disc, 'layers' | 'turntableColorIndex'>;

export type ExportServices = Pick<Services, 'audio' | 'files' | 'videoEncoder'>;

/** `fraction` runs from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** A task rejects once `signal` is aborted. */
export interface TaskOptions {
  readonly signal: AbortSignal;
  readonly onProgress: ProgressListener;
}

export interface ExportContext extends TaskOptions {
  readonly services: ExportServices;
  /** Where the job writes its result. */
  readonly outputUri: string;
  /** Returns the URI for an intermediate file, which is deleted when the job ends. */
  readonly getTemporaryUri: (fileName: string) => string;
}

export interface ExportJobResult {
  /** The side of the file, which a video encoder may reduce. Absent for vector formats. */
  readonly sizePx?: number;
}

/** Writes one file to `context.outputUri`. `runExportJob` creates the context and cleans up. */
export type ExportJob = (context: ExportContext) => Promise<ExportJobResult>;

export interface ExportedFile extends ExportJobResult {
  readonly uri: string;
  readonly format: ExportFormat;
  readonly byteCount: number;
}

/** Maps the progress of one stage onto the range `start` to `end` of the whole task. */
export function createStageOptions(
  { signal, onProgress }: TaskOptions,
  start: number,
  end: number,
): TaskOptions {
  return { signal, onProgress: (fraction) => onProgress(start + (end - start) * fraction) };
}
