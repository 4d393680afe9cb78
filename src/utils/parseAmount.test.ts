import { parseAmount } from './parseAmount';

test.each([
  ['11690', '11690.00'],
  ['11,690', '11690.00'],
  ['₱11,690.00', '11690.00'],
  ['PHP 11690.5', '11690.50'],
  ['Php. 500', '500.00'],
  ['P500', '500.00'],
  ['500 pesos', '500.00'],
  [' 11 690 ', '11690.00'],
  ['１１６９０', '11690.00'],
  ['98.', '98.00'],
  ['.5', '0.50'],
  ['₱.50', '0.50'],
  ['1,234,567.89', '1234567.89'],
])('accepts %j as %s', (input, amount) => {
  expect(parseAmount(input)).toEqual({ amount });
});

test.each([
  ['', 'empty'],
  ['₱ ', 'empty'],
  ['0', 'zero'],
  ['₱0.00', 'zero'],
  ['-500', 'negative'],
  ['-₱500', 'negative'],
  ['₱−500', 'negative'],
  ['974.005', 'tooManyDecimals'],
  ['11.690', 'tooManyDecimals'],
  ['11,69', 'ambiguousComma'],
  ['1,1690', 'ambiguousComma'],
  ['0,500', 'ambiguousComma'],
  ['11.690,50', 'ambiguousComma'],
  ['1e5', 'invalid'],
  ['1.2.3', 'invalid'],
  ['12 34', 'invalid'],
  ['.', 'invalid'],
  ['five', 'invalid'],
  ['1000000000', 'tooLarge'],
])('rejects %j as %s', (input, error) => {
  expect(parseAmount(input)).toEqual({ error });
});
