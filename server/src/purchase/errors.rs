crate::error_codes! {
    PURCHASE_HANDED_OVER = (CONFLICT, "purchase_handed_over", "This item was already handed over");
    PURCHASE_CANCELLED = (CONFLICT, "purchase_cancelled", "This purchase was cancelled");
    PURCHASE_EXPIRED = (CONFLICT, "purchase_expired", "This purchase was not picked up within 7 days");
    PURCHASE_NOT_HANDED_OVER = (CONFLICT, "purchase_not_handed_over", "This item has not been handed over yet");
    PURCHASE_RETURN_CLOSED = (UNPROCESSABLE_ENTITY, "purchase_return_closed", "Returns end 30 days after the handover");
}
