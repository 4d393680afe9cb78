import type { paymentErrors as english } from '../../en/errors/payment';

export const paymentErrors: typeof english = {
  payment_below_minimum: 'Kulang iyan sa minimum ng napili mong paraan.',
  payment_above_maximum: 'Lampas iyan sa maximum ng napili mong paraan.',
  cash_in_from_wallet: 'Pumili ng ibang paraan para mag-cash in.',
  payment_check_limited:
    'Kaka-check lang namin. Lalabas dito ang bayad mo pagdating nito.',
  payment_check_failed:
    'Hindi namin makontak ang payment partner namin. Kung nagbayad ka na, huwag nang magbayad ulit.',
};
