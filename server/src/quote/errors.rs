crate::error_codes! {
    AMOUNT_BELOW_MINIMUM = (UNPROCESSABLE_ENTITY, "amount_below_minimum", "The smallest loan is ₱1,000, after any down payment");
    AMOUNT_OUTSIDE_DEAL = (UNPROCESSABLE_ENTITY, "amount_outside_deal", "This deal does not cover that price");
    DEAL_ENDED = (UNPROCESSABLE_ENTITY, "deal_ended", "This deal has ended");
    TERM_UNAVAILABLE = (UNPROCESSABLE_ENTITY, "term_unavailable", "That number of months is not offered");
    RATE_TOO_HIGH = (UNPROCESSABLE_ENTITY, "rate_too_high", "The rate can't be above 6.9% a month");
    RATE_CHANGED = (CONFLICT, "rate_changed", "Your rate has changed. Check the new price");
    STORE_REQUEST_MISMATCH = (UNPROCESSABLE_ENTITY, "store_request_mismatch", "The price or store differs from the cashier's QR");
    QUOTE_EXPIRED = (UNPROCESSABLE_ENTITY, "quote_expired", "This price has expired. Get a new one");
    QUOTE_ACCEPTED = (CONFLICT, "quote_accepted", "You already accepted this loan");
}
