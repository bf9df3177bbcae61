import { createTrackTitle } from './music';

test.each([
  ['Été #3 [demo] 100%.M4A', 'Été #3 [demo] 100%'],
  ['Symphony No.5', 'Symphony No.5'],
  ['take.2.flac', 'take.2'],
  ['.mp3', 'My music'],
  ['  ', 'My music'],
  [null, 'My music'],
])('the file name %p gives the title %p', (fileName, expectedTitle) => {
  expect(createTrackTitle(fileName, [])).toBe(expectedTitle);
});

test('a title that is in use gets the lowest free number', () => {
  expect(createTrackTitle('Waltz.mp3', ['Waltz', 'Waltz 2'])).toBe('Waltz 3');
});
