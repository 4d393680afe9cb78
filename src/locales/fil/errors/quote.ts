import type { quoteErrors as english } from '../../en/errors/quote';

export const quoteErrors: typeof english = {
  amount_below_minimum:
    '₱1,000 ang pinakamaliit na loan, bawas na ang down payment.',
  amount_outside_deal: 'Hindi sakop ng deal na ito ang presyong iyan.',
  deal_ended: 'Tapos na ang deal na ito. Pumili ng iba.',
  term_unavailable: 'Hindi available ang ganyang bilang ng buwan.',
  rate_too_high: 'Hindi puwedeng lumampas sa 6.9% kada buwan ang rate.',
  rate_changed: 'Nagbago ang rate mo. Tingnan ang bagong presyo.',
  store_request_mismatch: 'Iba ang presyo o tindahan sa QR ng cashier.',
  quote_expired: 'Expired na ang presyong ito. Kumuha ng bago.',
  quote_accepted: 'Tinanggap mo na ang loan na ito. Makikita ito sa Mga loan.',
};
