crate::error_codes! {
    STORE_CODE_UNKNOWN = (UNPROCESSABLE_ENTITY, "store_code_unknown", "We couldn't find that code. Check it and try again");
    STORE_REQUEST_EXPIRED = (UNPROCESSABLE_ENTITY, "store_request_expired", "This code has expired. Ask the cashier for a new one");
    STORE_REQUEST_CANCELLED = (UNPROCESSABLE_ENTITY, "store_request_cancelled", "The cashier cancelled this sale");
    STORE_REQUEST_USED = (UNPROCESSABLE_ENTITY, "store_request_used", "This code was already used. Ask the cashier for a new one");
    SALE_PRICE_UNCOVERED = (UNPROCESSABLE_ENTITY, "sale_price_uncovered", "No deal at your store covers this price");
    SALE_NOT_ACCEPTED = (UNPROCESSABLE_ENTITY, "sale_not_accepted", "The customer hasn't accepted a plan yet");
}
