const FALLBACK_BASE_NAME = 'Spin Art';
// At up to 4 UTF-8 bytes each, this stays under the 255-byte file name limit.
const MAX_CODE_POINT_COUNT = 60;
// Words in any script. Separators, URI delimiters, emoji and direction overrides do not match.
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}'’_-]*/gu;

/** Returns a file name that is valid on every file system. `extension` has no leading dot. */
export function createFileName(title: string, extension: string): string {
  const words = title.match(WORD_PATTERN) ?? [];
  const baseName = Array.from(words.join(' ')).slice(0, MAX_CODE_POINT_COUNT).join('').trim();
  return `${baseName || FALLBACK_BASE_NAME}.${extension}`;
}
