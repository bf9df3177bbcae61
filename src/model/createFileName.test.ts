import { createFileName } from './createFileName';

test.each([
  ['keeps a plain title', 'Night bloom', 'Night bloom.png'],
  ['removes path separators', '../a/b\\c', 'a b c.png'],
  ['removes URI delimiters', 'Été #3 [demo] 100%?', 'Été 3 demo 100.png'],
  ['removes emoji', '🌀 Spin ❤️ 👩‍👩‍👧', 'Spin.png'],
  ['keeps right-to-left letters', 'قرص جميل', 'قرص جميل.png'],
  ['keeps combining marks', 'चित्र', 'चित्र.png'],
  ['removes direction overrides', 'disc\u202Egnp.exe', 'disc gnp exe.png'],
  ['uses a fallback for a title with no word', ' 🌀/.. ', 'Spin Art.png'],
])('%s', (_name, title, expectedFileName) => {
  expect(createFileName(title, 'png')).toBe(expectedFileName);
});

test('limits a long title to 255 bytes without splitting a surrogate pair', () => {
  const fileName = createFileName('𠮷'.repeat(500), 'png');

  expect(fileName).toBe(`${'𠮷'.repeat(60)}.png`);
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
