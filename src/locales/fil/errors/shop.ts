import type { shopErrors as english } from '../../en/errors/shop';

export const shopErrors: typeof english = {
  purchase_handed_over: 'Naibigay na ang item na ito.',
  purchase_cancelled: 'Na-cancel na ang pagbiling ito.',
  purchase_expired: 'Hindi nakuha ang item sa loob ng 7 araw.',
  purchase_not_handed_over: 'Hindi pa naibibigay ang item na ito.',
  purchase_return_closed:
    'Hanggang 30 araw lang mula nang makuha ang item puwedeng mag-return.',
};
