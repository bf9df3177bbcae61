import type { ExportFormat } from '../../export/ExportJob';
import type { AnimatedFormat } from '../../export/frameSchedule';
import type { PaperSize } from '../../export/vector/printLayout';

export const VIDEO_SIZES_PX = [720, 1024, 1440] as const;
/** Each is a whole number of revolutions in every gear; null is one revolution. */
export const VIDEO_DURATIONS_S = [null, 8, 16, 32] as const;

export interface ExportOptions {
  readonly format: ExportFormat;
  readonly videoSizePx: (typeof VIDEO_SIZES_PX)[number];
  readonly videoDurationS: (typeof VIDEO_DURATIONS_S)[number];
  /** The user's choice; null turns Smooth on only for a disc that needs it. */
  readonly isSmooth: boolean | null;
  readonly paperSize: PaperSize;
  readonly hasSlits: boolean;
  /** Null follows the disc's Strobe step count. */
  readonly slitCount: number | null;
}

export const DEFAULT_EXPORT_OPTIONS: ExportOptions = {
  format: 'mp4',
  videoSizePx: 1024,
  videoDurationS: null,
  isSmooth: null,
  paperSize: 'a4',
  hasSlits: false,
  slitCount: null,
};

export function isAnimatedFormat(format: ExportFormat): format is AnimatedFormat {
  return format === 'mp4' || format === 'gif';
}

/** The photo library does not accept these formats. */
export function isPrintFormat(format: ExportFormat): boolean {
  return format === 'pdf' || format === 'svg';
}
