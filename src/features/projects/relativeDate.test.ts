import { formatRelativeDate } from './relativeDate';

const NOW = new Date(2027, 0, 11, 0, 5);

it.each([
  ['Today', new Date(2027, 0, 11, 0, 0)],
  ['Yesterday', new Date(2027, 0, 10, 23, 59)],
  ['4 Jan', new Date(2027, 0, 4, 12, 0)],
  ['31 Dec 2026', new Date(2026, 11, 31, 12, 0)],
])('formats a date as "%s" by calendar day', (expectedText, date) => {
  expect(formatRelativeDate(date.toISOString(), 'en-GB', NOW)).toBe(expectedText);
});
