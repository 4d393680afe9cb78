export const payment = {
  title: 'Payment',
  autoPay: 'Auto-pay',
  askInChat: 'Ask about this payment',
  seeLoan: 'See my loan',
  pay: {
    title: 'Pay',
    submit: 'Pay {{amount}}',
    amountLabel: 'Amount to pay',
    dueOn: '{{title}} · due {{date}}',
    overdueSince: '{{title}} · was due {{date}}',
    modes: { due: 'Amount due', payoff: 'Pay off', other: 'Other' },
    cashbackHint: 'Pay by {{date}} and get {{amount}} back',
    previewFailed: "We can't show where your money goes",
    outcomeUnknown:
      "We couldn't confirm this payment. It's safe to tap Pay again: you won't pay twice.",
    ended: {
      title: 'Nothing left to pay',
      message: 'You owe nothing on this loan.',
    },
    notStarted: {
      title: 'Nothing to pay yet',
      message: 'Payments open once you get your item or cash.',
    },
  },
  payoff: {
    savings: 'You save {{savings}}',
    closesLoan: 'This pays everything that is left',
    noPenalty: 'There is no penalty for paying early.',
    coolingOff:
      'This cooling-off price ends on {{date}}. It earns no cashback or streak.',
    partSavesNothing: 'Paying ahead in part saves no interest.',
    offer: 'Pay off {{amount}} today to save {{savings}}.',
  },
  groups: {
    wallet: 'Gaan wallet',
    ewallet: 'E-wallet',
    bank: 'Online banking',
    counter: 'Over the counter',
    qr: 'QR Ph',
  },
  groupHints: {
    ewallet: 'GCash, Maya and more',
    bank: 'BDO, BPI and more',
    counter: '7-Eleven, Bayad and more',
    qr: 'Scan from any bank app',
  },
  postingTime: {
    instant: 'Instant',
    minutes: 'In minutes',
    three_banking_days: 'Up to 3 banking days',
  },
  methods: {
    title: 'Ways to pay',
    choose: 'Choose a way to pay',
    search: 'Find a way to pay',
    noMatchTitle: 'No match',
    noMatchMessage:
      'Check the spelling, or use QR Ph. It works with any bank or e-wallet app.',
    lastUsed: '{{name}} (last used)',
    range: '{{min}} to {{max}}',
    from: 'From {{min}}',
    upTo: 'Up to {{max}}',
    walletShort: 'Your wallet is {{amount}} short. Choose another way to pay.',
    belowMinimum: '{{name}} takes at least {{amount}}.',
    aboveMaximum: '{{name}} takes up to {{amount}} at a time.',
  },
  breakdown: {
    previewTitle: 'Where your money goes',
    receiptTitle: 'Where it went',
    installment: 'Due {{date}}',
    partOfInstallment: 'Part of {{date}}',
    installments: '{{installmentCount}} installments',
    remainingInstallments: 'All remaining installments',
    excess: 'Extra, kept in your wallet',
    savings: 'Savings',
    cashback: 'Cashback',
    totalUnpaid: 'Left to pay',
  },
  pending: {
    status: 'Waiting for your payment',
    deadline: '{{name}} · pay by {{time}}',
    preparingTitle: 'Connecting to {{name}}',
    preparingMessage:
      "This is taking longer than usual. How to pay will show here in a moment. You haven't been charged.",
    posting: {
      instant: 'Your receipt shows here as soon as you pay.',
      minutes:
        'It posts in minutes, or the next day from some branches. It counts from the time you paid.',
      three_banking_days:
        'It can take up to 3 banking days to post. It counts from the time you paid.',
    },
  },
  link: {
    open: 'Open {{name}}',
    openFailed: "We couldn't open {{name}}. Please try again.",
    steps: {
      first: 'Open {{name}} with the button below.',
      second: 'Log in and confirm {{amount}} to Gaan.',
      third: 'Come back here for your receipt.',
    },
  },
  counter: {
    reference: 'Reference number',
    steps: {
      first: 'Go to any {{name}} outlet.',
      second: 'Choose Gaan as the biller and give the reference number.',
      third: 'Pay {{amount}} and keep the slip. We add no fee.',
    },
  },
  qr: {
    label: 'QR Ph code for {{amount}}',
    share: 'Save or share QR',
    steps: {
      first: 'Save this code, or scan it with another phone.',
      second: 'In your bank or e-wallet app, choose Scan QR, then upload it.',
      third: 'Confirm {{amount}} to Gaan.',
    },
  },
  alreadyPaid: {
    action: 'I already paid',
    notReceivedTitle: "It hasn't reached us yet",
    notReceived: "Don't pay again. It will count from the time you paid.",
    checkFailedTitle: "We can't check right now",
  },
  failure: {
    expired: {
      title: 'This payment expired',
      message: 'Nothing reached us from {{name}} within 24 hours.',
    },
    declined: {
      title: "This payment didn't go through",
      message: "{{name}} couldn't complete it.",
    },
    adviceTitle: "Already paid? Don't pay again.",
    adviceMessage: 'When it reaches us, it counts from the time you paid.',
    startAgain: 'Start a new payment',
  },
  receipt: {
    title: 'Receipt',
    documentTitle: 'Gaan payment receipt',
    titles: {
      paid: 'Payment received',
      closed: 'Fully paid!',
      cashIn: 'Cash-in received',
    },
    amount: 'Amount paid',
    number: 'Receipt no.',
    paidAt: 'Paid on',
    method: 'Paid with',
    providerRef: 'Payment partner reference',
    amountDiffers:
      'This payment was started for {{amount}}. We credited exactly what arrived.',
    share: 'Share receipt',
    viewCertificate: 'View certificate',
  },
  list: {
    pendingTitle: "Waiting for these. If you've paid, don't pay again.",
    pending: 'Pay by {{time}}',
    paid: 'Paid {{date}}',
    expired: 'Expired · {{date}}',
    declined: 'Failed · {{date}}',
    showMore: 'Show more',
    emptyTitle: 'No payments yet',
    emptyMessage: 'Each payment shows here with its receipt.',
  },
};
