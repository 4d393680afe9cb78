import Decimal from 'decimal.js';

/** A decimal string from the API, or a Decimal. Never a float. */
export type DecimalValue = string | Decimal;

const MINUS_SIGN = '−';

/** Splits `amount` for display: "11690.5" gives "₱11,690" and ".50". */
export function splitPeso(amount: DecimalValue) {
  const rounded = new Decimal(amount).toDecimalPlaces(2, Decimal.ROUND_HALF_UP);
  const digits = rounded.abs().toFixed(2);
  const sign = rounded.lt(0) ? MINUS_SIGN : '';
  const grouped = digits.slice(0, -3).replace(/\B(?=(\d{3})+$)/g, ',');
  return { pesos: `${sign}₱${grouped}`, centavos: digits.slice(-3) };
}

/** "11690" gives "₱11,690.00". */
export function formatPeso(amount: DecimalValue): string {
  const { pesos, centavos } = splitPeso(amount);
  return pesos + centavos;
}

/** Omits zero centavos: "45000.00" gives "₱45,000". */
export function formatPesoShort(amount: DecimalValue): string {
  const { pesos, centavos } = splitPeso(amount);
  return centavos === '.00' ? pesos : pesos + centavos;
}

/** Marks credits too: "9.74" gives "+₱9.74". */
export function formatPesoSigned(amount: DecimalValue): string {
  return `${new Decimal(amount).gt(0) ? '+' : ''}${formatPeso(amount)}`;
}

/** "0.0690" gives "6.9%", or "6.90%" with `isPadded`, for columns. */
export function formatRate(
  rate: DecimalValue,
  { isPadded = false } = {}
): string {
  const percent = new Decimal(rate)
    .times(100)
    .toDecimalPlaces(2, Decimal.ROUND_HALF_UP);
  return `${isPadded ? percent.toFixed(2) : percent.toFixed()}%`;
}

/** `part` ÷ `total`, clamped to 0..1, for drawing only. A zero `total` gives 0. */
export function calculateRatio(
  part: DecimalValue,
  total: DecimalValue
): number {
  return new Decimal(total).lte(0)
    ? 0
    : new Decimal(part).div(total).clamp(0, 1).toNumber();
}
