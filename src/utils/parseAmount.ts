import Decimal from 'decimal.js';

export type AmountError =
  | 'empty'
  | 'invalid'
  | 'zero'
  | 'negative'
  | 'tooManyDecimals'
  | 'ambiguousComma'
  | 'tooLarge';

export type ParsedAmount =
  | { amount: string; error?: undefined }
  | { amount?: undefined; error: AmountError };

const MAX_AMOUNT = '999999999.99';
const CURRENCY_MARK = /^(?:₱|php|p)\.?(?=\s)|^(?:₱|php|p)|(?:php|pesos?)$/gi;
const MINUS_PREFIX = /^[-−–]\s*/;
const NUMBER_SHAPE = /^([\d, ]*)(?:\.(\d*))?$/;
const GROUPED_DIGITS = /^(?:\d*|[1-9]\d{0,2}(?:[, ]\d{3})+)$/;

/** Reads a typed peso amount into the API's form, such as "11690.50". */
export function parseAmount(input: string): ParsedAmount {
  const text = input.normalize('NFKC').trim();
  const withoutCurrency = text
    .replace(MINUS_PREFIX, '')
    .replace(CURRENCY_MARK, '')
    .trim();
  if (withoutCurrency === '') {
    return { error: 'empty' };
  }

  const digits = withoutCurrency.replace(MINUS_PREFIX, '');
  const match = NUMBER_SHAPE.exec(digits);
  if (match === null || !/\d/.test(digits)) {
    return {
      error: /^[\d.]+,\d+$/.test(digits) ? 'ambiguousComma' : 'invalid',
    };
  }
  if (MINUS_PREFIX.test(text) || MINUS_PREFIX.test(withoutCurrency)) {
    return { error: 'negative' };
  }

  const [, whole = '', fraction = ''] = match;
  if (!GROUPED_DIGITS.test(whole)) {
    return { error: whole.includes(',') ? 'ambiguousComma' : 'invalid' };
  }
  if (fraction.length > 2) {
    return { error: 'tooManyDecimals' };
  }

  const amount = new Decimal(`0${whole.replace(/\D/g, '')}.${fraction}0`);
  if (amount.isZero()) {
    return { error: 'zero' };
  }
  return amount.gt(MAX_AMOUNT)
    ? { error: 'tooLarge' }
    : { amount: amount.toFixed(2) };
}
