crate::error_codes! {
    LOAN_NOT_DISBURSED = (UNPROCESSABLE_ENTITY, "loan_not_disbursed", "This opens once you have your item or your cash");
    LOAN_ENDED = (UNPROCESSABLE_ENTITY, "loan_ended", "There is nothing left to pay on this loan");
    LOAN_NOT_PAID_OFF = (UNPROCESSABLE_ENTITY, "loan_not_paid_off", "The certificate is ready once this loan is fully paid");
}
