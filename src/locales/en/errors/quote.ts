export const quoteErrors = {
  amount_below_minimum: 'The smallest loan is ₱1,000, after any down payment.',
  amount_outside_deal: 'This deal does not cover that price.',
  deal_ended: 'This deal has ended. Choose another one.',
  term_unavailable: 'That number of months is not offered.',
  rate_too_high: "The rate can't be above 6.9% a month.",
  rate_changed: 'Your rate has changed. Check the new price.',
  store_request_mismatch: "The price or store differs from the cashier's QR.",
  quote_expired: 'This price has expired. Get a new one.',
  quote_accepted: 'You already accepted this loan. Find it in Loans.',
};
