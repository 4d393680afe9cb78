export const quote = {
  cashTitle: 'Your cash loan',
  purchaseTitle: 'Your plan',
  eachMonth: 'You pay each month',
  term: 'Term',
  months_one: '{{count}} month',
  months_other: '{{count}} months',
  forMonths: 'for {{months}}',
  forMonthsWithLast: 'for {{months}} · last payment {{amount}}',
  perMonth: '{{rate}} a month',
  priceHeld: 'Price held {{time}}',
  priceExpired: 'Price expired',
  renew: 'Get a new price',
  consent: 'I have read the <disclosure>disclosure and terms</disclosure>',
  consentLabel: 'I have read the disclosure and terms',
  consentRequired: 'Read the disclosure, then tick the box.',
  acceptCash: 'Accept and get {{amount}}',
  acceptPurchase: 'Accept {{amount}} a month',
  pinMessage:
    "You'll pay {{amount}} a month for {{months}}. It costs {{total}} in all.",
  rootedDevice:
    "This phone is rooted or jailbroken, so it can't borrow safely. You can still view and pay your loans.",
  nextPayment: 'Next payment',
  viewLoan: 'View my loan',
  refusals: {
    limit_exceeded: {
      message: 'You can borrow up to {{amount}} right now.',
      action: 'Go back',
    },
    borrowing_overdue: {
      message: 'Catch up on your payments, and you can borrow again at once.',
      action: 'See my loans',
    },
    borrowing_frozen: {
      message: 'Our team can tell you why borrowing is paused.',
      action: 'Chat with us',
    },
    deletion_requested: {
      message: 'Withdraw your deletion request to borrow again.',
      action: 'Open Profile',
    },
  },
  lines: {
    youReceive: 'You receive',
    price: 'Item price',
    cashPrice: 'Cash price',
    loanAmount: 'Loan amount',
    downPayment: 'Down payment',
    amountFinanced: 'Amount financed',
    processingFee: 'Processing fee',
    interest: 'Interest, {{rate}} a month',
    financeCharge: 'Finance charge',
    netProceeds: 'Net proceeds',
    effectiveRate: 'Effective rate',
    effectiveMonthlyRate: 'Effective rate a month',
    effectiveYearlyRate: 'Effective rate a year',
    dueAtStore: 'To pay at the store',
    totalRepayable: 'Total you repay',
    totalCost: 'Total cost',
  },
  schedule: {
    title: 'Full schedule',
    range: '{{first}} to {{last}}',
    message: 'No late fees, and no charge for paying early.',
  },
  disclosure: {
    title: 'Disclosure statement',
    introduction:
      'The Truth in Lending Act (RA 3765) gives you the right to see the full cost first. Read this carefully before you accept a loan.',
    cost: 'What it costs',
    parties: 'About this loan',
    rights: 'Good to know',
    borrower: 'Borrower',
    item: 'Item',
    store: 'Store',
    quoteDate: 'Date',
    acceptedAt: 'Accepted',
    lender: 'Lender',
    secRegistration: 'SEC registration',
    certificateOfAuthority: 'Certificate of Authority',
    address: 'Address',
    email: 'Email',
    columns: {
      dueDate: 'Due date',
      amountDue: 'Payment',
      principal: 'Principal',
      interest: 'Interest',
      balance: 'Balance',
    },
    rowDetail:
      'Interest {{interest}}\nPrincipal {{principal}}\nBalance {{balance}}',
    feeTiming: {
      cash: 'The processing fee is taken from the cash we send. It is not in your monthly payments.',
      installment:
        'You pay any down payment and processing fee at the store. They are not in your monthly payments.',
    },
    noOtherCharges:
      'There are no late fees, payment fees or penalties for paying early. The lender pays the stamp tax.',
    earlyPayoff:
      'You can pay off early at any time, and later interest is waived. During the cooling-off period you also owe no processing fee.',
    readTerms: 'Read the terms',
    share: 'Save or share',
  },
  purchase: {
    title: 'Your purchase',
    code: 'Purchase code',
    qrLabel: 'QR code for the cashier to scan',
    deadline: 'Valid until {{time}}. After that it cancels for free.',
    redeem: {
      inStore: 'Show this code to the cashier',
      online: "Enter this code at the store's checkout",
    },
    redeemed: 'The store has your code',
    handover: { inStore: 'Get your item', online: 'The store ships your item' },
    nothingDue: 'Nothing to pay at the store',
    dueAtStore: 'Pay the store {{amount}} for the down payment and fee',
    openCheckout: "Open the store's checkout",
    checkoutFailed:
      "We couldn't open the store's site. Copy the code and open it yourself.",
    backToShop: 'Back to Shop',
    cancel: {
      action: 'Cancel this purchase',
      title: 'Cancel this purchase?',
      message: 'It costs nothing, and your limit comes back at once.',
      confirm: 'Yes, cancel it',
      keep: 'Keep it',
    },
    handedOver: {
      inStore: "It's yours!",
      online: "It's on its way!",
      message:
        "{{store}} confirmed your purchase. We'll remind you before each due date.",
    },
    cancelled: {
      title: 'Purchase cancelled',
      borrower: 'You owe nothing, and your limit is back.',
      cashier:
        'The store cancelled it. You owe nothing, and your limit is back.',
      expired:
        "It wasn't picked up within 7 days. You owe nothing, and your limit is back.",
    },
    returned: {
      title: 'Item returned',
      message: 'The loan is cancelled, and your limit is back.',
      storeRefund: 'The store refunds you',
      walletRefund: 'Sent to your wallet',
    },
  },
};
