import type { cash as english } from '../en/cash';

export const cash: typeof english = {
  title: 'Cash loan',
  amount: 'Magkano ang kailangan mo?',
  slider: 'Halaga ng loan',
  available: 'Puwede hanggang {{amount}}.',
  example: 'Hulog kung {{months}}',
  payoutAccount: 'Ipadala sa',
  submit: 'Tingnan ang hulog',
  accepted: 'Tinanggap mo ang loan',
  arrival: {
    instant: 'Karaniwang ilang minuto lang',
    nextBankingDay: 'Hanggang sa susunod na banking day',
  },
  sending: {
    title: 'Papunta na ang cash',
    message: 'Puwede ka nang umalis dito. Sasabihan ka namin pagdating nito.',
    step: 'Ipinapadala sa {{account}}',
    action: 'Bumalik sa Home',
  },
  sent: {
    title: 'Naipadala na ang cash',
    message: 'May paalala kami bago ang bawat due date.',
    step: 'Naipadala sa {{account}}',
  },
  failed: {
    title: 'Hindi naipadala ang cash',
    message:
      'Na-cancel ang loan. Wala kang utang dito, at bumalik na ang limit\u00a0mo.',
    step: 'Hindi naipadala sa {{account}}',
    retry: 'Subukan ulit',
    checkAccounts: 'I-check ang account',
  },
};
