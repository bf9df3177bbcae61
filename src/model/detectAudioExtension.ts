const HEADER_BYTE_COUNT = 12;
const ID3_HEADER_BYTE_COUNT = 10;

/** Matched against the header, read as one character per byte. */
const SIGNATURES: readonly (readonly [extension: string, pattern: RegExp])[] = [
  ['wav', /^RIFF[^]{4}WAVE/],
  ['flac', /^fLaC/],
  ['m4a', /^[^]{4}ftyp/],
  ['aiff', /^FORM[^]{4}AIF/],
  ['caf', /^caff/],
  ['ogg', /^OggS/],
  ['aac', /^\xFF[\xF0\xF1\xF8\xF9]/],
];

function readHeader(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + HEADER_BYTE_COUNT));
}

/** Returns the length of a leading ID3v2 tag, which stores it in four 7-bit digits. */
function getTagByteCount(bytes: Uint8Array): number {
  if (!readHeader(bytes, 0).startsWith('ID3')) return 0;
  const digits = bytes.subarray(6, ID3_HEADER_BYTE_COUNT);
  return ID3_HEADER_BYTE_COUNT + digits.reduce((byteCount, digit) => byteCount * 128 + digit, 0);
}

/**
 * Returns the file extension for the content of `bytes`. iOS chooses its parser by extension, and
 * a picked file can have a wrong one or none. MP3 is the default because it has no fixed signature.
 */
export function detectAudioExtension(bytes: Uint8Array): string {
  const header = readHeader(bytes, getTagByteCount(bytes));
  return SIGNATURES.find(([, pattern]) => pattern.test(header))?.[0] ?? 'mp3';
}
