import type { ExportFormat } from '../../export/ExportJob';
import { PNG_SIZE_PX } from '../../export/exportPng';
import { getFrameRate, type AnimatedFormat } from '../../export/frameSchedule';
import { GIF_SIZE_PX } from '../../export/gif/exportGif';
import { getPrintedDiameterMm } from '../../export/vector/printLayout';
import { VECTOR_FILE_LIMIT_MB } from '../../export/vector/vectorLimit';
import type { RootState } from '../../store/createStore';
import {
  selectAnimationPlan,
  selectSlitCount,
  type AnimationPlan,
} from '../../store/export/exportSelectors';
import type { ExportFailure } from '../../store/export/exportSlice';
import { selectCurrentTrack } from '../../store/music/musicSelectors';

export const FORMAT_NOUNS: Record<ExportFormat, string> = {
  mp4: 'video',
  gif: 'GIF',
  png: 'picture',
  pdf: 'PDF',
  svg: 'SVG',
};

export const PAPER_LABELS = { a4: 'A4', letter: 'Letter' } as const;

export const FAILURE_TEXTS: Record<ExportFailure, { title: string; message: string }> = {
  outOfSpace: {
    title: 'Not enough space',
    message: 'Free up some storage on this device, then try again.',
  },
  vectorLimit: {
    title: 'Too detailed for this format',
    message: `The file would be over ${VECTOR_FILE_LIMIT_MB} MB. Hide some layers, or print a PNG.`,
  },
  videoSize: {
    title: 'This device can’t make that video',
    message: 'Choose a smaller size, or turn Smooth off.',
  },
  music: {
    title: 'The music could not be added',
    message: 'Choose another track, then try again.',
  },
  unknown: {
    title: 'Export failed',
    message: 'Your drawing is safe. Keep the app open and try again.',
  },
};

const ILLUSION_TEXTS = { frozen: 'freeze', backward: 'run backwards', slowed: 'crawl' } as const;

export function describeSmooth(format: AnimatedFormat, plan: AnimationPlan): string {
  const { standard, smooth } = plan.apparentMotion;
  const standardRate = getFrameRate(format, false);
  const smoothRate = getFrameRate(format, true);
  const subject = `this ${plan.symmetryOrder}-fold disc`;
  if (standard === 'correct') return `${smoothRate} frames a second instead of ${standardRate}.`;
  if (!plan.isSmooth) return `Without it, ${subject} will seem to ${ILLUSION_TEXTS[standard]}.`;
  if (smooth === 'correct') {
    return `On because ${subject} would seem to ${ILLUSION_TEXTS[standard]} at ${standardRate}\u00A0fps.`;
  }
  return `Even at ${smoothRate}\u00A0fps ${subject} will seem to ${ILLUSION_TEXTS[smooth]}. Choose a lower gear in the Player.`;
}

export function formatSquareSize(sizePx: number): string {
  return `${sizePx} × ${sizePx}`;
}

export function formatByteCount(byteCount: number): string {
  const kilobyteCount = Math.ceil(byteCount / 1000);
  return kilobyteCount < 1000 ? `${kilobyteCount} KB` : `${(byteCount / 1e6).toFixed(1)} MB`;
}

/** One line that describes the file that the chosen options will make. */
export function selectDiscSummary(state: RootState): string {
  const plan = selectAnimationPlan(state);
  const parts = plan ? listAnimationFacts(state, plan) : listStillFacts(state);
  return parts.filter(Boolean).join(' · ');
}

function listAnimationFacts(state: RootState, { motion }: AnimationPlan): (string | null)[] {
  const { format, videoSizePx, videoDurationS } = state.export.options;
  const { revolutionDurationS, strobeStepCount, frameRate } = motion;
  const strobeText = strobeStepCount === null ? null : `Strobe ${strobeStepCount}`;
  if (format === 'gif') {
    const loopText = `${revolutionDurationS} s loop`;
    return [formatSquareSize(GIF_SIZE_PX), loopText, strobeText ?? `${frameRate} fps`];
  }
  const durationS = videoDurationS ?? revolutionDurationS;
  const revolutionCount = durationS / revolutionDurationS;
  const track = selectCurrentTrack(state);
  return [
    formatSquareSize(videoSizePx),
    revolutionCount === 1 ? '1 turn' : `${revolutionCount} turns`,
    `${durationS} s`,
    strobeText,
    track ? `with ${track.title}` : 'no music',
  ];
}

function listStillFacts(state: RootState): string[] {
  const { format, paperSize } = state.export.options;
  if (format === 'png') return [formatSquareSize(PNG_SIZE_PX), 'transparent corners'];
  const discText = `${getPrintedDiameterMm(selectSlitCount(state))} mm disc`;
  if (format === 'svg') return [discText, 'sharp at any size'];
  return [PAPER_LABELS[paperSize], discText, 'cut line and center hole'];
}
