export interface VideoFrame {
  readonly uri: string;
  readonly repeatCount: number;
}

export interface VideoEncoderService {
  encode(frames: readonly VideoFrame[], audioUri: string | null, sizePx: number): Promise<string>;
}
