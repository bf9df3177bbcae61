import { buildStroke } from '../../test/builders/strokes';
import { appendStrokes, countCommonPrefix } from './strokeLists';

const base = [buildStroke(), buildStroke()];

test('a list is a prefix of the lists that are appended to it', () => {
  const longer = appendStrokes(base, [buildStroke()]);
  const longest = appendStrokes(longer, [buildStroke()]);

  expect(countCommonPrefix(longest, longer)).toBe(3);
  expect(countCommonPrefix(base, longest)).toBe(2);
});

test('two lists appended to the same one share only that one', () => {
  const undone = appendStrokes(base, [buildStroke()]);
  const replacement = appendStrokes(base, [buildStroke()]);

  expect(countCommonPrefix(undone, replacement)).toBe(2);
});

test('unrelated lists are compared stroke by stroke', () => {
  expect(countCommonPrefix(base, [base[0]!, buildStroke()])).toBe(1);
});
