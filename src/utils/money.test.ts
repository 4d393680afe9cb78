import {
  calculateRatio,
  formatPeso,
  formatPesoShort,
  formatPesoSigned,
  formatRate,
} from './money';

test.each([
  ['0', '₱0.00'],
  ['974', '₱974.00'],
  ['11690.5', '₱11,690.50'],
  ['1234567.89', '₱1,234,567.89'],
  ['-974.00', '−₱974.00'],
  ['-0.001', '₱0.00'],
  ['1.005', '₱1.01'],
  ['90071992547409.93', '₱90,071,992,547,409.93'],
])('formatPeso formats %s as %s', (amount, expected) => {
  expect(formatPeso(amount)).toBe(expected);
});

test.each([
  ['45000.00', '₱45,000'],
  ['9.74', '₱9.74'],
])('formatPesoShort formats %s as %s', (amount, expected) => {
  expect(formatPesoShort(amount)).toBe(expected);
});

test.each([
  ['9.74', '+₱9.74'],
  ['-974', '−₱974.00'],
  ['0', '₱0.00'],
])('formatPesoSigned formats %s as %s', (amount, expected) => {
  expect(formatPesoSigned(amount)).toBe(expected);
});

test.each([
  ['0.0000', '0%'],
  ['0.0690', '6.9%'],
  ['0.0621', '6.21%'],
  ['3.8021', '380.21%'],
])('formatRate formats %s as %s', (rate, expected) => {
  expect(formatRate(rate)).toBe(expected);
});

test('formatRate pads to two places for a column', () => {
  expect(formatRate('0.0690', { isPadded: true })).toBe('6.90%');
});

test.each([
  ['25', '100', 0.25],
  ['150', '100', 1],
  ['-5', '100', 0],
  ['5', '0.00', 0],
])('calculateRatio of %s to %s is %d', (part, total, expected) => {
  expect(calculateRatio(part, total)).toBe(expected);
});
