crate::error_codes! {
    LOAN_NOT_DISBURSED = (UNPROCESSABLE_ENTITY, "loan_not_disbursed", "This opens once you have your item or your cash");
    LOAN_ENDED = (UNPROCESSABLE_ENTITY, "loan_ended", "There is nothing left to pay on this loan");
}
