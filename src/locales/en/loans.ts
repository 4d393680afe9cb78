export const loans = {
  pay: 'Pay {{amount}}',
  leftToPay: 'Left to pay',
  totalPaid: 'Total paid',
  paidCount: '{{paidCount}} of {{termMonths}} paid',
  availableAgain: '{{reason}}. Available from {{date}}.',
  names: {
    bill: '{{month}} credit bill',
    cash: 'Cash loan',
    purchase: 'Store purchase',
  },
  due: {
    today: 'Due today',
    tomorrow: 'Due tomorrow',
    inDays: 'Due in {{dayCount}} days',
    overdue_one: '{{count}} day overdue',
    overdue_other: '{{count}} days overdue',
  },
  stages: {
    awaitingHandover: 'To claim',
    sending: 'Sending',
    openBill: 'Open',
    closed: 'Paid off',
    cancelled: 'Cancelled',
  },
  list: {
    active: 'Active',
    closed: 'Closed',
    next: 'Next: {{date}}',
    wasDue: 'Was due {{date}}',
    nextUp: 'Next up: {{title}}',
    noInterest: 'No interest',
    payOffline: "Pay when you're back online",
    noActive: 'No active loans',
    noActiveHint:
      'When you buy on installment, borrow cash or scan to pay, it shows up here.',
    browse: 'Browse stores',
    noClosed: 'No closed loans yet',
    noClosedHint:
      'Loans you finish paying stay here, each with its certificate.',
    seeActive: 'See active loans',
  },
  detail: {
    title: 'Loan',
    askInChat: 'Ask about this loan',
    disclosure: 'Disclosure statement',
    monthlyRate: '{{rate}} a month',
    schedule: 'Schedule',
    payments: 'Payments',
    seePurchases: 'See your purchases',
    showCode: 'Show purchase code',
    trackCash: 'Track my cash',
    getCertificate: 'Get my certificate',
    backToLoans: 'Back to my loans',
  },
  notices: {
    awaitingHandover: {
      title: 'Claim your item',
      message:
        'Give your purchase code to the store. You pay us nothing until you have the item.',
    },
    sending: {
      title: 'Your cash is on its way',
      message: 'Payments start only after it is sent.',
    },
    openBill: {
      title: 'This bill is still open',
      message:
        'Purchases join it until the month ends. You can pay at any time.',
    },
    overdue: {
      title: 'Pay {{amount}} to catch up',
      message:
        'There is no late fee, and part payments help too. If money is tight, chat with us.',
    },
    closed: {
      title: 'Fully paid',
      message: 'You owe nothing on this loan. Well done!',
    },
    cancelled: {
      title: 'This loan was cancelled',
      message: 'You owe nothing on it, and it no longer uses your limit.',
    },
  },
  payoff: {
    title: 'Pay off early',
    titleWithSavings: 'Pay off and save {{savings}}',
    today: '{{amount}} today, no\u00a0penalty',
    coolingOff: '{{amount}} today. Cooling-off lasts until {{date}}.',
  },
  installment: {
    paidOn: 'Paid {{date}}',
    cashback: '{{amount}}\u00a0cashback',
    partPaid: '{{amount}} already paid',
  },
  terms: {
    title: 'Details',
    principal: {
      installment: 'Item price',
      cash: 'Loan amount',
      credit: 'Purchases',
    },
    downPayment: 'Down payment',
    processingFee: 'Processing fee',
    monthlyRate: 'Monthly rate',
    paidSoFar: 'Paid so far',
    startDate: 'Started on',
  },
  certificate: {
    title: 'Certificate',
    heading: 'Certificate of full payment',
    statement:
      '{{lenderName}} certifies that {{borrowerName}} has paid this loan in full and owes nothing more on it.',
    loan: 'Loan',
    paidOffDate: 'Fully paid on',
    number: 'Loan number\n{{loanId}}',
    lender:
      '{{corporateName}}, {{address}} · SEC Registration No. {{secRegistrationNumber}} · Certificate of Authority No. {{certificateOfAuthorityNumber}}',
  },
};
