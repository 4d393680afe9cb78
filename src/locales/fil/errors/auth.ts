import type { authErrors as english } from '../../en/errors/auth';

export const authErrors: typeof english = {
  phone_invalid: 'Maglagay ng mobile number gaya ng 0917 123 4567.',
  phone_foreign: 'Gumamit ng mobile number sa Pilipinas.',
  phone_not_mobile: 'Landline iyan. Gumamit ng mobile number.',
  code_incorrect: 'Mali ang code. Tingnan ang pinakabagong text.',
  code_expired: 'Expired na ang code. Kumuha ng bago.',
  code_send_limited:
    'Masyado nang maraming code ang naipadala sa number na ito.',
  code_guess_limited: 'Masyado nang maraming maling code.',
  sms_unavailable: 'Hindi namin naipadala ang text. Pakisubukan ulit.',
  pin_malformed: '6 na digit ang PIN mo.',
  pin_not_set: 'Tapusin ang application mo para makagawa ng PIN.',
  pin_incorrect: 'Mali ang PIN.',
  pin_locked: 'Naka-lock ang PIN mo dahil sa maraming maling subok.',
};
