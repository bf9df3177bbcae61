import type {
  ExportContext,
  ExportFormat,
  ExportJob,
  ExportJobResult,
} from '../../export/ExportJob';
import { exportPng } from '../../export/exportPng';
import { exportGif } from '../../export/gif/exportGif';
import { exportMp4 } from '../../export/mp4/exportMp4';
import { exportRecording } from '../../export/recording/exportRecording';
import type { Recording } from '../../export/recording/Recording';
import { rotateArtwork } from '../../export/rotateArtwork';
import { exportPdf } from '../../export/vector/exportPdf';
import { exportSvg } from '../../export/vector/exportSvg';
import type { AppThunk } from '../createStore';
import { resolveCurrentTrack } from '../music/musicThunks';
import { selectAnimationPlan, selectSlitCount } from './exportSelectors';

export interface ExportRequest {
  readonly format: ExportFormat;
  readonly title: string;
  readonly job: ExportJob;
}

/** The open disc with the chosen options. Still formats show it at `stillAngleDeg`. */
export function createDiscRequest(stillAngleDeg: number): AppThunk<ExportRequest> {
  return (dispatch, getState) => {
    const state = getState();
    const { disc } = state.document;
    const { format, videoSizePx, videoDurationS, paperSize } = state.export.options;
    const { title } = disc;
    const motion = selectAnimationPlan(state)?.motion;

    async function exportDisc(context: ExportContext): Promise<ExportJobResult> {
      if (motion) {
        if (format === 'gif') return exportGif({ artwork: disc, motion }, context);
        const music = await dispatch(resolveCurrentTrack());
        const video = { sizePx: videoSizePx, durationS: videoDurationS };
        return exportMp4({ artwork: disc, motion, music, ...video }, context);
      }
      const artwork = rotateArtwork(disc, stillAngleDeg);
      if (format === 'png') return exportPng(artwork, context);
      if (format === 'svg') return exportSvg(artwork, context);
      return exportPdf({ artwork, title, paperSize, slitCount: selectSlitCount(state) }, context);
    }
    return { format, title, job: exportDisc };
  };
}

export function createRecordingRequest(recording: Recording, sizePx: number): ExportRequest {
  return {
    format: 'mp4',
    title: recording.title,
    job: (context) => exportRecording({ recording, sizePx }, context),
  };
}
