import type { scan as english } from '../en/scan';

export const scan: typeof english = {
  title: 'Scan to Pay',
  hint: 'Itapat sa QR Ph ng tindahan',
  available: 'Natitirang limit: {{amount}}',
  blocked: 'Naka-pause ang Scan to Pay',
  offlineMessage: 'Bubukas ang scanner pag online ka na.',
  scanAgain: 'I-scan ulit',
  seeLoans: 'Tingnan ang mga loan',
  payAmount: 'Bayaran ang {{amount}}',
  storeFee: 'Fee ng tindahan',
  billDue: 'Due date ng bill',
  camera: {
    askTitle: 'Mag-scan gamit ang camera',
    askMessage:
      'Pambasa lang ng QR code ang camera rito. Hindi ito kumukuha o nagse-save ng litrato.',
    allow: 'I-allow ang camera',
    offTitle: 'Naka-off ang camera',
    offMessage:
      'I-allow ang Camera para sa Gaan sa Settings, tapos bumalik dito.',
    openSettings: 'Buksan ang Settings',
    settingsFailed: 'Hindi bumukas ang Settings. Buksan ito sa home screen.',
    failedTitle: 'Hindi bumukas ang camera',
    failedMessage: 'Isara ang ibang app na gumagamit nito, tapos subukan ulit.',
    reading: 'Binabasa ang code…',
    torchOn: 'Buksan ang flashlight',
    torchOff: 'Patayin ang flashlight',
  },
  problems: {
    qr_invalid: 'Hindi mabasa ang code',
    qr_unsupported: 'Hindi ito QR Ph code',
    qr_personal_code: 'Personal na code ito',
    other: 'Hindi natuloy',
  },
  pay: {
    amount: 'Halaga',
    fixedAmount: 'Nilagay na ng tindahan',
    tip: 'Tip (optional)',
    feeUnknown: 'Idadagdag sa halaga',
    availableLimit: 'Natitirang limit',
    interest: 'Interes',
    noInterest: 'Wala',
    overCap: 'Hanggang {{amount}} lang kada bayad',
    pay: 'Magbayad',
    pinMessage:
      '{{amount}} sa {{merchant}}.\nSa {{date}} ang bayad, walang interes.',
  },
  receipt: {
    title: 'Resibo',
    titles: {
      pending: 'Binabayaran pa…',
      paid: 'Nabayaran na ang tindahan',
      partlyRefunded: 'May na-refund',
      refunded: 'Na-refund',
      failed: 'Hindi natuloy ang bayad',
    },
    messages: {
      pending: 'Hintayin lang dito. Huwag nang magbayad ulit.',
      paid: 'Nasa credit line mo ito, walang interes.',
      partlyRefunded:
        'Ibinabawas muna sa bill mo ang refund. Sa wallet mo napupunta ang sobra.',
      refunded:
        'Ibinabawas muna sa bill mo ang refund. Sa wallet mo napupunta ang sobra.',
      failed:
        'Hindi nabayaran ang tindahan. Wala kang utang dito, at bumalik na ang limit mo.',
    },
    showCashier: 'Ipakita ito sa cashier.',
    store: 'Tindahan',
    date: 'Petsa',
    tip: 'Tip',
    total: 'Kabuuang binili',
    walletRefund: 'Napunta sa wallet mo',
    reference: 'Reference',
    seeBill: 'Bill ko',
    getHelp: 'Tulong',
  },
  creditLine: {
    title: 'Credit line',
    periods: { thisMonth: 'Buwang ito', pastBills: 'Dating bill' },
    nextBillDue: 'Bili ngayon, bayad sa',
    unpaidPastBill: 'May {{amount}} ka pang babayaran sa bill ng {{month}}.',
    openBill: 'Tingnan ang bill',
    noPurchasesTitle: 'Wala ka pang binili',
    noPurchasesMessage:
      'I-scan ang QR Ph ng tindahan. Sa susunod na buwan ang bayad, walang interes.',
    noBillsTitle: 'Wala pang dating bill',
    noBillsMessage:
      'Nagiging isang bill ang mga binili mo kada buwan. Dito mo makikita ang mga iyon.',
    states: {
      pending: 'Pending',
      partlyRefunded: '{{amount}} na refund',
      refunded: 'Na-refund',
      failed: 'Hindi natuloy',
    },
  },
  bill: {
    title: 'Credit bill',
    month: 'Bill ng {{month}}',
    leftToPay: 'Natitirang babayaran',
    progress: '{{paid}} sa {{total}} ang bayad na',
    due: 'Due sa {{date}}',
    overdue: 'Overdue · due {{date}}',
    paid: 'Bayad na lahat',
    refunded: 'Na-refund lahat',
    purchases: 'Mga binili',
    details: 'Mga bayad at Flexi',
  },
};
