import type { wallet as english } from '../en/wallet';

export const wallet: typeof english = {
  title: 'Wallet',
  balance: 'Laman ng wallet',
  purpose: 'Para sa mga loan at bill mo sa Gaan',
  amountLabel: 'Halaga',
  autoPay: {
    title: 'Auto-pay',
    on: 'Naka-on. Ibabawas sa wallet mo tuwing due date.',
    off: 'Naka-off. I-on para hindi ka mahuli sa due date.',
    explain: 'Paano gumagana ang auto-pay',
    saveFailed: 'Hindi nabago ang auto-pay',
  },
  history: {
    title: 'History',
    balanceAfter: 'Laman {{amount}}',
    emptyTitle: 'Wala pang laman dito',
    emptyMessage:
      'Mag-cash in para isang pindot lang ang bayad. Dito rin pumapasok ang cashback mo.',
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
    submit: 'Mag-cash in ng {{amount}}',
    hint: 'Wala kaming dagdag na fee.',
    suggestions: 'Mga karaniwang halaga',
    methodTitle: 'Mag-cash in gamit ang',
    chooseMethod: 'Pumili kung paano magka-cash in',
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
    pinMessage: 'I-withdraw ang {{amount}} papunta sa {{account}}',
    emptyTitle: 'Walang mawi-withdraw',
    emptyMessage:
      'Walang laman ang wallet mo. Doon papasok ang cashback at mga refund.',
  },
  withdrawal: {
    sending: {
      title: 'Ipinapadala ang pera mo',
      message:
        'Karaniwang isang minuto lang ito. Puwede mo nang iwan ang screen na ito.',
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
      'Dumarating ang malalaking halaga sa susunod na banking day.',
    requestedAt: 'Petsa',
    tryAgain: 'Subukan ulit',
  },
};
