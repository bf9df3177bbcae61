const FIRST_BLOCK_OFFSET = 13 + 256 * 3;
const IMAGE_HEADER_LENGTH = 11;

/** Walks the blocks of a GIF with one global 256-color table, and returns each delay in cs. */
export function readGifDelays(fileBytes: Uint8Array): number[] {
  const bytes = Buffer.from(fileBytes);
  const delaysCs: number[] = [];
  let offset = FIRST_BLOCK_OFFSET;
  while (bytes.readUInt8(offset) !== 0x3b) {
    const isExtension = bytes[offset] === 0x21;
    if (isExtension && bytes[offset + 1] === 0xf9) delaysCs.push(bytes.readUInt16LE(offset + 4));
    offset += isExtension ? 2 : IMAGE_HEADER_LENGTH;
    while (bytes.readUInt8(offset) !== 0) offset += bytes.readUInt8(offset) + 1;
    offset += 1;
  }
  return delaysCs;
}
