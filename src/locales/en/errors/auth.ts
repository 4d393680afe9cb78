export const authErrors = {
  phone_invalid: 'Enter a mobile number like 0917 123 4567.',
  phone_foreign: 'Use a Philippine mobile number.',
  phone_not_mobile: 'That is a landline. Use a mobile number.',
  code_incorrect: 'That code is not right. Check the latest text.',
  code_expired: 'That code has expired. Get a new one.',
  code_send_limited: 'Too many codes were sent to this number.',
  code_guess_limited: 'Too many wrong codes.',
  sms_unavailable: "We couldn't send the text. Please try again.",
  pin_malformed: 'Your PIN has 6 digits.',
  pin_not_set: 'Finish your application to set a PIN.',
  pin_incorrect: 'That PIN is not right.',
  pin_locked: 'Too many wrong tries, so your PIN is locked.',
};
