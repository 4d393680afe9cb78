import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  welcome: {
    headline: 'Bilhin ngayon.',
    headlineAccent: 'Magaan ang hulog.',
    benefits: {
      deals: {
        title: '0% sa piling deal',
        detail: 'Kahit walang credit card',
      },
      speed: {
        title: 'May sagot agad',
        detail: 'Isang valid ID at selfie lang',
      },
      fees: {
        title: 'Malinaw ang bawat piso',
        detail: 'Walang hidden charge o late fee',
      },
    },
    otherLanguage: 'English',
    sessionExpired: 'Na-sign out ka. Mag-sign in ulit para makapagpatuloy.',
    phoneLabel: 'Mobile number',
    phoneRequired: 'Ilagay ang mobile number mo.',
    sendCode: 'Ipadala ang code ko',
    consent:
      'Kapag tumuloy ka, payag ka sa <terms>Terms</terms> at <privacy>Privacy\u00a0Notice</privacy>.',
  },
  code: {
    title: 'Ilagay ang code mo',
    sentTo: 'Tinext namin ito sa {{phone}}.',
    label: '6-digit na code',
    hint: 'Huwag itong ibigay kahit kanino. Hindi ito hihingin ng taga-Gaan.',
    incomplete: 'Kumpletuhin ang 6 na digit.',
    signIn: 'Mag-sign in',
    resend: 'Magpadala ng bagong code',
    resendIn: 'Bagong code sa {{time}}',
    resent: 'Nagpadala kami ng bagong code.',
  },
};
