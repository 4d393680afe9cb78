export const commonErrors = {
  offline: "We can't reach Gaan. Check your connection, then try again.",
  timeout: "This is taking too long. It's safe to try again.",
  unexpected: 'Something went wrong. Please try again.',
  request_in_progress:
    'Your last request is still going through. Wait a moment, then try again.',
  previous_request_applied:
    "Your earlier request did go through, so we didn't send this one. Check your loans and wallet first.",
  request_malformed:
    "We couldn't read that request. Update the app, then try again.",
  idempotency_key_required:
    "We couldn't read that request. Update the app, then try again.",
  method_not_allowed:
    "We couldn't read that request. Update the app, then try again.",
  signature_invalid:
    "We couldn't read that request. Update the app, then try again.",
  unauthenticated: 'Please sign in again.',
  forbidden: "This account can't do that.",
  not_found: "We couldn't find that.",
  idempotency_key_reused: 'That request was already handled.',
  request_too_large: 'That is too large to send.',
  field_invalid: 'Please check what you entered.',
  field_required: 'Please fill this in.',
  field_length_invalid: 'That is too short or too long.',
  text_invalid: "That text has a character we can't save.",
  rate_limited: 'Too many tries. Please wait a little.',
  internal_error: 'Something went wrong on our side. Please try again.',
  service_unavailable: 'Gaan is busy right now. Please try again.',
  not_approved: 'Your application needs to be approved first.',
  limit_exceeded: 'Exceeds available limit',
  borrowing_overdue: 'Pay what is overdue to borrow again.',
  borrowing_frozen:
    'Borrowing is paused on your account. Chat with us for help.',
  deletion_requested:
    'New loans are paused because you asked to delete your data.',
  security_hold:
    'For your safety, this waits 24 hours after a PIN reset or a number change.',
  wallet_insufficient: 'Not enough in your wallet.',
  loan_ended: 'This loan is already closed or cancelled.',
  loan_not_disbursed: 'This loan starts once you get your item or cash.',
};
