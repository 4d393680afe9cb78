crate::error_codes! {
    NOT_APPROVED = (UNPROCESSABLE_ENTITY, "not_approved", "Your application needs to be approved first");
    LIMIT_EXCEEDED = (UNPROCESSABLE_ENTITY, "limit_exceeded", "Exceeds available limit");
    BORROWING_OVERDUE = (UNPROCESSABLE_ENTITY, "borrowing_overdue", "Pay what is overdue to borrow again");
    BORROWING_FROZEN = (UNPROCESSABLE_ENTITY, "borrowing_frozen", "Borrowing is paused on your account. Chat with us");
    DELETION_REQUESTED = (UNPROCESSABLE_ENTITY, "deletion_requested", "New loans are paused because you asked to delete your data");
    SECURITY_HOLD = (UNPROCESSABLE_ENTITY, "security_hold", "For your safety, this waits 24 hours after a PIN reset or number change");
    WALLET_INSUFFICIENT = (UNPROCESSABLE_ENTITY, "wallet_insufficient", "Not enough in your wallet");
}
