import { detectAudioExtension } from './detectAudioExtension';

const ID3_TAG = `ID3\x04\0\0\0\0\x01\x02${'\0'.repeat(130)}`;

test.each([
  ['a RIFF file whose size contains a line feed', 'RIFF\n\0\0\0WAVEfmt ', 'wav'],
  ['FLAC', 'fLaC\0\0\0\x22', 'flac'],
  ['FLAC after an ID3 tag', `${ID3_TAG}fLaC`, 'flac'],
  ['MPEG-4', '\0\0\0\x1CftypM4A ', 'm4a'],
  ['ADTS', '\xFF\xF1\x50\x80', 'aac'],
  ['an MP3 frame', '\xFF\xFB\x90\x64', 'mp3'],
  ['an MP3 frame after an ID3 tag', `${ID3_TAG}\xFF\xFB\x90\x64`, 'mp3'],
  ['an empty file', '', 'mp3'],
])('detects the extension of %s', (_, content, expectedExtension) => {
  expect(detectAudioExtension(Buffer.from(content, 'latin1'))).toBe(expectedExtension);
});
