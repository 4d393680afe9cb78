//! Error codes that any route can return.

crate::error_codes! {
    REQUEST_MALFORMED = (BAD_REQUEST, "request_malformed", "We couldn't read that request");
    IDEMPOTENCY_KEY_REQUIRED = (BAD_REQUEST, "idempotency_key_required", "We couldn't read that request");
    UNAUTHENTICATED = (UNAUTHORIZED, "unauthenticated", "Please sign in again");
    FORBIDDEN = (FORBIDDEN, "forbidden", "This account can't do that");
    NOT_FOUND = (NOT_FOUND, "not_found", "We couldn't find that");
    METHOD_NOT_ALLOWED = (METHOD_NOT_ALLOWED, "method_not_allowed", "We couldn't read that request");
    IDEMPOTENCY_KEY_REUSED = (CONFLICT, "idempotency_key_reused", "That request was already handled");
    REQUEST_TOO_LARGE = (PAYLOAD_TOO_LARGE, "request_too_large", "That is too large to send");
    FIELD_INVALID = (UNPROCESSABLE_ENTITY, "field_invalid", "Please check what you entered");
    FIELD_REQUIRED = (UNPROCESSABLE_ENTITY, "field_required", "Please fill this in");
    FIELD_LENGTH_INVALID = (UNPROCESSABLE_ENTITY, "field_length_invalid", "That is too short or too long");
    TEXT_INVALID = (UNPROCESSABLE_ENTITY, "text_invalid", "That text has a character we can't save");
    RATE_LIMITED = (TOO_MANY_REQUESTS, "rate_limited", "Too many tries. Please wait a little");
    INTERNAL_ERROR = (INTERNAL_SERVER_ERROR, "internal_error", "Something went wrong on our side");
    SERVICE_UNAVAILABLE = (SERVICE_UNAVAILABLE, "service_unavailable", "Gaan is busy. Please try again");
}
