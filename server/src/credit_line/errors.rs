crate::error_codes! {
    QR_INVALID = (UNPROCESSABLE_ENTITY, "qr_invalid", "We couldn't read that as a payment code");
    QR_UNSUPPORTED = (UNPROCESSABLE_ENTITY, "qr_unsupported", "That is not a QR Ph store code");
    QR_PERSONAL_CODE = (UNPROCESSABLE_ENTITY, "qr_personal_code", "That is a personal code. Gaan pays stores only");
    QR_AMOUNT_MISMATCH = (UNPROCESSABLE_ENTITY, "qr_amount_mismatch", "The store set a different amount in this code");
    QR_TIP_NOT_ACCEPTED = (UNPROCESSABLE_ENTITY, "qr_tip_not_accepted", "This store's code doesn't take tips");
    QR_ALREADY_PAID = (CONFLICT, "qr_already_paid", "You already paid this code");
    CREDIT_PURCHASE_TOO_LARGE = (UNPROCESSABLE_ENTITY, "credit_purchase_too_large", "Scan to Pay is for up to ₱50,000 at a time");
}
