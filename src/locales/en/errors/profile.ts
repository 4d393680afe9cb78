export const profileErrors = {
  bank_number_invalid: 'A bank account number has 10 to 16 digits.',
  payout_account_duplicate: 'You already added this account.',
  payout_accounts_full: 'You can keep up to 5 accounts. Remove one first.',
  payout_account_last: 'Add another account before you remove this one.',
  email_invalid: 'Enter an email like maria@example.com.',
  id_number_incorrect: 'That is not the ID number you applied with.',
  id_guess_limited:
    'Too many wrong ID numbers. Try again later, or chat with us.',
};
