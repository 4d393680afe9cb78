import type { scanErrors as english } from '../../en/errors/scan';

export const scanErrors: typeof english = {
  qr_invalid:
    'Baka sira ito o hindi pambayad. Hanapin ang QR Ph sign ng tindahan, o humingi ng bagong code.',
  qr_unsupported:
    'Galing ito sa ibang bansa o ibang payment system. Hingin ang QR Ph code ng tindahan.',
  qr_personal_code:
    'Pampadala ito ng pera sa tao. Pang-tindahan lang ang credit line, kaya hingin ang QR Ph ng tindahan.',
  qr_amount_mismatch: 'Iba ang halagang inilagay ng tindahan sa code na ito.',
  qr_tip_not_accepted: 'Hindi tumatanggap ng tip ang code na ito.',
  qr_already_paid:
    'Nabayaran mo na ang code na ito. Nasa credit line mo ang resibo.',
  credit_purchase_too_large: 'Hanggang ₱50,000 lang kada Scan to Pay.',
};
