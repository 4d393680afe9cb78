export const checkoutErrors = {
  store_code_unknown: "We couldn't find that code. Check it and try again.",
  store_request_expired:
    'This code has expired. Ask the cashier for a new one.',
  store_request_cancelled: 'The cashier cancelled this sale.',
  store_request_used:
    'This code was already used. Ask the cashier for a new one.',
  sale_price_uncovered: 'No deal at your store covers this price.',
  sale_not_accepted: "The customer hasn't accepted a plan yet.",
};
