import { LIMIT_MESSAGES, type LimitName } from '../../model/limits';

export const DISC_FILE_FORMAT = 'spin-art-disc';
export const DISC_FILE_VERSION = 1;
export const DISC_FILE_EXTENSION = 'spinart';
const MAX_DISC_FILE_BYTE_COUNT = 50_000_000;

export type DiscFileProblem =
  'foreign' | 'truncated' | 'invalid' | 'newer' | 'tooLarge' | LimitName;

export class DiscFileError extends Error {
  constructor(
    readonly problem: DiscFileProblem,
    detail = '',
  ) {
    super(`Disc file rejected as ${problem}. ${detail}`.trim());
  }
}

export function assertDiscFileSize(byteCount: number): void {
  if (byteCount >= MAX_DISC_FILE_BYTE_COUNT) {
    throw new DiscFileError('tooLarge', `byteCount is ${byteCount}`);
  }
}

/** Shown to the user. */
export const DISC_FILE_MESSAGES: Readonly<Record<DiscFileProblem, string>> = {
  foreign: 'This isn’t a disc file. Choose a .spinart file shared from My discs.',
  truncated: 'This disc file is incomplete or damaged. Try downloading or sending it again.',
  invalid: 'This disc file is damaged. Share the disc again from the device that made it.',
  newer: 'This disc was made with a newer version of Spin Art. Update the app to open it.',
  tooLarge: 'This file is too large. A disc file must be under 50 MB.',
  ...LIMIT_MESSAGES,
};
