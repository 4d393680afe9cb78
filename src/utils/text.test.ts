import { formatInlinePhone, formatPhone, getInitials } from './text';

test.each([
  ['+639171234567', '0917 123 4567'],
  ['+63917***4567', '+63917***4567'],
])('formatPhone formats %s as %s', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});

test('formatInlinePhone joins the groups with non-breaking spaces', () => {
  expect(formatInlinePhone('+639171234567')).toBe('0917\u00a0123\u00a04567');
});

test.each([
  ['Maria Santos', 'MS'],
  ['jose ñolasco, Jr.', 'JÑ'],
  ['Paolo', 'P'],
  ['  ', ''],
])('getInitials of %j is %j', (fullName, expected) => {
  expect(getInitials(fullName)).toBe(expected);
});
