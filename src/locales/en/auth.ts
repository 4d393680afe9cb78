export const auth = {
  welcome: {
    headline: 'Buy it today.',
    headlineAccent: 'Pay it lightly.',
    benefits: {
      deals: {
        title: '0% on select deals',
        detail: 'Up to 24 months, no credit card',
      },
      speed: {
        title: 'An answer in seconds',
        detail: 'One valid ID and a selfie',
      },
      fees: {
        title: 'Every peso shown first',
        detail: 'No hidden fees, no late fees',
      },
    },
    otherLanguage: 'Filipino',
    sessionExpired:
      'You were signed out. Sign in again to pick up where you left off.',
    phoneLabel: 'Mobile number',
    phoneRequired: 'Enter your mobile number.',
    sendCode: 'Send my code',
    consent:
      'By continuing you agree to the <terms>Terms</terms> and <privacy>Privacy Notice</privacy>.',
  },
  code: {
    title: 'Enter your code',
    sentTo: 'We texted it to {{phone}}.',
    label: '6-digit code',
    hint: 'Keep it to yourself. Gaan staff will never ask for it.',
    incomplete: 'Enter all 6 digits.',
    signIn: 'Sign in',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{time}}',
    resent: 'We sent a new code.',
  },
};
