crate::error_codes! {
    BANK_NUMBER_INVALID = (UNPROCESSABLE_ENTITY, "bank_number_invalid", "A bank account number has 10 to 16 digits");
    PAYOUT_ACCOUNT_DUPLICATE = (CONFLICT, "payout_account_duplicate", "You already added this account");
    PAYOUT_ACCOUNTS_FULL = (UNPROCESSABLE_ENTITY, "payout_accounts_full", "You can keep up to 5 accounts. Remove one first");
    PAYOUT_ACCOUNT_LAST = (UNPROCESSABLE_ENTITY, "payout_account_last", "Add another account before you remove this one");
}
