import {
  addDays,
  countDaysBetween,
  createDateFormatter,
  formatDuration,
  getBusinessDate,
  getManilaInstant,
} from './dates';

const english = createDateFormatter('en');
const filipino = createDateFormatter('fil');

test('formats a date as the same calendar day', () => {
  expect(english.formatDate('2027-03-15')).toBe('Mar\u00a015, 2027');
});

test('formats an instant in Manila time', () => {
  expect(english.formatDateTime('2027-02-28T16:30:00Z')).toBe(
    'Mar\u00a01, 2027, 12:30\u00a0AM'
  );
});

test('uses Filipino month names', () => {
  expect(filipino.formatShortDateTime('2027-01-10T06:05:00Z')).toBe(
    'Ene\u00a010, 2:05\u00a0PM'
  );
});

test('formats a bill cycle', () => {
  expect(filipino.formatMonthYear('2027-06')).toBe('Hunyo 2027');
});

test.each([
  ['2027-02-28T15:59:59Z', '2027-02-28'],
  ['2027-02-28T16:00:00Z', '2027-03-01'],
])('the business date at %s is %s', (instant, expected) => {
  expect(getBusinessDate(instant)).toBe(expected);
});

test('counts a past date as negative days', () => {
  expect(countDaysBetween('2027-03-02', '2027-02-27')).toBe(-3);
});

test('adds days across a month end', () => {
  expect(addDays('2027-02-25', 10)).toBe('2027-03-07');
});

test('converts a Manila hour to an instant', () => {
  expect(getManilaInstant('2027-05-10', 8).toISOString()).toBe(
    '2027-05-10T00:00:00.000Z'
  );
});

test.each([
  [-5, '0:00'],
  [1781, '29:41'],
  [90005, '25:00:05'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
