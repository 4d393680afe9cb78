crate::error_codes! {
    PAYMENT_BELOW_MINIMUM = (UNPROCESSABLE_ENTITY, "payment_below_minimum", "That is less than this way to pay accepts");
    PAYMENT_ABOVE_MAXIMUM = (UNPROCESSABLE_ENTITY, "payment_above_maximum", "That is more than this way to pay accepts");
    CASH_IN_FROM_WALLET = (UNPROCESSABLE_ENTITY, "cash_in_from_wallet", "Choose another way to cash in");
    PAYMENT_CHECK_LIMITED = (TOO_MANY_REQUESTS, "payment_check_limited", "We just checked. Your payment will show here as soon as it arrives");
    PAYMENT_CHECK_FAILED = (FAILED_DEPENDENCY, "payment_check_failed", "We couldn't reach our payment partner. If you paid, don't pay again");
}
