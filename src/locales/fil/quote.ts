import type { quote as english } from '../en/quote';

export const quote: typeof english = {
  cashTitle: 'Cash loan',
  purchaseTitle: 'Hulugan',
  eachMonth: 'Hulog mo kada buwan',
  term: 'Tagal ng hulugan',
  months_one: '{{count}} buwan',
  months_other: '{{count}} buwan',
  forMonths: 'sa loob ng {{months}}',
  forMonthsWithLast: '{{months}} · huling hulog {{amount}}',
  perMonth: '{{rate}} kada buwan',
  priceHeld: 'Valid pa {{time}}',
  priceExpired: 'Expired na',
  renew: 'Kumuha ng bagong presyo',
  consent: 'Nabasa ko ang <disclosure>disclosure at terms</disclosure>',
  consentLabel: 'Nabasa ko ang disclosure at terms',
  consentRequired: 'Basahin muna, tapos i-check ang box.',
  acceptCash: 'Tanggapin ang {{amount}}',
  acceptPurchase: 'Tanggapin: {{amount}}/buwan',
  pinMessage: '{{amount}} kada buwan, {{months}}.\n{{total}} lahat-lahat.',
  rootedDevice:
    'Hindi puwedeng humiram sa rooted o jailbroken na phone. Puwede pa ring magbayad.',
  nextPayment: 'Susunod na hulog',
  viewLoan: 'Tingnan ang loan ko',
  refusals: {
    limit_exceeded: {
      message: 'Hanggang {{amount}} ang puwede mong hiramin ngayon.',
      action: 'Bumalik',
    },
    borrowing_overdue: {
      message: 'Bayaran ang overdue, at makakahiram ka na ulit agad.',
      action: 'Tingnan ang mga loan',
    },
    borrowing_frozen: {
      message: 'Masasabi ng team namin kung bakit naka-pause ang paghiram.',
      action: 'Mag-chat sa amin',
    },
    deletion_requested: {
      message: 'Bawiin ang request na burahin ang data para makahiram ulit.',
      action: 'Buksan ang Profile',
    },
  },
  lines: {
    youReceive: 'Matatanggap mo',
    price: 'Presyo ng item',
    cashPrice: 'Presyo kung cash',
    loanAmount: 'Halaga ng loan',
    downPayment: 'Down payment',
    amountFinanced: 'Halagang inutang',
    processingFee: 'Processing fee',
    interest: 'Interes, {{rate}}/buwan',
    financeCharge: 'Finance charge',
    netProceeds: 'Net proceeds',
    effectiveRate: 'Effective rate',
    effectiveMonthlyRate: 'Effective rate kada buwan',
    effectiveYearlyRate: 'Effective rate kada taon',
    dueAtStore: 'Babayaran sa tindahan',
    totalRepayable: 'Lahat ng hulog',
    totalCost: 'Kabuuang babayaran',
  },
  schedule: {
    title: 'Buong schedule',
    range: '{{first}} – {{last}}',
    message: 'Walang late fee. Libre magbayad nang maaga.',
  },
  disclosure: {
    title: 'Disclosure statement',
    introduction:
      'Sa ilalim ng Truth in Lending Act (RA 3765), karapatan mong makita muna ang buong gastos. Basahin itong mabuti bago tumanggap ng loan.',
    cost: 'Magkano lahat',
    parties: 'Tungkol sa loan na ito',
    rights: 'Dapat mong malaman',
    borrower: 'Borrower',
    item: 'Item',
    store: 'Tindahan',
    quoteDate: 'Petsa',
    acceptedAt: 'Tinanggap',
    lender: 'Lender',
    secRegistration: 'SEC registration',
    certificateOfAuthority: 'Certificate of Authority',
    address: 'Address',
    email: 'Email',
    columns: {
      dueDate: 'Due date',
      amountDue: 'Hulog',
      principal: 'Principal',
      interest: 'Interes',
      balance: 'Natitira',
    },
    rowDetail:
      'Interes {{interest}}\nPrincipal {{principal}}\nNatitira {{balance}}',
    feeTiming: {
      cash: 'Ibabawas ang processing fee sa cash na ipapadala namin. Hindi ito kasama sa hulog kada buwan.',
      installment:
        'Sa tindahan binabayaran ang down payment at processing fee, kung meron. Hindi ito kasama sa hulog kada buwan.',
    },
    noOtherCharges:
      'Walang late fee, payment fee o penalty sa maagang pagbabayad. Sagot ng lender ang stamp tax.',
    earlyPayoff:
      'Puwede mong bayaran lahat kahit kailan, at hindi na sisingilin ang interes ng mga susunod na buwan. Sa cooling-off period, wala ka ring processing fee.',
    readTerms: 'Basahin ang terms',
    share: 'I-save o i-share',
  },
  purchase: {
    title: 'Binili mo',
    cashierTitle: 'Ipakita sa cashier',
    code: 'Purchase code',
    qrLabel: 'QR code na ii-scan ng cashier',
    deadline: 'Valid hanggang {{time}}.\nPaglampas, maka-cancel nang libre.',
    redeem: {
      inStore: 'Ipakita ang code sa cashier',
      online: 'Ilagay ang code sa checkout ng tindahan',
    },
    redeemed: 'Nasa tindahan na ang code mo',
    handover: {
      inStore: 'Kunin ang item mo',
      online: 'Ipapadala ng tindahan ang item',
    },
    nothingDue: 'Walang babayaran sa tindahan',
    dueAtStore: 'Magbayad muna ng {{amount}} sa tindahan',
    openCheckout: 'Buksan ang checkout',
    checkoutFailed:
      'Hindi namin mabuksan ang site ng tindahan. I-copy ang code at ikaw na ang magbukas.',
    backToShop: 'Bumalik sa Shop',
    cancel: {
      action: 'I-cancel ang pagbili',
      title: 'I-cancel ang pagbili?',
      message: 'Wala itong bayad, at babalik agad ang limit\u00a0mo.',
      confirm: 'Oo, i-cancel',
      keep: 'Huwag i-cancel',
    },
    handedOver: {
      inStore: 'Sa iyo na!',
      online: 'Parating na!',
      message:
        'Na-confirm na ng {{store}} ang binili mo. May paalala kami bago ang bawat due date.',
    },
    cancelled: {
      title: 'Na-cancel ang pagbili',
      borrower: 'Wala kang utang dito, at bumalik na ang limit\u00a0mo.',
      cashier:
        'Na-cancel ito ng tindahan. Wala kang utang dito, at bumalik na ang limit\u00a0mo.',
      expired:
        'Hindi ito nakuha sa loob ng 7 araw. Wala kang utang dito, at bumalik na ang limit\u00a0mo.',
    },
    returned: {
      title: 'Na-return ang item',
      message: 'Na-cancel ang loan, at bumalik na ang limit\u00a0mo.',
      storeRefund: 'Refund ng tindahan',
      walletRefund: 'Napunta sa wallet mo',
    },
  },
};
