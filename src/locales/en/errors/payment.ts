export const paymentErrors = {
  payment_below_minimum: 'That is less than this way to pay accepts.',
  payment_above_maximum: 'That is more than this way to pay accepts.',
  cash_in_from_wallet: 'Choose another way to cash in.',
  payment_check_limited:
    'We just checked. Your payment will show here as soon as it arrives.',
  payment_check_failed:
    "We couldn't reach our payment partner. If you paid, don't pay again.",
};
