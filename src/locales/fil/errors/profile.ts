import type { profileErrors as english } from '../../en/errors/profile';

export const profileErrors: typeof english = {
  bank_number_invalid: 'May 10 hanggang 16 na digit ang bank account number.',
  payout_account_duplicate: 'Na-add mo na ang account na ito.',
  payout_accounts_full:
    'Hanggang 5 account lang ang puwede. Magtanggal muna ng isa.',
  payout_account_last: 'Mag-add muna ng ibang account bago ito tanggalin.',
  email_invalid: 'Maglagay ng email gaya ng maria@example.com.',
  id_number_incorrect: 'Hindi iyan ang ID number na ginamit mo sa pag-apply.',
  id_guess_limited:
    'Sobrang dami nang maling ID number. Subukan ulit mamaya, o mag-chat sa amin.',
};
