import { createDefaultTitle, createUniqueTitle, normalizeTitle } from './discTitle';

test('a title becomes one trimmed line', () => {
  expect(normalizeTitle('  Night\r\n\u0000bloom ')).toBe('Night bloom');
});

test('a long title is cut between code points', () => {
  expect(normalizeTitle(`a${'🌸'.repeat(100)}`)).toBe(`a${'🌸'.repeat(59)}`);
});

test('the default title follows the highest number in use', () => {
  expect(createDefaultTitle(['Disc 2', 'Harbour', 'Disc 11', 'Disc 40 copy'])).toBe('Disc 12');
});

test('a title that is taken gets the first free number', () => {
  expect(createUniqueTitle('Harbour', ['Harbour', 'Harbour (2)'])).toBe('Harbour (3)');
});
