import type { Rgb } from '../../model/colors';
import { LZW_MIN_CODE_SIZE } from './createLzwCompressor';

// The blocks of the GIF89a specification, https://www.w3.org/Graphics/GIF/spec-gif89a.txt
const EXTENSION_INTRODUCER = 0x21;
const APPLICATION_LABEL = 0xff;
const GRAPHIC_CONTROL_LABEL = 0xf9;
const IMAGE_SEPARATOR = 0x2c;
const BLOCK_TERMINATOR = 0;
const MAX_SUB_BLOCK_LENGTH = 255;
/** A global color table of 256 entries, with 8 bits per channel. */
const SCREEN_FLAGS = 0xf7;
const COLOR_TABLE_LENGTH = 256;
const KEEP_FRAME_FLAG = 1 << 2;
const TRANSPARENCY_FLAG = 1;
const LOOP_FOREVER = 0;

/** Leaves the pixel of the previous frame in place. No palette color may have this index. */
export const TRANSPARENT_INDEX = 255;

export const GIF_TRAILER = Uint8Array.of(0x3b);

export function createHeaderBlocks(sizePx: number, palette: readonly Rgb[]): Uint8Array {
  const screenDescriptor = [...encodeUint16(sizePx), ...encodeUint16(sizePx), SCREEN_FLAGS, 0, 0];
  const colorTable = Array.from({ length: COLOR_TABLE_LENGTH }, (_, i) => palette[i] ?? [0, 0, 0]);
  const loopExtension = [
    [EXTENSION_INTRODUCER, APPLICATION_LABEL, 11, ...encodeAscii('NETSCAPE2.0')],
    [3, 1, ...encodeUint16(LOOP_FOREVER), BLOCK_TERMINATOR],
  ];
  return Uint8Array.from(
    [encodeAscii('GIF89a'), screenDescriptor, ...colorTable, ...loopExtension].flat(),
  );
}

export function createFrameBlocks(
  sizePx: number,
  delayCs: number,
  lzwBytes: Uint8Array,
): Uint8Array {
  const prefix = [
    [EXTENSION_INTRODUCER, GRAPHIC_CONTROL_LABEL],
    [4, KEEP_FRAME_FLAG | TRANSPARENCY_FLAG, ...encodeUint16(delayCs), TRANSPARENT_INDEX],
    [BLOCK_TERMINATOR],
    [IMAGE_SEPARATOR, ...[0, 0, sizePx, sizePx].flatMap(encodeUint16), 0],
    [LZW_MIN_CODE_SIZE],
  ].flat();
  const subBlockCount = Math.ceil(lzwBytes.length / MAX_SUB_BLOCK_LENGTH);
  const blocks = new Uint8Array(prefix.length + subBlockCount + lzwBytes.length + 1);
  blocks.set(prefix);
  let offset = prefix.length;
  for (let start = 0; start < lzwBytes.length; start += MAX_SUB_BLOCK_LENGTH) {
    const subBlock = lzwBytes.subarray(start, start + MAX_SUB_BLOCK_LENGTH);
    blocks[offset] = subBlock.length;
    blocks.set(subBlock, offset + 1);
    offset += subBlock.length + 1;
  }
  blocks[offset] = BLOCK_TERMINATOR;
  return blocks;
}

function encodeUint16(value: number): number[] {
  return [value & 0xff, value >> 8];
}

function encodeAscii(text: string): number[] {
  return Array.from(text, (character) => character.charCodeAt(0));
}
