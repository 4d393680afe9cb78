export const paymentErrors = {
  payment_below_minimum: 'That is below the minimum for this way to pay.',
  payment_above_maximum: 'That is above the maximum for this way to pay.',
  cash_in_from_wallet: 'Choose another way to cash in.',
  payment_check_limited:
    'We just checked. Your payment will show here as soon as it arrives.',
  payment_check_failed:
    "We couldn't reach our payment partner. If you paid, don't pay again.",
};
