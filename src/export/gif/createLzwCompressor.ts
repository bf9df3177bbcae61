/** Bits per palette index. */
export const LZW_MIN_CODE_SIZE = 8;

const CLEAR_CODE = 1 << LZW_MIN_CODE_SIZE;
const END_CODE = CLEAR_CODE + 1;
const MAX_CODE_COUNT = 4096;

/** The result is a view that the next call overwrites. */
export type LzwCompressor = (indexes: Uint8Array) => Uint8Array;

/**
 * GIF's variant of LZW for `indexCount` indexes. The dictionary is addressed directly by prefix
 * code and index, one read per pixel. The GIF libraries probe a hash table instead, which is most
 * of their encoding time on Hermes.
 */
export function createLzwCompressor(indexCount: number): LzwCompressor {
  const dictionary = new Uint16Array(MAX_CODE_COUNT << LZW_MIN_CODE_SIZE);
  // An index emits at most one code. The rest covers the clear codes and the end code.
  const codes = new Uint16Array(Math.ceil(indexCount * 1.01) + 2);
  const bytes = new Uint8Array(codes.byteLength);

  return (indexes) => {
    const codeCount = writeCodes(indexes, dictionary, codes);
    return bytes.subarray(0, packCodes(codes.subarray(0, codeCount), bytes));
  };
}

/** Returns the number of codes written to `codes`. */
function writeCodes(indexes: Uint8Array, dictionary: Uint16Array, codes: Uint16Array): number {
  const indexCount = indexes.length;
  let codeCount = 0;
  let offset = 1;
  let prefixCode = indexes[0]!;
  while (true) {
    codes[codeCount++] = CLEAR_CODE;
    dictionary.fill(0);
    for (let nextCode = END_CODE + 1; nextCode <= MAX_CODE_COUNT; nextCode++) {
      // Extends the match until the dictionary has no entry for it.
      let key = 0;
      for (; offset < indexCount; offset++) {
        key = (prefixCode << 8) | indexes[offset]!;
        const code = dictionary[key]!;
        if (code === 0) break;
        prefixCode = code;
      }
      codes[codeCount++] = prefixCode;
      if (offset === indexCount) {
        codes[codeCount++] = END_CODE;
        return codeCount;
      }
      dictionary[key] = nextCode;
      prefixCode = indexes[offset++]!;
    }
  }
}

/** Packs codes least significant bit first, at the width that a decoder expects for each. */
function packCodes(codes: Uint16Array, bytes: Uint8Array): number {
  const codeCount = codes.length;
  let byteCount = 0;
  let pendingBits = 0;
  let pendingBitCount = 0;
  let codeSize = LZW_MIN_CODE_SIZE + 1;
  let maxCode = END_CODE;
  for (let index = 0; index < codeCount; index++) {
    const code = codes[index]!;
    pendingBits |= code << pendingBitCount;
    for (pendingBitCount += codeSize; pendingBitCount >= 8; pendingBitCount -= 8) {
      bytes[byteCount++] = pendingBits;
      pendingBits >>= 8;
    }
    if (code === CLEAR_CODE) {
      codeSize = LZW_MIN_CODE_SIZE + 1;
      maxCode = END_CODE;
    } else if (++maxCode === 1 << codeSize && maxCode < MAX_CODE_COUNT) {
      codeSize++;
    }
  }
  if (pendingBitCount > 0) bytes[byteCount++] = pendingBits;
  return byteCount;
}
