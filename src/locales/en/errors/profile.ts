export const profileErrors = {
  bank_number_invalid: 'A bank account number has 10 to 16 digits.',
  payout_account_duplicate: 'You already added this account.',
  payout_accounts_full: 'You can keep up to 5 accounts. Remove one first.',
  payout_account_last: 'Add another account before you remove this one.',
};
