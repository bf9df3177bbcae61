import { formatDiscDate } from './formatDiscDate';

test.each([
  ['Today', new Date(2027, 0, 10, 0, 1)],
  ['Yesterday', new Date(2027, 0, 9, 23, 59)],
  ['8 Jan', new Date(2027, 0, 8)],
  ['31 Dec 2026', new Date(2026, 11, 31)],
])('on 10 January 2027, a date reads %s', (expected, date) => {
  expect(formatDiscDate(date.getTime(), new Date(2027, 0, 10, 0, 5).getTime())).toBe(expected);
});
