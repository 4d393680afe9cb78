import type { checkoutErrors as english } from '../../en/errors/checkout';

export const checkoutErrors: typeof english = {
  store_code_unknown:
    'Hindi namin makita ang code. Tingnan kung tama at subukan ulit.',
  store_request_expired:
    'Expired na ang code na ito. Humingi ng bago sa cashier.',
  store_request_cancelled: 'Na-cancel ng cashier ang bentang ito.',
  store_request_used: 'Nagamit na ang code na ito. Humingi ng bago sa cashier.',
  sale_price_uncovered: 'Walang deal sa tindahan ninyo para sa presyong ito.',
  sale_not_accepted: 'Wala pang tinatanggap na plan ang customer.',
};
