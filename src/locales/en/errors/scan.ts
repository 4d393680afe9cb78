export const scanErrors = {
  qr_invalid:
    "It may be damaged, or it isn't for payments. Look for the store's QR Ph sign, or ask for a new code.",
  qr_unsupported:
    "It's from another country or payment system. Ask the store for its QR Ph code.",
  qr_personal_code:
    "It sends money to a person. Your credit line pays only stores, so ask for the store's QR Ph merchant code.",
  qr_amount_mismatch: 'The store set a different amount in this code.',
  qr_tip_not_accepted: "This store's code doesn't take tips.",
  qr_already_paid:
    'You already paid this code. The receipt is in your credit line.',
  credit_purchase_too_large: 'Scan to Pay is for up to ₱50,000 at a time.',
};
