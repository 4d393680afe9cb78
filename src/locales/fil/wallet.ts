import type { wallet as english } from '../en/wallet';

export const wallet: typeof english = {
  title: 'Wallet',
  balance: 'Laman ng wallet',
  purpose: 'Pambayad ng loan at bill',
  amountLabel: 'Halaga',
  autoPay: {
    title: 'Auto-pay',
    on: 'Naka-on. Ibabawas sa wallet mo tuwing due date.',
    off: 'Naka-off. I-on para hindi ka mahuli sa due date.',
    explain: 'Ano ang auto-pay?',
    saveFailed: 'Hindi nabago ang auto-pay',
  },
  history: {
    title: 'History',
    balanceAfter: 'Laman: {{amount}}',
    emptyTitle: 'Wala pang history',
    emptyMessage:
      'Mag-cash in para isang tap lang ang bayad. Dito rin pumapasok ang cashback mo.',
    kinds: {
      cashin: 'Cash-in',
      payment: 'Bayad',
      cashback: 'Cashback',
      refund: 'Refund',
      withdrawal: 'Withdrawal',
    },
  },
  cashIn: {
    title: 'Cash in',
    submit: 'I-cash in ang {{amount}}',
    hint: 'Wala kaming dagdag na fee.',
    suggestions: 'Pumili ng halaga',
    methodTitle: 'Mag-cash in gamit ang',
    chooseMethod: 'Pumili ng paraan ng cash-in',
  },
  withdraw: {
    title: 'Withdraw',
    submit: 'I-withdraw ang {{amount}}',
    available: '{{amount}} ang laman ng wallet mo.',
    overBalance: '{{amount}} lang ang laman ng wallet mo.',
    all: 'I-withdraw lahat',
    destination: 'Ipadala sa',
    chooseAccount: 'Pumili ng account',
    autoPayWarning:
      'Naka-on ang auto-pay. Magtira para sa susunod mong due date.',
    pinMessage: 'I-withdraw ang {{amount}} sa {{account}}',
    emptyTitle: 'Wala pang laman',
    emptyMessage: 'Sa wallet mo papasok ang cashback at mga refund.',
  },
  withdrawal: {
    sending: {
      title: 'Ipinapadala na',
      message: 'Mga isang minuto lang ito. Puwede mo nang isara ang screen.',
    },
    sent: {
      title: 'Naipadala na',
      message: 'Tingnan ang {{institution}} account mo.',
    },
    failed: {
      title: 'Hindi ito naipadala',
      message:
        'Ibinalik ang pera sa wallet mo. Tingnan ang detalye ng account mo, tapos subukan ulit.',
    },
    nextBankingDay:
      'Kapag malaki ang halaga, darating ito sa susunod na banking day.',
    account: 'Account',
    requestedAt: 'Petsa',
    tryAgain: 'Subukan ulit',
  },
};
